import type { GestureResponderEvent } from 'react-native';

import { taps } from '../utils/platform/taps';

const DOUBLE_TAP_MS = 400;

let last: { at: number; control: unknown } | undefined;

/**
 * A button often gives its place to the next one: Check to Continue, Flip to the ratings.
 * This keeps the second half of a double tap from pressing a button that nobody has seen yet.
 */
export const singleTap =
  (onPress: () => void) =>
  (press?: GestureResponderEvent): void => {
    if (press) {
      const at = taps.timeOf(press);
      const control = press.currentTarget;
      // Either way round, since presses in Android's sheets are timed by another clock.
      const follows = last && last.control !== control && Math.abs(at - last.at) < DOUBLE_TAP_MS;
      if (follows && taps.mayBeSecond(press)) return;
      last = { at, control };
    }
    onPress();
  };
