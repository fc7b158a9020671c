import type { Taps } from './types';

export const taps: Taps = {
  timeOf: ({ nativeEvent }) => nativeEvent.timestamp,
  mayBeSecond: () => true,
};
