import { clash, type Analysis, isFinite, isVerb } from '../dictionary/analysis';
import { wordList } from '../wordList';
import { can, isWord, must, type Token } from './token';

const HELPERS = wordList(`хотіти могти змогти мусити любити подобатися вчитися забути боятися
  пропонувати просити мати іти треба потрібно можна час радий готовий приємно важко легко`);

export const isFutureHelper = (token: Token | undefined): boolean =>
  can(token, ({ lexeme, tense }) => lexeme.lemma === 'бути' && tense === 'fut');

export const takesInfinitive = (token: Token): boolean =>
  isFutureHelper(token) || (isWord(token, HELPERS) && !can(token, it => it.animacy === 'anim'));

export const isVerbToken = (token: Token): boolean => must(token, isVerb);

export const isFiniteToken = (token: Token): boolean => isVerbToken(token) && can(token, isFinite);

/** A verb other than "to be". */
export const isAction = (token: Token): boolean => isVerbToken(token) && !isWord(token, ['бути']);

/** A noun is "he", "she", "it" or "they" to its verb. */
export const canDo = (subject: Analysis, verb: Analysis): boolean =>
  isFinite(verb) &&
  (subject.case ?? 'nom') === 'nom' &&
  !clash(verb, { person: subject.person ?? '3' }, 'person') &&
  !clash(verb, subject, 'number') &&
  !clash(verb, subject, 'gender');

/** The nearest of some tokens, looking back before looking ahead. */
export const nearest = (tokens: Token[], to: Token): Token | undefined =>
  tokens.filter(token => token.start < to.start).at(-1) ??
  tokens.find(token => token.start > to.start);

export function readInfinitives(clause: Token[]): void {
  const helpers = clause.filter(takesInfinitive);
  for (const token of clause) {
    const by = must(token, analysis => analysis.tense === 'inf') && nearest(helpers, token);
    if (by && !token.role) token.role = { name: 'infinitive', by };
  }
}
