/** Where a stitch lies, in cells. */
export type Cell = readonly [column: number, row: number];

/** Thread thickness, in cells. */
export const THREAD = 0.35;

/** From a cell's corner: in by 0.19, then the two diagonals of 0.62. */
const CROSS = 'm.19 .19l.62 .62m0-.62l-.62 .62';

/** One SVG path that puts a cross in each cell. */
export const crosses = (cells: readonly Cell[]): string =>
  cells.map(([x, y]) => `M${x} ${y}${CROSS}`).join('');

/** A cross in every cell, as a few dashed diagonals that run past the edges. */
export function crossesAllOver(columns: number, rows: number) {
  const diagonals = Array.from({ length: columns + rows }, (_, x) =>
    [`M${x - rows} 0m.19 .19l${rows} ${rows}`, `M${x} 0m-.19 .19l${-rows} ${rows}`].join(''),
  );
  const strokeDasharray = [0.62, 0.38].map(side => side * Math.SQRT2).join(' ');
  return { d: diagonals.join(''), strokeDasharray };
}
