import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import type { Motif as Rows } from '../../utils/course/common';
import type { ColorName } from '../theme';
import type { Cell } from './crosses';
import { Stitches } from './Stitches';

const THREADS = {
  r: 'viburnum',
  b: 'action',
  y: 'sunflower',
  g: 'correct',
  k: 'ink',
} satisfies Record<string, ColorName>;

interface Props {
  rows: Rows;
  /** The length of its longer side. */
  size: number;
  /** Draws it in plain thread, for something not reached yet. */
  faded?: boolean;
}

const cellsOf = (rows: Rows, thread: string): Cell[] =>
  rows.flatMap((row, y) =>
    [...row].flatMap((stitch, x): Cell[] => (stitch === thread ? [[x, y]] : [])),
  );

/** A cross-stitch picture. It is decoration, and hidden from screen readers. */
export const Motif = memo(function Motif({ rows, size, faded }: Props): ReactElement {
  const columns = rows[0]?.length ?? 1;
  const cell = size / Math.max(columns, rows.length);
  return (
    <Svg
      aria-hidden
      width={columns * cell}
      height={rows.length * cell}
      viewBox={`0 0 ${columns} ${rows.length}`}
    >
      {Object.entries(THREADS).map(([thread, color]) => (
        <Stitches key={thread} cells={cellsOf(rows, thread)} color={faded ? 'edge' : color} />
      ))}
    </Svg>
  );
});
