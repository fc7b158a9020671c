import type { Taps } from './types';

export const taps: Taps = {
  timeOf: ({ timeStamp }) => timeStamp,
  // A browser counts the clicks on one spot itself.
  mayBeSecond: ({ nativeEvent }) => nativeEvent instanceof UIEvent && nativeEvent.detail > 1,
};
