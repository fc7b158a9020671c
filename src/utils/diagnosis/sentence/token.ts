import type { WordClass } from '../../course/wordClasses';
import { type Analysis, inClass } from '../dictionary/analysis';
import { WHAT_OR_THAT } from '../spellings';

export type RoleName =
  | 'phrase'
  | 'preposition'
  | 'owner'
  | 'host'
  | 'compared'
  | 'complement'
  | 'possession'
  | 'count'
  | 'quantity'
  | 'absence'
  | 'of'
  | 'trait'
  | 'address'
  | 'subject'
  | 'object'
  | 'negated'
  | 'age'
  | 'feeling'
  | 'liker'
  | 'liked'
  | 'means'
  | 'time'
  | 'date'
  | 'year'
  | 'ago'
  | 'unchanged'
  | 'duration'
  | 'request'
  | 'naming'
  | 'agrees'
  | 'doer'
  | 'impersonal'
  | 'infinitive';

/** Why a word has its form, and the word that decides it. */
export interface Role {
  name: RoleName;
  by?: Token;
}

export interface Token {
  /** As written. */
  text: string;
  key: string;
  start: number;
  /** The number of its clause: punctuation starts a new one. */
  clause: number;
  /** Nothing but space parts it from the word before. */
  isJoined: boolean;
  opensSentence: boolean;
  /** What it may still be. Empty for a word that the lexicon lacks. */
  analyses: Analysis[];
  /** Other words that it could be here, which the parser set aside only as less likely. */
  rivals?: Analysis[];
  role?: Role;
  /** For a preposition, the word that it leads to. */
  object?: Token;
  /** For a preposition that is learned with its verb: that verb, and what the two mean together. */
  pair?: { verb: Token; meaning: string };
  /** For a number, the noun whose form it sets. */
  counted?: Token;
  /** What it means here, where its neighbours settle that: "than", "ago". */
  sense?: string;
  /** For a relative pronoun, the nouns that it may refer back to, the nearest first. */
  refersTo?: Token[];
  /** The headword of several words that it belongs to. */
  phrase?: { tokens: Token[]; analyses: Analysis[] };
}

export interface Sentence {
  /** What the tokens' places refer to. */
  text: string;
  tokens: Token[];
  /** Its dictionary has no word classes, so no role can be found safely. */
  lacksClasses?: boolean;
}

export const can = (token: Token | undefined, test: (analysis: Analysis) => boolean): boolean =>
  token?.analyses.some(test) ?? false;

export const must = (token: Token | undefined, test: (analysis: Analysis) => boolean): boolean =>
  can(token, test) && (token?.analyses.every(test) ?? false);

/** Whether it can be a word of any of these classes. */
export const isOf = (token: Token | undefined, ...names: WordClass[]): boolean =>
  can(token, analysis => names.some(name => inClass(analysis, name)));

/** Whether a row of the lexicon's relations, which may hold for `only` one class, holds for a word. */
export const fitsOnly = (token: Token | undefined, only: string | undefined): boolean =>
  only === undefined || can(token, ({ lexeme }) => lexeme.classes?.includes(only) ?? false);

/** Що after a comma may be "that" as well as "what". */
export const mayMeanThat = ({ key, start, isJoined }: Token): boolean =>
  key === WHAT_OR_THAT && start > 0 && !isJoined;

/** Keeps the analyses that pass, unless none does. Says whether any did. */
export function narrow(token: Token, test: (analysis: Analysis) => boolean): boolean {
  const kept = token.analyses.filter(test);
  if (kept.length > 0) token.analyses = kept;
  return kept.length > 0;
}

/** Narrows to the likelier word, where the sentence does not rule out the others. */
export function prefer(token: Token, test: (analysis: Analysis) => boolean): void {
  const rivals = token.analyses.filter(analysis => !test(analysis));
  if (narrow(token, test)) token.rivals = rivals;
}

/** The noun that a preposition leads to, past any number: че́рез дві годи́ни. */
export const nounAfter = ({ object }: Token): Token | undefined => object?.counted ?? object;

/** The words that stand between the same punctuation marks as this one. */
export const clauseOf = (token: Token, sentence: Token[]): Token[] =>
  sentence.filter(({ clause }) => clause === token.clause);

/** The words of a token's own sentence that come before it. */
export function wordsBefore(token: Token, text: Token[]): Token[] {
  const end = text.indexOf(token);
  let start = end;
  while (start > 0 && !text[start]?.opensSentence) start -= 1;
  return text.slice(start, end);
}
