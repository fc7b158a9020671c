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

type Threads = Partial<Record<string, Cell[]>>;

const sorted = new WeakMap<Rows, Threads>();

function threadsOf(rows: Rows): Threads {
  const known = sorted.get(rows);
  if (known) return known;
  const threads: Threads = {};
  rows.forEach((row, y) => [...row].forEach((thread, x) => (threads[thread] ??= []).push([x, y])));
  sorted.set(rows, threads);
  return threads;
}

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
        <Stitches
          key={thread}
          cells={threadsOf(rows)[thread] ?? []}
          color={faded ? 'edge' : color}
        />
      ))}
    </Svg>
  );
});
