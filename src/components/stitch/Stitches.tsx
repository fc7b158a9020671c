import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useColors, type ColorName } from '../theme';
import { crosses, THREAD, type Cell } from './crosses';

/** Crosses in one thread, for an SVG whose unit is one cell. */
export function Stitches({
  cells,
  color,
}: {
  cells: readonly Cell[];
  color: ColorName;
}): ReactElement | null {
  const colors = useColors();
  if (cells.length === 0) return null;
  return (
    <Path
      d={crosses(cells)}
      stroke={colors[color]}
      strokeWidth={THREAD}
      strokeLinecap="round"
      fill="none"
    />
  );
}
