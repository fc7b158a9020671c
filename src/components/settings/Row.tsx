import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from '../Icon';
import { useIsCrowded } from '../windowSize';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { space } from '../theme';

export interface RowProps {
  icon: Glyph;
  title: string;
  detail: string;
  children?: ReactNode;
}

/** A setting with its control, which moves below it where the two do not fit side by side. */
export function Row({ icon, title, detail, children }: RowProps): ReactElement {
  return (
    <Stack row gap="lg" style={styles.row}>
      {!useIsCrowded() && <Icon glyph={icon} color="action" />}
      <Stack grow row wrap gap="sm">
        <Stack style={styles.words}>
          <Text preset="heading">{title}</Text>
          <Text preset="small" color="muted">
            {detail}
          </Text>
        </Stack>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  words: { flexGrow: 1, flexBasis: 128 },
});
