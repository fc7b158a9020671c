import type { Dictionary } from '../dictionary/Dictionary';
import type { Token } from '../sentence/token';

/** In the order in which they matter, where an answer has several. */
export const KINDS = [
  'latin',
  'russian',
  'register',
  'aspect',
  'case',
  'gender',
  'number',
  'person',
  'tense',
  'word-choice',
  'missing-word',
  'extra-word',
  'word-order',
  'letter',
  'apostrophe',
  'soft-sign',
  'typo',
] as const;
export type Kind = (typeof KINDS)[number];

export interface Mistake {
  /** The main one first. */
  kinds: [Kind, ...Kind[]];
  text: string;
  /** The kind is only the likeliest, and the text no more than compares the two words. */
  isGuess?: boolean;
}

export const mistake = (kind: Kind, text: string, ...also: Kind[]): Mistake => ({
  kinds: [kind, ...also],
  text,
});

/** Words of the answer that stand for words of the right sentence. One side may have none. */
export interface Difference {
  typed: Token[];
  expected: Token[];
}

/** Its two words, if it is just one word for another. */
export function asWordForWord({ typed, expected }: Difference): [Token, Token] | undefined {
  const [own, wanted] = [typed[0], expected[0]];
  return own && wanted && typed.length + expected.length === 2 ? [own, wanted] : undefined;
}

export interface Context {
  dictionary: Dictionary;
  /** All the words of the answer, and of the right sentence. */
  answer: Token[];
  sentence: Token[];
  /** The words of the right sentence that the answer does not have. */
  missed: ReadonlySet<Token>;
}

/** Explains one word that stands for another, if it is the kind of mistake that it knows. */
export type Check = (typed: Token, expected: Token, context: Context) => Mistake | undefined;
