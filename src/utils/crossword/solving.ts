import * as z from 'zod';

import { removeInvisible } from '../grading/normalize';
import { ALPHABET, removeStress, unifyApostrophes } from '../text/script';
import { puzzleSchema, type Clue, type Puzzle } from './puzzle';

/** What the learner has in a square. */
const guessSchema = z.object({
  letter: z.string(),
  /** `wrong` lasts until the letter changes. A `revealed` letter cannot be changed. */
  mark: z.enum(['wrong', 'revealed']).optional(),
});
export type Guess = z.infer<typeof guessSchema>;

/** What the last move has to tell the learner. */
export type Remark =
  | { kind: 'checked'; wrong: number }
  | { kind: 'revealed'; letter: string }
  | { kind: 'empty' | 'full' | 'foreign' };

export interface Solving {
  puzzle: Puzzle;
  /** One for each of the puzzle's squares. */
  guesses: readonly Guess[];
  clue: Clue;
  /** The square that the next letter goes in. It is one of the clue's. */
  cursor: number;
  remark?: Remark;
}

export type Move =
  | { type: 'typed'; text: string }
  /** The whole answer to the current clue. */
  | { type: 'answered'; text: string }
  | { type: 'tapped'; square: number }
  | { type: 'arrowed'; rows: number; cols: number }
  | { type: 'chose'; clue: Clue }
  | { type: 'stepped'; by: 1 | -1 }
  | { type: 'deleted' | 'checked' | 'revealed' };

const startOf = (clue: Clue) => ({ clue, cursor: clue.squares[0] ?? 0 });

export const startSolving = (puzzle: Puzzle): Solving => ({
  puzzle,
  guesses: puzzle.squares.map(() => ({ letter: '' })),
  ...startOf(puzzle.clues[0]),
});

/** A half-solved crossword as it is stored. */
export const snapshotSchema = z
  .object({
    puzzle: puzzleSchema,
    guesses: z.array(guessSchema).readonly(),
    clueIndex: z.int(),
    cursor: z.int(),
  })
  .refine(({ puzzle, guesses }) => guesses.length === puzzle.squares.length);
export type Snapshot = z.infer<typeof snapshotSchema>;

export const snapshotOf = ({ puzzle, guesses, clue, cursor }: Solving): Snapshot => ({
  puzzle,
  guesses,
  clueIndex: puzzle.clues.indexOf(clue),
  cursor,
});

export const resumeSolving = ({ puzzle, guesses, clueIndex, cursor }: Snapshot): Solving => ({
  puzzle,
  guesses,
  clue: puzzle.clues[clueIndex] ?? puzzle.clues[0],
  cursor,
});

export const hasLetters = ({ guesses }: Solving): boolean => guesses.some(({ letter }) => letter);

const isRight = ({ puzzle, guesses }: Solving, square: number) =>
  guesses[square]?.letter === puzzle.squares[square]?.letter;

export const isSolved = (state: Solving): boolean =>
  state.guesses.every((_, square) => isRight(state, square));

export const guessesOf = ({ guesses }: Solving, { squares }: Clue): Guess[] =>
  squares.flatMap(square => guesses[square] ?? []);

/** Typed text as squares hold it, or undefined if it has a letter that Ukrainian lacks. */
export function lettersOf(text: string): string[] | undefined {
  const plain = unifyApostrophes(removeStress(removeInvisible(text))).toLowerCase();
  const letters = plain.match(/[\p{L}']/gu) ?? [];
  return letters.every(letter => `${ALPHABET}'`.includes(letter)) ? letters : undefined;
}

function write(state: Solving, square: number, guess: Guess): Solving {
  const old = state.guesses[square];
  if (old?.mark === 'revealed' || old?.letter === guess.letter) return state;
  return { ...state, guesses: state.guesses.map((each, at) => (at === square ? guess : each)) };
}

/** Every clue, from the one after the current round to the current. */
function cluesAhead({ puzzle: { clues }, clue }: Solving): Clue[] {
  const next = clues.indexOf(clue) + 1;
  return [...clues.slice(next), ...clues.slice(0, next)];
}

/** Goes to the next clue that has a gap or a letter known to be wrong. */
function moveOn(state: Solving): Solving {
  const needsWork = (square: number) =>
    !state.guesses[square]?.letter || state.guesses[square].mark === 'wrong';
  const next = cluesAhead(state).find(({ squares }) => squares.some(needsWork));
  return next ? { ...state, ...startOf(next) } : state;
}

/** A word that is not right keeps the cursor at its end, where Delete can reach the slip. */
function type(state: Solving, letter: string): Solving {
  const { squares } = state.clue;
  const written = write(state, state.cursor, { letter });
  const cursor = squares[squares.indexOf(state.cursor) + 1];
  if (cursor !== undefined) return { ...written, cursor };
  return squares.every(square => isRight(written, square)) ? moveOn(written) : written;
}

function answer(state: Solving, letters: string[]): Solving {
  const put = (now: Solving, square: number, at: number) =>
    write(now, square, { letter: letters[at] ?? '' });
  return moveOn(state.clue.squares.reduce(put, state));
}

function erase(state: Solving): Solving {
  const erased = write(state, state.cursor, { letter: '' });
  if (erased !== state) return erased;
  const { squares } = state.clue;
  const cursor = squares[squares.indexOf(state.cursor) - 1] ?? state.cursor;
  return { ...write(state, cursor, { letter: '' }), cursor };
}

/** Puts the cursor on a square, in the clue that is preferred if two cross there. */
function goTo(state: Solving, cursor: number, prefers: (clue: Clue) => boolean): Solving {
  const clues = state.puzzle.clues.filter(({ squares }) => squares.includes(cursor));
  const clue = clues.find(prefers) ?? clues[0];
  return clue ? { ...state, clue, cursor } : state;
}

/** A second tap on a crossing turns the corner. */
function tap(state: Solving, square: number): Solving {
  if (square === state.cursor) return goTo(state, square, clue => clue !== state.clue);
  if (state.clue.squares.includes(square)) return { ...state, cursor: square };
  return goTo(state, square, ({ squares }) => squares[0] === square);
}

function arrow(state: Solving, rows: number, cols: number): Solving {
  const { squares } = state.puzzle;
  const { row = 0, col = 0 } = squares[state.cursor] ?? {};
  const next = squares.findIndex(square => square.row === row + rows && square.col === col + cols);
  return goTo(state, next, ({ direction }) => direction === (rows === 0 ? 'across' : 'down'));
}

function check(state: Solving): Solving {
  if (!hasLetters(state)) return { ...state, remark: { kind: 'empty' } };
  const guesses = state.guesses.map((guess, square): Guess =>
    guess.letter && !isRight(state, square) ? { ...guess, mark: 'wrong' } : guess,
  );
  const wrong = guesses.filter(({ mark }) => mark === 'wrong').length;
  return { ...state, guesses, remark: { kind: 'checked', wrong } };
}

/** Fills one square that is not right yet: the cursor's, or else the first in the nearest clue. */
function reveal(state: Solving): Solving {
  const squares = [state.clue, ...cluesAhead(state)].flatMap(clue => clue.squares);
  const square = [state.cursor, ...squares].find(each => !isRight(state, each));
  if (square === undefined) return state;
  const letter = state.puzzle.squares[square]?.letter ?? '';
  const written = write(state, square, { letter, mark: 'revealed' });
  const there = goTo(written, square, clue => clue === state.clue);
  return { ...type(there, letter), remark: { kind: 'revealed', letter } };
}

export function advanceSolving({ remark, ...state }: Solving, move: Move): Solving {
  if (isSolved(state)) return state;
  switch (move.type) {
    case 'typed':
    case 'answered': {
      const letters = lettersOf(move.text);
      if (!letters) return { ...state, remark: { kind: 'foreign' } };
      const next = move.type === 'typed' ? letters.reduce(type, state) : answer(state, letters);
      const isStuck = next.guesses.every(({ letter }) => letter) && !isSolved(next);
      return isStuck ? { ...next, remark: { kind: 'full' } } : next;
    }
    case 'deleted':
      return erase(state);
    case 'tapped':
      return tap(state, move.square);
    case 'arrowed':
      return arrow(state, move.rows, move.cols);
    case 'chose':
      return { ...state, ...startOf(move.clue) };
    case 'stepped':
      return { ...state, ...startOf(cluesAhead(state).at(move.by > 0 ? 0 : -2) ?? state.clue) };
    case 'checked':
      return check(state);
    case 'revealed':
      return reveal(state);
  }
}
