import { SETTINGS } from './settings';

/** Mono sound at the clips' sample rate, from -1 to 1. */
export type Samples = Float32Array;

/** A clip whose loudest sample is below this is silent. */
export const SILENCE = 0.02;

/** Of the peak. Low enough to keep a faint ф or х at the edge of a word. */
const EDGE_LEVEL = 0.004;
const MARGIN_SEC = 0.03;
const TARGET_RMS = 0.1;
const MAX_PEAK = 0.85;

const lengthOf = (seconds: number): number => Math.round(seconds * SETTINGS.sampleRate);

const peakOf = (samples: Samples): number =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

export const fromPcm16 = (bytes: Buffer): Samples =>
  new Float32Array(bytes.length >> 1).map((_, index) => bytes.readInt16LE(2 * index) / 32_768);

/** Cuts the silence at both ends, and brings voices and recordings to one loudness. */
export function trimAndLevel(samples: Samples): Samples {
  const peak = peakOf(samples);
  if (peak < SILENCE) throw new Error('It is silent.');
  const isSound = (sample: number) => Math.abs(sample) > peak * EDGE_LEVEL;
  const sound = samples.subarray(
    Math.max(0, samples.findIndex(isSound) - lengthOf(MARGIN_SEC)),
    samples.findLastIndex(isSound) + lengthOf(MARGIN_SEC),
  );
  const rms = Math.sqrt(sound.reduce((sum, sample) => sum + sample ** 2, 0) / sound.length);
  const gain = Math.min(TARGET_RMS / rms, MAX_PEAK / peak);
  return sound.map(sample => sample * gain);
}

export function joinWithPauses(parts: Samples[], pauseSec: number): Samples {
  const pause = lengthOf(pauseSec);
  const joined = new Float32Array(parts.reduce((sum, part) => sum + pause + part.length, -pause));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length + pause;
  }
  return joined;
}
