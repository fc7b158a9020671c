import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { crossesAllOver, THREAD } from '../../components/stitch/crosses';
import { useColors } from '../../components/theme';
import type { Puzzle } from '../../utils/crossword/puzzle';

const STITCHES_A_SQUARE = 2;

/** The cloth behind the squares, worked all over in pale crosses. */
export const Canvas = memo(function Canvas({ puzzle }: { puzzle: Puzzle }): ReactElement {
  const colors = useColors();
  const columns = puzzle.cols * STITCHES_A_SQUARE;
  const rows = puzzle.rows * STITCHES_A_SQUARE;
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${columns} ${rows}`}>
      <Path
        {...crossesAllOver(columns, rows)}
        stroke={colors.line}
        strokeWidth={THREAD}
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
});
