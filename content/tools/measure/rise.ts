import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Clip } from '../audio/Clips';
import { decodeSound, encodeMp3 } from '../audio/ffmpeg';
import { findRisingVowel, FOCUS, toStatement } from '../audio/focus';
import { measurePitch } from '../audio/praat';
import { findSound, trimAndLevel } from '../audio/samples';
import { PACE } from '../audio/settings';
import { splitSentences, type Voice } from '../audio/speech';
import { Synthesizer } from '../audio/Synthesizer';
import { inTemporaryFolder } from '../files';

export interface Rise {
  question: string;
  /** NaN where the pitch tracker finds no voice. */
  semitones: number;
}

async function compare(
  clip: Clip,
  file: string,
  voice: Voice,
  synthesizer: Synthesizer,
  dir: string,
) {
  const { sampleRate } = clip.format;
  const statement = join(dir, 'statement.mp3');
  const sentences = clip.utterances.flatMap(({ text }) => splitSentences(text));
  const last = sentences.findLastIndex(sentence => sentence.includes(FOCUS));
  const rises: Rise[] = [];
  let sentenceStartSec = 0;

  for (const sentence of sentences.slice(0, last + 1)) {
    const rising = findRisingVowel(sentence);
    const text = rising === undefined ? sentence : toStatement(sentence);
    const take = await synthesizer.say(text, voice, PACE.rate);
    const samples = await decodeSound(take.file, sampleRate);
    const sound = trimAndLevel(samples, sampleRate);
    const vowel = rising === undefined ? undefined : take.vowels[rising];
    if (vowel) {
      const trimmedSec = findSound(samples, sampleRate).start / sampleRate;
      const pitchIn = (mp3: string, shiftSec: number) =>
        measurePitch(mp3, voice, {
          startSec: vowel.startSec + shiftSec,
          endSec: vowel.endSec + shiftSec,
        });
      writeFileSync(statement, await encodeMp3(sound, clip.format));
      const asked = await pitchIn(file, sentenceStartSec - trimmedSec);
      rises.push({
        question: sentence,
        semitones: asked - (await pitchIn(statement, -trimmedSec)),
      });
    }
    sentenceStartSec += sound.length / sampleRate + PACE.sentencePauseSec;
  }
  return rises;
}

/**
 * For each rising question in a clip's `file`: how far the vowel that is asked about stands above
 * the same vowel when the same words are said, and encoded, as a statement.
 */
export async function measureRises(clip: Clip, file: string, voice: Voice): Promise<Rise[]> {
  const synthesizer = new Synthesizer();
  try {
    return await inTemporaryFolder(dir => compare(clip, file, voice, synthesizer, dir));
  } finally {
    synthesizer.close();
  }
}
