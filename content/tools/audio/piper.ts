import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';

import { listFiles } from '../files';
import { ENGLISH_VOICE } from './english';
import { runProgram, SetupError } from './programs';
import { PACE } from './settings';

const VOICES_DIR = process.env.PIPER_VOICES ?? join(homedir(), '.local/share/piper');
const MODEL = join(VOICES_DIR, `${ENGLISH_VOICE}.onnx`);

export const hasEnglishVoice = (): boolean => existsSync(MODEL);

/** A file in the empty folder `dir` for each line. One run reads them all, as Piper starts slowly. */
export async function sayInEnglish(lines: string[], dir: string): Promise<string[]> {
  if (!hasEnglishVoice()) throw new SetupError(`Piper's voice ${ENGLISH_VOICE}`);
  const options = {
    model: MODEL,
    'output-dir': dir,
    'sentence-silence': PACE.sentencePauseSec,
    // Without noise, a line sounds the same on every run.
    'noise-scale': 0,
    'noise-w-scale': 0,
  };
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]);
  await runProgram('piper', args, lines.join('\n'));

  // Piper names each file after the time at which it was made.
  const files = listFiles(dir).sort((a, b) => parseInt(a, 10) - parseInt(b, 10));
  if (files.length !== lines.length) throw new Error('Piper left out a line.');
  return files.map(name => join(dir, name));
}
