/** Where a stitch lies, in cells. */
export type Cell = readonly [column: number, row: number];

/** Thread thickness, in cells. */
export const THREAD = 0.35;

/** How far a stitch stays from its cell's edge, and how far it reaches across. */
const INSET = 0.19;
const SPAN = 1 - 2 * INSET;

const CROSS = `m${INSET} ${INSET}l${SPAN} ${SPAN}m0-${SPAN}l-${SPAN} ${SPAN}`;

/** One SVG path that puts a cross in each cell. */
export const crosses = (cells: readonly Cell[]): string =>
  cells.map(([x, y]) => `M${x} ${y}${CROSS}`).join('');

/** A cross in every cell, as a few dashed diagonals that run past the edges. */
export function crossesAllOver(columns: number, rows: number) {
  const diagonals = Array.from({ length: columns + rows }, (_, x) =>
    [
      `M${x - rows} 0m${INSET} ${INSET}l${rows} ${rows}`,
      `M${x} 0m-${INSET} ${INSET}l-${rows} ${rows}`,
    ].join(''),
  );
  const strokeDasharray = [SPAN, 1 - SPAN].map(side => side * Math.SQRT2).join(' ');
  return { d: diagonals.join(''), strokeDasharray };
}
