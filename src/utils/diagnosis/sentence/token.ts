import type { Entry } from '../dictionary/entry';

export type RoleName =
  | 'phrase'
  | 'preposition'
  | 'owner'
  | 'possession'
  | 'count'
  | 'quantity'
  | 'absence'
  | 'of'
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
  | 'duration'
  | 'request'
  | 'naming'
  | 'agrees'
  | 'doer'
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
  /** What it may still be. Empty for a word that the lexicon lacks. */
  entries: Entry[];
  role?: Role;
  /** For a preposition, the word that it leads to. */
  object?: Token;
  /** The headword of several words that it belongs to. */
  phrase?: { tokens: Token[]; entries: Entry[] };
}

export interface Sentence {
  /** What the tokens' places refer to. */
  text: string;
  tokens: Token[];
}

export const can = (token: Token | undefined, test: (entry: Entry) => boolean): boolean =>
  token?.entries.some(test) ?? false;

export const must = (token: Token | undefined, test: (entry: Entry) => boolean): boolean =>
  can(token, test) && (token?.entries.every(test) ?? false);

export const isWord = (token: Token | undefined, lemmas: readonly string[]): boolean =>
  can(token, ({ lexeme }) => lemmas.includes(lexeme.lemma));

/** Що after a comma may be "that" as well as "what". */
export const mayMeanThat = ({ key, start, isJoined }: Token): boolean =>
  key === 'що' && start > 0 && !isJoined;

/** Keeps the entries that pass, unless none does. Says whether any did. */
export function narrow(token: Token, test: (entry: Entry) => boolean): boolean {
  const kept = token.entries.filter(test);
  if (kept.length > 0) token.entries = kept;
  return kept.length > 0;
}
