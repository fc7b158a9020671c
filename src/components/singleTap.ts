import type { GestureResponderEvent } from 'react-native';

import { taps } from '../utils/platform/taps';

const DOUBLE_TAP_MS = 400;

type Handler = (press?: GestureResponderEvent) => void;

let last: { at: number; control: unknown } | undefined;

/** The second half of a double tap that began on another button. */
const isStray = (press: GestureResponderEvent): boolean =>
  last !== undefined &&
  last.control !== press.currentTarget &&
  // Either way round, since presses in Android's sheets are timed by another clock.
  Math.abs(taps.timeOf(press) - last.at) < DOUBLE_TAP_MS &&
  taps.mayBeSecond(press);

/**
 * A button often gives its place to the next one: Check to Continue, Flip to the ratings.
 * This keeps the second half of a double tap from pressing a button that nobody has seen yet.
 */
export const singleTap =
  (onPress: () => void): Handler =>
  press => {
    if (press && isStray(press)) return;
    if (press) last = { at: taps.timeOf(press), control: press.currentTarget };
    onPress();
  };

/** For a control that may be uncovered by a double tap, but never gives up its own place. */
export const unlessStray =
  (onPress: () => void): Handler =>
  press => {
    if (!press || !isStray(press)) onPress();
  };
