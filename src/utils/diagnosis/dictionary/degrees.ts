import type { DEGREES } from '../../course/word';
import type { Analysis } from './analysis';

export type Degree = 'plain' | (typeof DEGREES)[number];

export const SUPERLATIVE_PREFIX = 'най';

/** A regular comparative's suffix, with the ending of an adjective or an adverb. */
const COMPARATIVE = /(?:\S{3}[ідбн]ш|жч)(?:[аеіу]|ий|ій|о(?:го|му|ї|ю)|и(?:м|х|ми))$/;

export const withoutSuperlative = (key: string): string =>
  key.startsWith(SUPERLATIVE_PREFIX) ? key.slice(SUPERLATIVE_PREFIX.length) : key;

/** The degree of a word that the lexicon lacks, by its shape. */
export function degreeByShape(key: string): Degree {
  if (!COMPARATIVE.test(key)) return 'plain';
  return key.startsWith(SUPERLATIVE_PREFIX) ? 'superlative' : 'comparative';
}

/** The lexicon may have a comparative that no relation names. */
export const degreeOf = ({ lexeme }: Analysis): Degree =>
  lexeme.comparison?.degree ??
  (lexeme.pos === 'adjective' || lexeme.pos === 'adverb' ? degreeByShape(lexeme.lemma) : 'plain');

const baseOf = ({ lexeme }: Analysis): string => lexeme.comparison?.baseId ?? lexeme.id;

/** Вели́кий, бі́льший and найбі́льший. */
export const areDegrees = (one: Analysis, other: Analysis): boolean =>
  one.lexeme !== other.lexeme && baseOf(one) === baseOf(other);
