import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';

interface Props {
  label: string;
  hint?: string;
  icon?: Glyph;
  onPress: () => void;
}

/** Help beside a line, which must not draw the eye from the answer. */
export function SmallButton({ label, hint, icon, onPress }: Props): ReactElement {
  return (
    <Tappable accessibilityHint={hint} onPress={onPress} style={styles.button}>
      {icon && <Icon glyph={icon} color="action" size={20} />}
      <Text preset="label" color="action" style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1 },
  label: { flexShrink: 1 },
});
