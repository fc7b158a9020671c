/** Where a stitch lies, in cells. */
export type Cell = readonly [column: number, row: number];

/** Thread thickness, in cells. */
export const THREAD = 0.35;

/** From a cell's corner: in by 0.19, then the two diagonals of 0.62. */
const CROSS = 'm.19 .19l.62 .62m0-.62l-.62 .62';

/** One SVG path that puts a cross in each cell. */
export const crosses = (cells: readonly Cell[]): string =>
  cells.map(([x, y]) => `M${x} ${y}${CROSS}`).join('');
