import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type Clip, rateOf, type Utterance } from './Clips';
import { ENGLISH_VOICE } from './english';
import { decodeSound, encodeMp3 } from './ffmpeg';
import { sayInEnglish } from './piper';
import { joinWithPauses, type Samples, trimAndLevel } from './samples';
import { BRISK, PACE } from './settings';
import { splitSentences } from './speech';
import { Synthesizer } from './Synthesizer';

/** Turns clips into MP3. It starts a speech engine only when a clip needs it. */
export class Studio {
  private readonly dir = mkdtempSync(join(tmpdir(), 'stezhka-studio-'));
  private synthesizer?: Synthesizer;
  private englishFiles?: Promise<string[]>;

  /** `english` is every English line that will be asked for. */
  constructor(private readonly english: string[] = []) {}

  async render(clip: Clip): Promise<Buffer> {
    const { utterances, format, silentSec } = clip;
    const { sampleRate } = format;
    if (silentSec) return encodeMp3(new Float32Array(silentSec * sampleRate), format);
    const lines: Samples[] = [];
    for (const utterance of utterances) {
      const sentences: Samples[] = [];
      for (const file of await this.utter(utterance, clip)) {
        sentences.push(trimAndLevel(await decodeSound(file, sampleRate), sampleRate));
      }
      lines.push(joinWithPauses(sentences, PACE.sentencePauseSec, sampleRate));
    }
    const { episodePauseSec } = clip.isBrisk ? BRISK : PACE;
    return encodeMp3(joinWithPauses(lines, episodePauseSec, sampleRate), format);
  }

  close(): void {
    this.synthesizer?.close();
    rmSync(this.dir, { recursive: true, force: true });
  }

  private async utter({ text, voice, recording }: Utterance, clip: Clip): Promise<string[]> {
    if (recording) return [recording.file];
    if (voice === ENGLISH_VOICE) {
      const files = await (this.englishFiles ??= sayInEnglish(this.english, this.dir));
      const index = this.english.indexOf(text);
      return files.slice(index, index + 1);
    }
    this.synthesizer ??= new Synthesizer();
    const files: string[] = [];
    for (const sentence of splitSentences(text)) {
      files.push((await this.synthesizer.say(sentence, voice, rateOf(clip, voice))).file);
    }
    return files;
  }
}
