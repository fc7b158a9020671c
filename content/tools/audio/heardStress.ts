import { countSyllables, STRESS } from '../../../src/utils/text/script';
import { findTokens } from '../text/tokens';

export interface Vowel {
  startSec: number;
  endSec: number;
  isStressed: boolean;
}

/** In RHVoice's labels: a vowel's start and end, and whether its syllable is stressed. */
const VOWEL_LABEL = /^(\S+) (\S+) [^-]*-(?:a|e|i|ii|o|u)\+.*\/B:([01])-/gm;
const TICKS_PER_SEC = 1e7;

/** Above its natural speed RHVoice shortens the finished sound, and leaves the labels as they were. */
export function readVowels(labels: string, rate: number): Vowel[] {
  const ticksPerSec = TICKS_PER_SEC * Math.max(1, rate / 100);
  return [...labels.matchAll(VOWEL_LABEL)].map(([, start, end, stress]) => ({
    startSec: Number(start) / ticksPerSec,
    endSec: Number(end) / ticksPerSec,
    isStressed: stress === '1',
  }));
}

/**
 * How the synthesizer's phonemes depart from the text's stress marks, if they do. A word of one
 * syllable may be strong or lean on its neighbour.
 */
export function findMisstress(sentence: string, vowels: Vowel[]): string | undefined {
  const heard = vowels.map(({ isStressed }) => isStressed);
  const words = findTokens(sentence, 'uk').flatMap(({ word }) => word.split('-'));
  const written = countSyllables(sentence);
  if (heard.length !== written) {
    return `It is read with ${heard.length} syllables instead of ${written}.`;
  }

  for (const word of words) {
    const syllables = heard.splice(0, countSyllables(word));
    if (!word.includes(STRESS)) continue;
    const marked = countSyllables(word.slice(0, word.indexOf(STRESS))) - 1;
    if (syllables.some((isStressed, index) => isStressed !== (index === marked))) {
      return `The voice does not stress "${word}" where it is marked.`;
    }
  }
  return undefined;
}
