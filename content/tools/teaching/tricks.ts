import { distance } from 'fastest-levenshtein';

import { normalizeWords } from '../../../src/utils/grading/normalize';

/** What someone with no Ukrainian, and the sound off, has to go by. */
export interface Choice {
  /** The instruction, and whatever is printed with it. */
  question: string;
  options: string[];
  right: string;
}

/** Rates each option. The guesser takes the highest, and tosses a coin between equals. */
type Rating = (options: string[], question: string) => number[];

const sum = (numbers: number[]): number => numbers.reduce((total, each) => total + each, 0);
const plain = (text: string): string => normalizeWords(text).join(' ');

const wordsOf = (text: string): Set<string> => new Set(normalizeWords(text));
function triplesOf(text: string): Set<string> {
  const padded = ` ${plain(text)} `;
  return new Set([...padded].slice(2).map((_, start) => padded.slice(start, start + 3)));
}

const shared = (a: Set<string>, b: Set<string>): number => [...a].filter(it => b.has(it)).length;
const overlap = (a: Set<string>, b: Set<string>): number =>
  shared(a, b) / (new Set([...a, ...b]).size || 1);

const likeness =
  <Read>(read: (text: string) => Read, compare: (a: Read, b: Read) => number): Rating =>
  options => {
    const all = options.map(read);
    return all.map((one, index) => sum(all.toSpliced(index, 1).map(other => compare(one, other))));
  };

const opposite =
  (rate: Rating): Rating =>
  (options, question) =>
    rate(options, question).map(rating => -rating);

const byWordCount = likeness(wordsOf, shared);
const byWords = likeness(wordsOf, overlap);
const byTriples = likeness(triplesOf, overlap);
const byEdits = likeness(plain, (a, b) => -distance(a, b));
const byLength: Rating = options => options.map(option => plain(option).length);

export const TRICKS = {
  'the most words in common': byWordCount,
  'the fewest words in common': opposite(byWordCount),
  'most alike in words': byWords,
  'least alike in words': opposite(byWords),
  'most alike in letters': byTriples,
  'least alike in letters': opposite(byTriples),
  'the fewest edits from the others': byEdits,
  'the most edits from the others': opposite(byEdits),
  'the longest': byLength,
  'the shortest': opposite(byLength),
  'the middling length': likeness(
    text => plain(text).length,
    (a, b) => -Math.abs(a - b),
  ),
  'the words of the question': (options, question) =>
    options.map(option => shared(wordsOf(option), wordsOf(question))),
} satisfies Record<string, Rating>;
export type Trick = keyof typeof TRICKS;

/** Sums of fractions that are equal can differ in their last digits. */
const ROUNDING = 1e-9;

/** How much likelier than chance the trick is to pick the right option, from -1 to 1. */
export function gainOf(trick: Trick, { question, options, right }: Choice): number {
  const ratings = TRICKS[trick](options, question);
  const best = Math.max(...ratings) - ROUNDING;
  const picked = options.filter((_, index) => (ratings[index] ?? 0) >= best);
  return (picked.includes(right) ? 1 / picked.length : 0) - 1 / options.length;
}
