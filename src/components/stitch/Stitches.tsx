import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useColors, type ColorName } from '../theme';
import { crosses, THREAD, type Cell } from './crosses';

interface Props {
  cells: readonly Cell[];
  color: ColorName;
}

const paths = new WeakMap<readonly Cell[], string>();

/** Crosses in one thread, for an SVG whose unit is one cell. */
export function Stitches({ cells, color }: Props): ReactElement | null {
  const colors = useColors();
  if (cells.length === 0) return null;
  const path = paths.get(cells) ?? crosses(cells);
  paths.set(cells, path);
  return (
    <Path d={path} stroke={colors[color]} strokeWidth={THREAD} strokeLinecap="round" fill="none" />
  );
}
