import type { Phrase } from '../course/common';
import { CASE_NAMES, GENDER_NAMES, type Lexeme, type Word } from '../course/word';

const GENDERS = { ...GENDER_NAMES, mf: 'masculine or feminine', pl: 'plural' };

export const meaningOf = ({ meanings }: Lexeme): string => meanings.join('; ');

export const phraseOf = (word: Word): Phrase => ({
  uk: word.stressed,
  en: meaningOf(word),
  audioKey: word.audioKey,
});

/** "feminine noun", "perfective verb", "adverb". */
export const kindOf = ({ pos, gender, aspect }: Lexeme): string =>
  [gender && GENDERS[gender], aspect, pos].filter(Boolean).join(' ');

/** What a learner needs besides its forms to put the word in a sentence. */
export function usageOf({ governs = [], twins = [] }: Lexeme): string[] {
  const cases = governs.map(name => `the ${CASE_NAMES[name]}`);
  return [
    ...(cases.length > 0 ? [`It is used with ${cases.join(' or ')}.`] : []),
    ...(twins.length > 0 ? [`It becomes ${twins.join(' or ')} where that is easier to say.`] : []),
  ];
}
