import { seededRandom, shuffled } from '../chance/random';
import { Job, type Steps } from '../steps/Job';
import { Board, offerInTurns, type Word } from './Board';
import { gridSpelling, type Placement } from './placement';

const MIN_WORDS = 6;
const MAX_WORDS = 12;

/**
 * How many times a word may be tried before the search settles. It is a count and not a time, so a
 * seed gives the same grid on any machine. The last word often cannot go in at all, and gets less.
 */
const PATIENCE = { oneShort: 14_000, otherwise: 36_000 };

/** Each round takes about this share of the words out again. */
const THINNING = 0.35;

/** Few enough to fit in a frame. */
const ROUNDS_A_STEP = 50;

function encode(spellings: readonly string[]): { words: Word[]; alphabetSize: number } {
  const codes = new Map<string, number>();
  const codeOf = (letter: string) => {
    const code = codes.get(letter) ?? codes.size + 1;
    codes.set(letter, code);
    return code;
  };
  const words = spellings.map(spelling => ({ spelling, letters: Array.from(spelling, codeOf) }));
  return { words, alphabetSize: codes.size };
}

/**
 * Lays 6 to 12 of these words as one connected crossword, in which every run of letters is one of
 * them, or returns null if it cannot lay six. Repeats, and words with no `gridSpelling`, are left out.
 *
 * Each round thins the grid, refills it starting with the words that have waited longest, and is
 * kept unless it holds fewer words than before.
 */
export function* searchCrossword(words: string[], seed: number): Steps<Placement[] | null> {
  const random = seededRandom(seed);
  const spellings = new Set(words.flatMap(word => gridSpelling(word) ?? []));
  if (spellings.size < MIN_WORDS) return null;

  const goal = Math.min(MAX_WORDS, spellings.size);
  const { words: waiting, alphabetSize } = encode(shuffled([...spellings], random));
  let best = new Board(alphabetSize, random);
  let draft = new Board(alphabetSize, random);
  let tries = 0;
  const tryWord = (word: Word) => {
    tries++;
    return draft.wordCount < goal && draft.add(word);
  };
  const patience = () =>
    best.wordCount === goal - 1 && goal > MIN_WORDS ? PATIENCE.oneShort : PATIENCE.otherwise;

  for (let round = 1; best.wordCount < goal && tries < patience(); round++) {
    if (round % ROUNDS_A_STEP === 0) yield;
    const newcomers = waiting.splice(0, MAX_WORDS);
    const lost = draft.copyThinned(best, THINNING);
    const leftOut = offerInTurns(newcomers.concat(lost), tryWord);
    const isKept = draft.wordCount >= best.wordCount;
    if (isKept) [best, draft] = [draft, best];
    waiting.push(...(isKept ? leftOut : newcomers.reverse()));
  }
  return best.wordCount >= MIN_WORDS ? best.placements() : null;
}

/** The whole search at once. */
export const buildCrossword = (words: string[], seed: number): Placement[] | null =>
  new Job(searchCrossword(words, seed)).finish();
