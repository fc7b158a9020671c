import type { ReactElement } from 'react';

import { Stack } from './Stack';
import { Text } from './Text';
import { radius, space, themed } from './theme';

export interface Stat {
  label: string;
  value: string;
  /** In sunflower, which is kept for XP and the streak. */
  golden?: boolean;
}

export function Stats({ stats }: { stats: readonly Stat[] }): ReactElement {
  const styles = useStyles();
  const inPairs = stats.length % 2 === 0;
  return (
    <Stack row wrap gap="sm" align="stretch">
      {stats.map(({ label, value, golden }) => (
        <Stack
          key={label}
          accessible
          align="center"
          style={[styles.stat, inPairs && styles.half, golden && styles.golden]}
        >
          <Text preset="title" color={golden ? 'sunflowerInk' : 'ink'} center>
            {value}
          </Text>
          <Text preset="small" color={golden ? 'sunflowerInk' : 'muted'} center>
            {label}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  stat: {
    flexGrow: 1,
    minWidth: '30%',
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  half: { flexBasis: '45%' },
  golden: { borderColor: colors.sunflowerSoft, backgroundColor: colors.sunflowerSoft },
}));
