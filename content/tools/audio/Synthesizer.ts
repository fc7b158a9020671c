import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { mkdtemp, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findRisingVowel, toStatement } from './focus';
import { findMisstress, readVowels, type Vowel } from './heardStress';
import { measurePitch, raisePitch } from './praat';
import { runProgram, SetupError } from './programs';
import { type Voice, VOICES } from './speech';

export interface Take {
  file: string;
  vowels: Vowel[];
}

/** How far a question must stand above the same words as a statement. */
export const MIN_RISE_SEMITONES = 3;

const INSTALLED_DATA = process.env.RHVOICE_DATA_PATH ?? '/usr/share/RHVoice';
const LANGUAGE = 'languages/Ukrainian';
const SAMPLE_RATE = 24_000;
const ADVICE = 'Reword it, or drop in a recording.';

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

  /** One sentence, with its focus mark if it has one. The file lasts until `close`. */
  async say(sentence: string, voice: Voice, rate: number): Promise<Take> {
    const rising = findRisingVowel(sentence);
    if (rising === undefined) return this.read(sentence, voice, rate);

    // Neither voice rises reliably for a question mark, so the tune is laid over a statement.
    const { file: source, vowels } = await this.read(toStatement(sentence), voice, rate);
    const vowel = vowels[rising];
    if (!vowel) throw new Error(`The word that is asked about has no vowel. ${ADVICE}`);
    const target = `${source}.question.wav`;
    await raisePitch({ source, target }, voice, vowel, vowel === vowels.at(-1));
    const rise =
      (await measurePitch(target, voice, vowel)) - (await measurePitch(source, voice, vowel));
    if (Number.isNaN(rise) || rise < MIN_RISE_SEMITONES) {
      throw new Error(`The voice does not rise on the word that is asked about. ${ADVICE}`);
    }
    return { file: target, vowels };
  }

  close(): void {
    rmSync(this.dir, { recursive: true, force: true });
  }

  /** One sentence at a time, since RHVoice keeps the phoneme labels of the last one only. */
  private async read(text: string, voice: Voice, rate: number): Promise<Take> {
    const job = await mkdtemp(join(this.dir, 'job-'));
    const file = join(job, 'out.wav');
    const options = { p: voice, q: 'max', r: rate, R: SAMPLE_RATE, o: file };
    const args = Object.entries(options).flatMap(([name, value]) => [`-${name}`, String(value)]);
    await runProgram('RHVoice-test', args, text, {
      RHVOICE_DATA_PATH: this.dir,
      RHVOICE_DEBUG_HTS_FILE: join(job, 'out'),
    });
    if (!existsSync(file)) throw new Error(`The voice has nothing to say for "${text}".`);

    const vowels = readVowels(await readFile(join(job, 'out.lab'), 'utf8'), rate);
    const misstress = findMisstress(text, vowels);
    if (misstress) throw new Error(`${misstress} ${ADVICE}`);
    return { file, vowels };
  }
}
