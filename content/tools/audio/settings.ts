/** How clips are made. These go into every key, so a change here remakes them all. */
export const SETTINGS = {
  /** Percent of the voice's natural speed. */
  rate: 85,
  episodeRate: 70,
  sentencePauseSec: 0.35,
  episodePauseSec: 1,
  sampleRate: 24_000,
  /** Constant, so that a clip's size gives its length and seeking is exact. */
  bitsPerSec: 24_000,
  /** At this bit rate the encoder would otherwise cut off the hiss of с and ц. */
  cutoffHz: 8000,
};
