import type { Haptics } from './types';

/** Milliseconds on and off. */
const PATTERNS = { right: [15], wrong: [30, 60, 30] };

/** Only Android's browsers vibrate. */
export const haptics: Haptics = {
  play: chime => void ('vibrate' in navigator && navigator.vibrate(PATTERNS[chime])),
};
