/** Where a stitch lies, in cells. */
export type Cell = readonly [column: number, row: number];

const INSET = 0.19;
const SPAN = 1 - 2 * INSET;

/** Thread thickness, in cells. */
export const THREAD = 0.35;

/** One SVG path that puts a cross in each cell. */
export const crosses = (cells: readonly Cell[]): string =>
  cells
    .map(([x, y]) => `M${x + INSET} ${y + INSET}l${SPAN} ${SPAN}m0 ${-SPAN}l${-SPAN} ${SPAN}`)
    .join('');
