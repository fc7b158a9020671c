import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import type { Cell } from '../../components/stitch/crosses';
import { Stitches } from '../../components/stitch/Stitches';
import type { Puzzle } from '../../utils/crossword/puzzle';

const STITCHES_A_SQUARE = 2;

/** The cloth between the squares, worked in pale crosses. */
export const Canvas = memo(function Canvas({ puzzle }: { puzzle: Puzzle }): ReactElement {
  const columns = puzzle.cols * STITCHES_A_SQUARE;
  const rows = puzzle.rows * STITCHES_A_SQUARE;
  const covered = new Set(puzzle.squares.map(({ row, col }) => row * puzzle.cols + col));
  const squareOf = (stitch: number) => Math.floor(stitch / STITCHES_A_SQUARE);
  const cells: Cell[] = [];
  for (let y = 0; y < rows; y++) {
    for (let x = 0; x < columns; x++) {
      if (!covered.has(squareOf(y) * puzzle.cols + squareOf(x))) cells.push([x, y]);
    }
  }
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${columns} ${rows}`}>
      <Stitches cells={cells} color="line" />
    </Svg>
  );
});
