import type { Lexeme } from '../course/word';
import { ALPHABET } from '../text/script';

/** Unicode puts ґ, є, і and ї after я. A dictionary also passes over apostrophes and hyphens. */
const sortKey = (lemma: string): string =>
  [...lemma.toLowerCase().replace(/['-]/g, '')]
    .map(letter => String.fromCharCode(ALPHABET.indexOf(letter) + 1))
    .join('');

export const inAlphabeticalOrder = <Item extends Pick<Lexeme, 'lemma'>>(
  words: readonly Item[],
): Item[] =>
  words
    .map(word => ({ word, key: sortKey(word.lemma) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ word }) => word);
