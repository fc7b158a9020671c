/** Mono sound, from -1 to 1. */
export type Samples = Float32Array;

/** A clip whose loudest sample is below this is silent. */
export const SILENCE = 0.02;

/** Of the peak. Low enough to keep a faint ф or х at the edge of a word. */
const EDGE_LEVEL = 0.004;
const MARGIN_SEC = 0.03;
const TARGET_RMS = 0.1;
const MAX_PEAK = 0.85;

const peakOf = (samples: Samples): number =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

export const fromPcm16 = (bytes: Buffer): Samples =>
  new Float32Array(bytes.length >> 1).map((_, index) => bytes.readInt16LE(2 * index) / 32_768);

/** The samples between the silences at the two ends, with a small margin. */
export function findSound(samples: Samples, sampleRate: number): { start: number; end: number } {
  const peak = peakOf(samples);
  if (peak < SILENCE) throw new Error('It is silent.');
  const isSound = (sample: number) => Math.abs(sample) > peak * EDGE_LEVEL;
  const margin = Math.round(MARGIN_SEC * sampleRate);
  return {
    start: Math.max(0, samples.findIndex(isSound) - margin),
    end: samples.findLastIndex(isSound) + margin,
  };
}

/** Cuts the silence at both ends, and brings voices and recordings to one loudness. */
export function trimAndLevel(samples: Samples, sampleRate: number): Samples {
  const { start, end } = findSound(samples, sampleRate);
  const sound = samples.subarray(start, end);
  const rms = Math.sqrt(sound.reduce((sum, sample) => sum + sample ** 2, 0) / sound.length);
  const gain = Math.min(TARGET_RMS / rms, MAX_PEAK / peakOf(sound));
  return sound.map(sample => sample * gain);
}

export function joinWithPauses(parts: Samples[], pauseSec: number, sampleRate: number): Samples {
  const pause = Math.round(pauseSec * sampleRate);
  const joined = new Float32Array(parts.reduce((sum, part) => sum + pause + part.length, -pause));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length + pause;
  }
  return joined;
}
