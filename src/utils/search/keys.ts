import { normalize } from '../grading/normalize';
import { hasCyrillic } from '../text/script';
import { transliterate } from '../text/transliterate';

/** What people type when their keyboard lacks a letter. The last two are Latin. */
const STAND_INS: Record<string, string> = { ї: 'і', ґ: 'г', є: 'е', i: 'і', ï: 'і' };

/** What a text is searched as. It forgives much that grading does not. */
export function spellingKey(text: string): string {
  const plain = normalize(text).replace(/'/g, '').replace(/-/g, ' ');
  return hasCyrillic(plain)
    ? plain.replace(/[їґєiï]/g, letter => STAND_INS[letter] ?? letter)
    : plain;
}

/** What the usual ways of writing Ukrainian in Latin letters share: dyakuyu, diakuiu, djakuju. */
export const soundKey = (text: string): string =>
  normalize(transliterate(text))
    .replace(/['\s-]/g, '')
    .replace(/kh|gh/g, 'h')
    .replace(/[ijy]+/g, 'i');

/** An English meaning without the "to", article or final s that a learner may or may not type. */
export const meaningKey = (text: string): string =>
  spellingKey(text)
    .replace(/^(to|an?|the) /, '')
    .replace(/(\w{3})s\b/g, '$1');
