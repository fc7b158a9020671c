import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  children: string;
  /** An error is announced as it appears. */
  tone?: 'info' | 'error';
  icon?: Glyph;
}

export function Notice({ children, tone = 'info', icon }: Props): ReactElement {
  const colors = useColors();
  const isError = tone === 'error';
  useAnnouncement(isError ? children : undefined);
  return (
    <Stack
      row
      gap="md"
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: isError ? colors.viburnumSoft : colors.sunken }]}
    >
      <Icon
        glyph={icon ?? (isError ? CircleAlert : Info)}
        color={isError ? 'viburnum' : 'muted'}
        size={20}
      />
      <Text preset="small" style={styles.text}>
        {children}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.md },
  text: { flex: 1 },
});
