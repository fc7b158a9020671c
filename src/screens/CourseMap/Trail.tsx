import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Cell } from '../../components/stitch/crosses';
import { Stitches } from '../../components/stitch/Stitches';

const CELL = 8;
const COLUMNS = 13;
/** Rows above and below a stop: enough for the tallest row at the largest text size. */
const REACH = 24;
const MIDDLE = 6;
const SWING = 3;
/** Stitches this near a stop would be hidden behind it. */
const HIDDEN = 2;

export const TRAIL_WIDTH = COLUMNS * CELL;

const sideOf = (place: number) => (place % 2 === 0 ? -1 : 1);

/** How far a stop stands from the middle of the trail, in points. */
export const stopOffset = (place: number): number => sideOf(place) * SWING * CELL;

/** From a stop back to the middle, where it meets the next row's stitches. */
const leg = (place: number, direction: -1 | 1): Cell[] =>
  Array.from({ length: REACH - HIDDEN }, (_, step) => [
    MIDDLE + sideOf(place) * Math.max(0, SWING - step - 1),
    REACH + direction * (HIDDEN + 1 + step),
  ]);

interface Props {
  place: number;
  /** Whether the learner has walked up to this stop, and on from it. */
  reached: boolean;
  passed: boolean;
}

/** The stitches through one lesson's row, sewn in red as far as the learner has come. */
export const Trail = memo(function Trail({ place, reached, passed }: Props): ReactElement {
  const rows = 2 * REACH + 1;
  return (
    <View style={styles.clip}>
      <Svg
        aria-hidden
        width={TRAIL_WIDTH}
        height={rows * CELL}
        viewBox={`0 0 ${COLUMNS} ${rows}`}
        style={styles.trail}
      >
        <Stitches cells={leg(place, -1)} color={reached ? 'viburnum' : 'line'} />
        <Stitches cells={leg(place, 1)} color={passed ? 'viburnum' : 'line'} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  clip: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center', overflow: 'hidden' },
  trail: { flexShrink: 0 },
});
