import { locateWords } from '../grading/normalize';
import { LATIN_LETTER, splitByLanguage, unifyApostrophes } from '../text/script';

export type Range = readonly [start: number, end: number];

/** A text whose Ukrainian words can be looked up. It may have English or anything else around them. */
export interface Passage {
  /** Composed (NFC), so that й and ї are one character each. */
  text: string;
  /** Its translation, which picks among a word's meanings. */
  english?: string;
  /** The parts that the learner has still to supply. No gloss covers or names them. */
  hidden?: readonly Range[];
}

/** Ukrainian words with nothing but spaces, commas and dashes between them. */
export interface Stretch {
  text: string;
  words: Range[];
}

export const overlaps = (one: Range, other: Range): boolean =>
  one[0] < other[1] && other[0] < one[1];

export function stretchesOf(text: string): Stretch[] {
  let next = 0;
  return splitByLanguage(unifyApostrophes(text)).flatMap(part => {
    const from = next;
    next += part.text.length;
    if (!part.ukrainian) return [];
    const words = locateWords(part.text).map(({ start, text: { length } }): Range => [
      from + start,
      from + start + length,
    ]);
    return { text: part.text, words };
  });
}

/** An ending or a prefix that is quoted by itself, or a word with a letter left out. */
const isFragment = (text: string, [start, end]: Range): boolean =>
  /[-_]/.test(text.charAt(start - 1) + text.charAt(end));

/** The words that can be looked up. In English prose, letters by themselves are only letters. */
export function wordsOf({ text, hidden = [] }: Passage): Range[] {
  const isProse = LATIN_LETTER.test(text);
  return stretchesOf(text)
    .filter(stretch => !isProse || /\p{L}\p{M}?'?\p{L}/u.test(stretch.text))
    .flatMap(({ words }) => words)
    .filter(word => !isFragment(text, word) && !hidden.some(part => overlaps(word, part)));
}
