export const SKIP_SECONDS = 15;

export const SPEEDS = [0.75, 1, 1.25] as const;
export type Speed = (typeof SPEEDS)[number];

const SAVE_EVERY_SEC = 10;

/** After ten seconds of the episode or of the clock, whichever comes first. */
export const isSaveDue = (savedSec: number, positionSec: number, speed: Speed): boolean =>
  Math.abs(positionSec - savedSec) >= SAVE_EVERY_SEC * Math.min(speed, 1);

const END_MARGIN_SEC = 5;

/** A seek goes no further than this, because only listening to the end finishes an episode. */
export const lastSeekableSec = (durationSec: number | null): number =>
  durationSec === null ? Infinity : Math.max(0, Math.floor(durationSec) - END_MARGIN_SEC);
