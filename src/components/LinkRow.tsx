import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { useIsCrowded } from './windowSize';
import { singleTap } from './singleTap';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { space } from './theme';

interface Props {
  title: string;
  onPress: () => void;
  overline?: string;
  detail?: string;
  icon?: Glyph;
  /** Stands where the icon would. */
  picture?: ReactNode;
  /** Stands where the chevron would. */
  trailing?: ReactNode;
  disabled?: boolean;
}

/** A row of a `CardList` that leads somewhere. */
export function LinkRow({
  title,
  onPress,
  overline,
  detail,
  icon,
  picture,
  trailing,
  disabled,
}: Props): ReactElement {
  const isCrowded = useIsCrowded();
  return (
    <Tappable disabled={disabled} onPress={singleTap(onPress)} style={styles.row}>
      {!isCrowded && (picture ?? (icon && <Icon glyph={icon} color="action" />))}
      <Stack grow>
        {overline !== undefined && (
          <Text preset="overline" color="muted">
            {overline}
          </Text>
        )}
        <Text preset="heading">{title}</Text>
        {detail !== undefined && (
          <Text preset="small" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
      {trailing ?? (!isCrowded && <Icon glyph={ChevronRight} color="muted" size={20} />)}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
