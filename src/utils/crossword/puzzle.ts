import * as z from 'zod';

import { shuffled, type Random } from '../chance/random';
import { wordSchema, type WordInBrief } from '../course/word';
import { distinctWords } from '../games/distinct';
import type { Steps } from '../steps/Job';
import { searchCrossword } from './build';
import { gridSpelling, type Placement } from './placement';

const indexSchema = z.int().min(0);

const squareSchema = z.object({
  row: indexSchema,
  col: indexSchema,
  letter: z.string(),
  /** Where a word starts. */
  number: z.int().optional(),
});
export type Square = z.infer<typeof squareSchema>;

const clueSchema = z.object({
  number: z.int(),
  direction: z.enum(['across', 'down']),
  word: wordSchema.pick({ lemma: true, stressed: true, meanings: true, audioKey: true }),
  /** Indexes into the puzzle's squares. */
  squares: z.array(indexSchema),
});
export type Clue = z.infer<typeof clueSchema>;

/** A puzzle holds all that it needs of its words, so a course update cannot change it. */
export const puzzleSchema = z.object({
  rows: z.int(),
  cols: z.int(),
  /** In reading order. */
  squares: z.array(squareSchema),
  /** Across and then down, each by number. */
  clues: z.tuple([clueSchema], clueSchema),
});
export type Puzzle = z.infer<typeof puzzleSchema>;

const squaresOf = ({ word, row, col, direction }: Placement): Square[] =>
  [...word].map((letter, step) =>
    direction === 'across' ? { row, col: col + step, letter } : { row: row + step, col, letter },
  );

type Place = Pick<Square, 'row' | 'col'>;

const compare = (a: Place, b: Place) => a.row - b.row || a.col - b.col;

const inReadingOrder = <Item extends Place>(items: Item[]): Item[] =>
  items
    .filter((item, index) => items.findIndex(other => compare(item, other) === 0) === index)
    .sort(compare);

/** The words that a crossword chooses from, shuffled: each fits a grid, and no two share a meaning. */
export const usableWords = (words: readonly WordInBrief[], random: Random): WordInBrief[] =>
  distinctWords(
    shuffled(
      words.filter(({ lemma }) => gridSpelling(lemma)),
      random,
    ),
  );

/** A numbered crossword of some of these words. Null if six will not cross. */
export function* composePuzzle(
  words: readonly WordInBrief[],
  random: Random,
): Steps<Puzzle | null> {
  const usable = usableWords(words, random);
  const seed = Math.floor(random() * 2 ** 32);
  const lemmas = usable.map(({ lemma }) => lemma);
  const placements = (yield* searchCrossword(lemmas, seed)) ?? [];

  const starts = inReadingOrder(placements);
  const numberAt = (place: Place) => starts.findIndex(start => compare(start, place) === 0) + 1;
  const squares = inReadingOrder(placements.flatMap(squaresOf)).map(square => ({
    ...square,
    number: numberAt(square) || undefined,
  }));

  const [first, ...rest] = usable
    .flatMap(({ lemma, stressed, meanings, audioKey }) =>
      placements
        .filter(placement => placement.word === gridSpelling(lemma))
        .map((placement): Clue => ({
          word: { lemma, stressed, meanings, audioKey },
          number: numberAt(placement),
          direction: placement.direction,
          squares: squaresOf(placement).map(own =>
            squares.findIndex(square => compare(square, own) === 0),
          ),
        })),
    )
    .sort(
      (a, b) =>
        Number(a.direction === 'down') - Number(b.direction === 'down') || a.number - b.number,
    );
  if (!first) return null;

  return {
    rows: Math.max(...squares.map(({ row }) => row)) + 1,
    cols: Math.max(...squares.map(({ col }) => col)) + 1,
    squares,
    clues: [first, ...rest],
  };
}
