import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { singleTap } from './singleTap';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, size, space, useColors, type ColorName } from './theme';

interface Look {
  text: ColorName;
  fill?: ColorName;
  edge?: ColorName;
}

const LOOKS = {
  primary: { text: 'onAction', fill: 'action' },
  secondary: { text: 'action', edge: 'action' },
  quiet: { text: 'action' },
  danger: { text: 'viburnum', edge: 'viburnum' },
} satisfies Record<string, Look>;

const DISABLED: Look = { text: 'muted', fill: 'sunken' };

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof LOOKS;
  icon?: Glyph;
  disabled?: boolean;
  busy?: boolean;
  /** A fuller label, where the short one is unclear out of context. */
  spokenLabel?: string;
  /** The key that presses it on a laptop. */
  shortcut?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  busy,
  spokenLabel,
  shortcut,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const { text, fill, edge }: Look = disabled ? DISABLED : LOOKS[kind];
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      aria-keyshortcuts={shortcut}
      disabled={disabled || busy}
      onPress={singleTap(onPress)}
      style={[
        styles.button,
        { backgroundColor: fill && colors[fill], borderColor: edge ? colors[edge] : 'transparent' },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon glyph={icon} color={text} size={20} />
      )}
      <Text preset="heading" color={text} center style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
});
