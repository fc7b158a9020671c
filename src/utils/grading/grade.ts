import type { Exercise } from '../course/lesson';
import { isUkrainian, LATIN_LETTER } from '../text/script';
import { normalize } from './normalize';

/** Longer answers are wrong without being read. */
export const MAX_ANSWER_LENGTH = 300;

/** Maps each interchangeable spelling to the first of its group. */
export type Twins = ReadonlyMap<string, string>;

const EUPHONY = [
  ['у', 'в'],
  ['і', 'й', 'та'],
  ['з', 'із', 'зі'],
];

export const buildTwins = (groups: readonly (readonly string[])[]): Twins =>
  new Map(
    [...groups, ...EUPHONY].flatMap(group => group.map(word => [word, group[0] ?? word] as const)),
  );

export type Question = Pick<Exercise, 'accepted' | 'strict' | 'frame'>;

export interface Swap {
  typed: string;
  usual: string;
}

export type Verdict =
  | { correct: true; matched: string; swaps: Swap[] }
  | { correct: false; reason: 'empty' | 'too-long' | 'latin' | 'different' };

const EUPHONY_WORDS = new Set(EUPHONY.flat());

/** The twin spellings that turn `usual` into `typed`, or null if they differ in any other way. */
function findSwaps(typed: string[], usual: string[], twins: Twins): Swap[] | null {
  if (typed.length !== usual.length) return null;
  const swaps: Swap[] = [];
  for (const [index, word] of typed.entries()) {
    const expected = usual[index] ?? '';
    if (word === expected) continue;
    if ((twins.get(word) ?? word) !== (twins.get(expected) ?? expected)) return null;
    swaps.push({ typed: word, usual: expected });
  }
  return swaps;
}

export function grade(question: Question, answer: string, twins: Twins): Verdict {
  if (answer.length > MAX_ANSWER_LENGTH) return { correct: false, reason: 'too-long' };
  const typed = normalize(answer);
  if (typed === '') return { correct: false, reason: 'empty' };

  const keys = question.accepted.map(text => ({ text, key: normalize(text) }));
  const exact = keys.find(({ key }) => key === typed);
  if (exact) return { correct: true, matched: exact.text, swaps: [] };

  const expectsCyrillic = keys.every(({ key }) => isUkrainian(key));
  if (expectsCyrillic && LATIN_LETTER.test(typed)) return { correct: false, reason: 'latin' };

  const isLoneLetter = EUPHONY_WORDS.has(typed) && !question.frame;
  if (!question.strict && !isLoneLetter) {
    const words = typed.split(' ');
    for (const { text, key } of keys) {
      const swaps = findSwaps(words, key.split(' '), twins);
      if (swaps) return { correct: true, matched: text, swaps };
    }
  }
  return { correct: false, reason: 'different' };
}
