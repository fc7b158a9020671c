import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import type { Cell } from '../../components/stitch/crosses';
import { Stitches } from '../../components/stitch/Stitches';
import type { Puzzle } from '../../utils/crossword/puzzle';

const STITCHES_A_SQUARE = 2;

/** The cloth behind the squares, worked all over in pale crosses. */
export const Canvas = memo(function Canvas({ puzzle }: { puzzle: Puzzle }): ReactElement {
  const columns = puzzle.cols * STITCHES_A_SQUARE;
  const rows = puzzle.rows * STITCHES_A_SQUARE;
  const cells = Array.from({ length: columns * rows }, (_, at): Cell => [
    at % columns,
    Math.floor(at / columns),
  ]);
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${columns} ${rows}`}>
      <Stitches cells={cells} color="line" />
    </Svg>
  );
});
