import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Stack } from './Stack';
import { radius, size, space, themed } from './theme';

const PADDING = space.md;
const GAP = space.sm;
const BORDER = 1;

/** The points that a row has for its cells, on a screen with the usual margins. */
export function useRowMeasures(): { width: number; gap: number; fontScale: number } {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return {
    width: Math.min(width - left - right, size.column) - 2 * (size.gutter + PADDING + BORDER),
    gap: GAP,
    fontScale,
  };
}

export function Table({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="table" aria-label={label} style={useStyles().table}>
      {children}
    </View>
  );
}

interface RowProps {
  head?: boolean;
  align?: ViewStyle['alignItems'];
  children: ReactNode;
}

export function TableRow({ head, align = 'stretch', children }: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack row role="row" align={align} style={[styles.row, head && styles.head]}>
      {children}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  table: {
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: BORDER,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  row: {
    gap: GAP,
    paddingHorizontal: PADDING,
    paddingVertical: space.sm,
    borderTopWidth: BORDER,
    borderColor: colors.line,
  },
  head: { borderTopWidth: 0, backgroundColor: colors.sunken },
}));
