import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Clip, rateOf } from '../audio/Clips';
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

  /** A sentence as it stands in a clip, with its vowels timed from its start. */
  async function say(sentence: string) {
    const { file: wav, vowels } = await synthesizer.say(sentence, voice, rateOf(clip, voice));
    const samples = await decodeSound(wav, sampleRate);
    const trimmedSec = findSound(samples, sampleRate).start / sampleRate;
    return { sound: trimAndLevel(samples, sampleRate), vowels, trimmedSec };
  }

  for (const sentence of sentences.slice(0, last + 1)) {
    const asked = await say(sentence);
    const rising = findRisingVowel(sentence);
    const vowel = rising === undefined ? undefined : asked.vowels[rising];
    if (vowel) {
      const pitchIn = (mp3: string, shiftSec: number) =>
        measurePitch(mp3, voice, {
          startSec: vowel.startSec + shiftSec,
          endSec: vowel.endSec + shiftSec,
        });
      const stated = await say(toStatement(sentence));
      writeFileSync(statement, await encodeMp3(stated.sound, clip.format));
      const semitones =
        (await pitchIn(file, sentenceStartSec - asked.trimmedSec)) -
        (await pitchIn(statement, -stated.trimmedSec));
      rises.push({ question: sentence, semitones });
    }
    sentenceStartSec += asked.sound.length / sampleRate + PACE.sentencePauseSec;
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
