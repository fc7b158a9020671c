import fc from 'fast-check';

import { seededRandom } from '../../../src/utils/chance/random';
import { composePuzzle } from '../../../src/utils/crossword/puzzle';
import {
  advanceSolving,
  guessesOf,
  isSolved,
  startSolving,
} from '../../../src/utils/crossword/solving';
import { Job } from '../../../src/utils/steps/Job';
import { SEEDED } from '../../support/arbitraries';

const WORDS = "кава молоко м'ясо морква капуста вода масло яблуко"
  .split(' ')
  .map((lemma, index) => ({ lemma, meanings: [`food ${index}`] }));

const makePuzzle = (words, random) => new Job(composePuzzle(words, random)).finish();
const puzzle = makePuzzle(WORDS, seededRandom(1));
const [first, second] = puzzle.clues;
const after = (...moves) => moves.reduce(advanceSolving, startSolving(puzzle));
const typed = text => ({ type: 'typed', text });
const written = (state, clue) =>
  guessesOf(state, clue)
    .map(({ letter }) => letter || '_')
    .join('');

test('squares are numbered in reading order, and each clue spells its word', () => {
  fc.assert(
    fc.property(fc.integer(), seed => {
      const { squares, clues } = makePuzzle(WORDS, seededRandom(seed));
      const numbers = squares.flatMap(({ number }) => number ?? []);
      expect(numbers).toEqual(numbers.map((_, index) => index + 1));
      for (const clue of clues) {
        expect(squares[clue.squares[0]].number).toBe(clue.number);
        expect(clue.squares.map(square => squares[square].letter).join('')).toBe(clue.word.lemma);
      }
    }),
    { ...SEEDED, numRuns: 30 },
  );
});

test('a right word moves on to the next clue, in capitals and with a stress mark too', () => {
  const state = after(typed(`${first.word.lemma.toUpperCase()}\u0301`));
  expect(written(state, first)).toBe(first.word.lemma);
  expect(state.clue).toBe(second);
});

test('a wrong word stays, so that Delete takes its letters back', () => {
  const { length } = first.squares;
  const state = after(typed('ж'.repeat(length)), { type: 'deleted' }, { type: 'deleted' });
  expect(written(state, first)).toBe(`${'ж'.repeat(length - 2)}__`);
});

test.each(['a', 'ы', 'кaва'])('%s writes nothing, and says why', text => {
  expect(after(typed(text))).toEqual({ ...after(), remark: { kind: 'foreign' } });
});

test('Check marks wrong letters but not gaps, and a mark goes with its letter', () => {
  const checked = after(typed(`${first.word.lemma[0]}ж`), { type: 'checked' });
  expect(checked.remark).toEqual({ kind: 'checked', wrong: 1 });
  expect(
    guessesOf(checked, first)
      .slice(0, 3)
      .map(({ mark }) => mark),
  ).toEqual([undefined, 'wrong', undefined]);
  expect(advanceSolving(checked, { type: 'deleted' }).guesses.some(({ mark }) => mark)).toBe(false);
});

test('a second tap on a crossing turns the corner', () => {
  const down = puzzle.clues.find(
    clue =>
      clue.direction === 'down' &&
      first.squares.slice(1).some(square => clue.squares.includes(square)),
  );
  const tap = {
    type: 'tapped',
    square: first.squares.findLast(each => down.squares.includes(each)),
  };
  expect(after(tap).clue).toBe(first);
  expect(after(tap, tap).clue).toBe(down);
});

test('whatever was done before, each Reveal mends one square for good, until it is solved', () => {
  const step = fc.constantFrom(-1, 1);
  const move = fc.oneof(
    fc.record({
      type: fc.constantFrom('typed', 'answered'),
      text: fc.constantFrom('а', 'кава', 'ж', 'q', ' '),
    }),
    fc.record({ type: fc.constantFrom('deleted', 'checked', 'revealed') }),
    fc.record({ type: fc.constant('tapped'), square: fc.nat(puzzle.squares.length - 1) }),
    fc.record({ type: fc.constant('stepped'), by: step }),
    step.map(rows => ({ type: 'arrowed', rows, cols: 0 })),
    step.map(cols => ({ type: 'arrowed', rows: 0, cols })),
  );
  const unsolved = ({ guesses }) =>
    guesses.filter(({ letter }, square) => letter !== puzzle.squares[square].letter);

  fc.assert(
    fc.property(fc.array(move, { maxLength: 60, size: 'max' }), moves => {
      let state = after(...moves);
      expect(state.clue.squares).toContain(state.cursor);
      expect(unsolved(state).filter(({ mark }) => mark === 'revealed')).toEqual([]);
      for (let left = unsolved(state).length; left > 0; left--) {
        state = advanceSolving(state, { type: 'revealed' });
        expect(unsolved(state)).toHaveLength(left - 1);
      }
      expect(isSolved(state)).toBe(true);
    }),
    SEEDED,
  );
});
