import type { Phrase } from '../course/common';
import { CASE_NAMES, GENDER_NAMES, type Lexeme, type Word } from '../course/word';
import { normalize } from '../grading/normalize';

const GENDERS = { ...GENDER_NAMES, mf: 'masculine or feminine', pl: 'plural' };

export const meaningOf = ({ meanings }: Pick<Lexeme, 'meanings'>): string => meanings.join('; ');

export type SpokenWord = Pick<Word, 'stressed' | 'meanings' | 'audioKey'>;

export const phraseOf = (word: SpokenWord): Phrase => ({
  uk: word.stressed,
  en: meaningOf(word),
  audioKey: word.audioKey,
});

/** "feminine noun", "perfective verb", "adverb". */
export const kindOf = ({
  pos,
  gender,
  aspect,
}: Pick<Lexeme, 'pos' | 'gender' | 'aspect'>): string =>
  [gender && GENDERS[gender], aspect, pos].filter(Boolean).join(' ');

/** "a", "a or b", "a, b or c". */
const oneOf = (items: readonly string[]): string =>
  items.join(', ').replace(/, ([^,]*)$/, ' or $1');

/** What a learner needs besides its forms to put the word in a sentence. */
export function adviceOn({ note = '', governs = [], twins = [] }: Word): string {
  const noted = normalize(note).split(' ');
  const others = twins.filter(twin => !noted.includes(normalize(twin)));
  return [
    note,
    governs.length > 0 && `It is used with the ${oneOf(governs.map(name => CASE_NAMES[name]))}.`,
    others.length > 0 && `It becomes ${oneOf(others)} where that is easier to say.`,
  ]
    .filter(Boolean)
    .join(' ');
}
