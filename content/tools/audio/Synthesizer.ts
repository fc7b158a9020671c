import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findMisstress } from './heardStress';
import { runProgram, SetupError } from './programs';
import { fromPcm16, type Samples } from './samples';
import { SETTINGS } from './settings';
import { type Speech, VOICES } from './speech';

const INSTALLED_DATA = process.env.RHVOICE_DATA_PATH ?? '/usr/share/RHVoice';
const LANGUAGE = 'languages/Ukrainian';
const WAV_HEADER_BYTES = 44;

export const hasVoices = (): boolean =>
  VOICES.every(voice => existsSync(join(INSTALLED_DATA, 'voices', voice)));

/** RHVoice, with a view of its data that leaves out the user dictionary, which overrides stress marks. */
export class Synthesizer {
  private readonly dir: string;

  constructor() {
    // RHVoice would fall back to another voice without a word.
    if (!hasVoices()) throw new SetupError('RHVoice with its Ukrainian voices');
    this.dir = mkdtempSync(join(tmpdir(), 'stezhka-voice-'));
    const language = readdirSync(join(INSTALLED_DATA, LANGUAGE)).filter(
      name => name !== 'userdict',
    );
    const linked = { [LANGUAGE]: language, voices: VOICES };
    for (const [folder, names] of Object.entries(linked)) {
      mkdirSync(join(this.dir, folder), { recursive: true });
      for (const name of names) {
        symlinkSync(join(INSTALLED_DATA, folder, name), join(this.dir, folder, name));
      }
    }
  }

  /** One sentence at a time, since RHVoice keeps the phoneme labels of the last one only. */
  async say({ text, voice }: Speech, rate: number): Promise<Samples> {
    const job = await mkdtemp(join(this.dir, 'job-'));
    const options = {
      p: voice,
      q: 'max',
      r: rate,
      R: SETTINGS.sampleRate,
      o: join(job, 'out.wav'),
    };
    const args = Object.entries(options).flatMap(([name, value]) => [`-${name}`, String(value)]);
    await runProgram('RHVoice-test', args, text, {
      RHVOICE_DATA_PATH: this.dir,
      RHVOICE_DEBUG_HTS_FILE: join(job, 'out'),
    });
    if (!existsSync(options.o)) throw new Error(`The voice has nothing to say for "${text}".`);

    const misstress = findMisstress(text, await readFile(join(job, 'out.lab'), 'utf8'));
    if (misstress) throw new Error(`${misstress} Reword it, or drop in a recording.`);
    const wav = await readFile(options.o);
    await rm(job, { recursive: true });
    return fromPcm16(wav.subarray(WAV_HEADER_BYTES));
  }

  close(): void {
    rmSync(this.dir, { recursive: true, force: true });
  }
}
