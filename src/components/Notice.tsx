import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, space, useColors, type ColorName } from './theme';
import { useAlert } from './useAnnouncement';

const LOOKS = {
  info: { glyph: Info, mark: 'muted', fill: 'sunken' },
  success: { glyph: CircleCheck, mark: 'correct', fill: 'correctSoft' },
  error: { glyph: CircleAlert, mark: 'viburnum', fill: 'viburnumSoft' },
} satisfies Record<string, { glyph: Glyph; mark: ColorName; fill: ColorName }>;

interface Props {
  children: string;
  /** A success or an error is announced as it appears. */
  tone?: keyof typeof LOOKS;
  icon?: Glyph;
}

export function Notice({ children, tone = 'info', icon }: Props): ReactElement {
  const colors = useColors();
  const { glyph, mark, fill } = LOOKS[tone];
  const isNews = tone !== 'info';
  useAlert(isNews ? children : undefined);
  return (
    <Stack
      row
      gap="md"
      role={isNews ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon glyph={icon ?? glyph} color={mark} size={20} />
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
