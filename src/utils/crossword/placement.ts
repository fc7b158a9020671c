import { normalize } from '../grading/normalize';

/** No crossword has more rows or columns than this. */
export const MAX_SIDE = 11;

export type Direction = 'across' | 'down';

export interface Placement {
  /** One character to a square: see `gridSpelling`. */
  word: string;
  /** Of its first letter, counted from 0. */
  row: number;
  col: number;
  direction: Direction;
}

/** 3 to 10 squares, of which at least three hold letters. */
const PLAYABLE = /^(?=.{3,10}$)\p{L}(?:'?\p{L}){2,}$/u;

/**
 * A word as it is written into squares: in lower case, unstressed, and with a square for its
 * apostrophe. Undefined for a phrase, a hyphenated word, or one that is too short or too long.
 */
export function gridSpelling(word: string): string | undefined {
  const spelling = normalize(word);
  return PLAYABLE.test(spelling) ? spelling : undefined;
}
