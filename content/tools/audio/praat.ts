import { join } from 'node:path';

import type { Vowel } from './heardStress';
import { runProgram } from './programs';
import { RISE } from './settings';
import type { Voice } from './speech';

type Span = Pick<Vowel, 'startSec' | 'endSec'>;

/** In Hz. A pitch tracker that looks further makes errors of an octave. */
const RANGES: Record<Voice, [floor: number, ceiling: number]> = {
  anatol: [60, 300],
  natalia: [110, 500],
};

async function runScript(name: string, ...args: (string | number)[]): Promise<string> {
  const script = join(__dirname, `${name}.praat`);
  return String(await runProgram('praat_nogui', ['--run', script, ...args.map(String)]));
}

/** In semitones, or NaN where the vowel has no voice. */
export const measurePitch = async (file: string, voice: Voice, { startSec, endSec }: Span) =>
  Number(await runScript('pitch', file, ...RANGES[voice], startSec, endSec));

export async function raisePitch(
  files: { source: string; target: string },
  voice: Voice,
  { startSec, endSec }: Span,
  isLastVowel: boolean,
): Promise<void> {
  const vowel = [startSec, endSec, Number(isLastVowel)];
  const peak = [RISE.overSentence, RISE.overStatement];
  await runScript('rise', files.source, files.target, ...RANGES[voice], ...vowel, ...peak);
}
