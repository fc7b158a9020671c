import { can, type Token } from '../sentence/token';
import { asCyrillic } from '../spelling/lookAlikes';
import { findRussianEnding } from '../spelling/russian';
import type { Difference, Kind, Mistake } from './mistake';

/**
 * What the learner had in the place of a word of the right sentence:
 * - `form`: that word, with a wrong ending or in another form;
 * - `spelling`: that word, misspelled;
 * - `order`: that word, elsewhere in the sentence;
 * - `word`: another word, or none.
 */
export type Miss = 'form' | 'spelling' | 'order' | 'word';

/** A mistake, with the words of the right sentence that it concerns. */
export interface Finding {
  mistake: Mistake;
  misses: [Token, Miss][];
}

const FORM_KINDS: Kind[] = ['case', 'gender', 'number', 'person', 'tense'];
const SPELLING_KINDS: Kind[] = ['letter', 'apostrophe', 'soft-sign', 'typo'];

const isFormOf = (typed: Token, expected: Token): boolean =>
  can(expected, wanted =>
    typed.analyses.length > 0
      ? can(typed, ({ lexeme }) => lexeme === wanted.lexeme)
      : findRussianEnding(typed.key, wanted) !== undefined,
  );

function missOf(word: Token, { typed, expected }: Difference, { kinds }: Mistake): Miss {
  const isLookAlike = typed.some(({ key }) => asCyrillic(key) === word.key);
  if (isLookAlike || SPELLING_KINDS.includes(kinds[0])) return 'spelling';
  const isEnding = expected.length === 1 && kinds.every(kind => FORM_KINDS.includes(kind));
  return isEnding || typed.some(own => isFormOf(own, word)) ? 'form' : 'word';
}

export const findingOf = (mistake: Mistake, difference: Difference): Finding => ({
  mistake,
  misses: difference.expected.map(word => [word, missOf(word, difference, mistake)]),
});

export const missingAll = (mistake: Mistake, words: Token[], miss: Miss): Finding => ({
  mistake,
  misses: words.map(word => [word, miss]),
});
