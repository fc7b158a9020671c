import { normalizeWords } from '../grading/normalize';

/** The words of a meaning, without the "to" of a verb or a note in brackets. */
export const wordsOfMeaning = (meaning: string): string[] =>
  normalizeWords(meaning.replace(/^to (?=\w)|\(.*\)/g, ''));

/** Whether an English sentence, given as its words, has this meaning in it in any regular form. */
export const isUsedIn = (meaning: string, english: readonly string[]): boolean =>
  wordsOfMeaning(meaning).every(word =>
    english.some(each => each === word || (word.length > 3 && each.startsWith(word.slice(0, -1)))),
  );

/** Whether an English sentence visibly has one of a word's meanings. */
export function translates(english: string, { meanings }: { meanings: string[] }): boolean {
  const words = normalizeWords(english);
  return meanings.some(meaning => wordsOfMeaning(meaning).length > 0 && isUsedIn(meaning, words));
}
