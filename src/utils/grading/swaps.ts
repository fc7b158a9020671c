import { capitalize } from '../text/script';
import { easyToSay, type Neighbours } from './euphony';
import { locateWords, type PlacedWord } from './normalize';
import type { Reading } from './readings';

/** A twin that was typed in the place of a reading's word: в for у, or учо́ра for вчо́ра. */
export interface Swap {
  /** The word's place in the sentence. */
  index: number;
  typed: string;
  /** The twin that the neighbouring sounds prefer, unless the typed one is as good. */
  better: string | undefined;
}

const PAUSE = /[,.!?;:…—–()]|\s-\s/;

const endOf = ({ start, text }: PlacedWord): number => start + text.length;

/** The neighbours that each of these normalized words has, given the pauses of a sentence as long. */
export function neighboursIn(sentence: string, words: string[]): (index: number) => Neighbours {
  const written = locateWords(sentence);
  const runsOn = (index: number) => {
    const [word, next] = [written[index], written[index + 1]];
    return word && next && !PAUSE.test(sentence.slice(endOf(word), next.start));
  };
  return index => ({
    before: runsOn(index - 1) ? (words[index - 1] ?? '') : '',
    after: runsOn(index) ? (words[index + 1] ?? '') : '',
  });
}

/** The sounds are the learner's own. The pauses are the reading's, as few learners type commas. */
export function findSwaps(typed: string[], { words, sentence }: Reading): Swap[] {
  const written = locateWords(sentence);
  const neighboursAt = neighboursIn(sentence, typed);
  // A dash stands for a word that is left out, and the learner may have made no pause there.
  const withoutDashes = neighboursIn(sentence.replace(/[—–]/g, ' '), typed);
  return typed.flatMap((word, index) => {
    const twin = words[index] ?? word;
    if (word === twin) return [];
    const easy = easyToSay(word, twin, neighboursAt(index));
    const best = easy.includes(twin) ? written[index]?.text.toLowerCase() : easy[0];
    const isEasy = [...easy, ...easyToSay(word, twin, withoutDashes(index))].includes(word);
    return { index, typed: word, better: isEasy ? undefined : best };
  });
}

/** A reading's sentence, with the twins that the learner typed in the place of its own. */
export function withSwaps(sentence: string, swaps: Swap[]): string {
  const written = locateWords(sentence);
  return swaps.reduceRight((text, { index, typed }) => {
    const word = written[index];
    if (!word) return text;
    const spelling = word.text === word.text.toLowerCase() ? typed : capitalize(typed);
    return text.slice(0, word.start) + spelling + text.slice(endOf(word));
  }, sentence);
}
