/** Everything here goes into the keys of the clips that it affects, so a change remakes those. */

export const PACE = {
  /** Percent of the voice's natural speed. */
  rate: 85,
  episodeRate: 70,
  sentencePauseSec: 0.35,
  episodePauseSec: 1,
};

/** From A2 on. Anatol is the slower voice, so these bring the two to one speed. */
export const BRISK = {
  /** About 13 characters a second, against 10 and 12 in A1. */
  rates: { anatol: 115, natalia: 95 },
  /** About 14. */
  episodeRates: { anatol: 120, natalia: 100 },
  episodePauseSec: 0.7,
};

export interface Format {
  sampleRate: number;
  /** Constant, so that a clip's size gives its length and seeking is exact. */
  bitsPerSec: number;
  /** The highest frequency kept. The encoder's own choice would cut off the hiss of с and ц. */
  cutoffHz: number;
}

export const FORMATS = {
  /** For Anatol, who has 1% of the energy of his с above 8 kHz. */
  narrow: { sampleRate: 24_000, bitsPerSec: 24_000, cutoffHz: 8000 },
  /** For Natalia, who has 74% of hers there. */
  wide: { sampleRate: 24_000, bitsPerSec: 40_000, cutoffHz: 11_500 },
  recorded: { sampleRate: 48_000, bitsPerSec: 80_000, cutoffHz: 16_000 },
} satisfies Record<string, Format>;

/** For episodes and from A2 on, so that all the audio keeps within its budget. */
export const LEAN_FORMATS = {
  narrow: FORMATS.narrow,
  wide: { ...FORMATS.wide, bitsPerSec: 32_000 },
  recorded: FORMATS.recorded,
} satisfies Record<keyof typeof FORMATS, Format>;

/** The English cues only have to be understood. */
export const CUE_FORMAT: Format = { sampleRate: 16_000, bitsPerSec: 16_000, cutoffHz: 7000 };

/** The peak of a question, in semitones. The higher of the two applies. */
export const RISE = {
  /** Over the median pitch of the sentence. */
  overSentence: 6,
  /** Over the same vowel in a statement. */
  overStatement: 5,
};
