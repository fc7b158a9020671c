import { guesser, letterReader, Simulation } from '../../../bench/placement/simulation';
import { median } from '../../../bench/statistics';
import { seededRandom } from '../../../src/utils/chance/random';
import { kindOf } from '../../../src/utils/exercise/kinds';
import { DONT_KNOW } from '../../../src/utils/grading/grade';
import { normalize } from '../../../src/utils/grading/normalize';
import { isFinished } from '../../../src/utils/lesson/run';
import { nextQuestion, unitsToSkip } from '../../../src/utils/placement/adaptive';
import { advanceTest, repliesIn, startTest } from '../../../src/utils/placement/run';
import { course } from '../../support/course';

const simulation = new Simulation(course());
const { units: everyUnit, placement, knowing, shrewd } = simulation;
const unitOf = exercise => simulation.unitOf(exercise);
const sit = (test, learner, seed) => simulation.sit(test, learner, seededRandom(seed));
const sitMany = (test, learnerOf, count = 300) => simulation.sitMany(test, learnerOf, count);
const aimedAt = (from, to) => ({ units: everyUnit.slice(from, to), isAimed: true });

const share = (sittings, holds) => sittings.filter(holds).length / sittings.length;

const isClose = ({ known, skipped }) => Math.abs(known - skipped) <= 1;

test('every unit has enough questions, and the alphabet is asked only as letters', () => {
  const [alphabet, ...others] = everyUnit;
  expect(alphabet.length).toBeGreaterThanOrEqual(20);
  expect(new Set(alphabet.map(({ exercise }) => kindOf(exercise).shown))).toEqual(
    new Set(['letter']),
  );
  expect(
    course()
      .units.slice(1)
      .filter((_, index) => others[index].length < 15),
  ).toEqual([]);
});

describe('learners who know the course up to a random unit, and slip one time in ten', () => {
  const sittings = sitMany(placement, knowing);

  test('are placed within one unit nine times in ten, and hardly ever too far', () => {
    expect(share(sittings, isClose)).toBeGreaterThanOrEqual(0.9);
    expect(share(sittings, ({ known, skipped }) => skipped > known)).toBeLessThan(0.02);
  });

  test('take under five minutes as a rule, and never over six', () => {
    const seconds = sittings.map(each => each.seconds);
    expect(median(seconds)).toBeLessThan(300);
    expect(Math.max(...seconds)).toBeLessThanOrEqual(360);
  });

  test('are never asked twice for a letter, or for a new word of a unit', () => {
    const askedFor = ({ exercise }) =>
      kindOf(exercise).shown === 'letter'
        ? [exercise.prompt, ...exercise.accepted].filter(text => text.length === 1).map(normalize)
        : simulation.wordsFrom(unitOf(exercise), exercise);
    for (const { asked } of sittings.slice(0, 100)) {
      const all = asked.flatMap(question => [...new Set(askedFor(question))]);
      expect(all).toEqual([...new Set(all)]);
    }
  });

  test('are never asked for a word that an earlier question showed in passing', () => {
    for (const { asked } of sittings) {
      const taught = asked.flatMap(({ needs }, index) =>
        needs.filter(id => asked.slice(0, index).some(({ shows }) => shows.includes(id))),
      );
      expect(taught).toEqual([]);
    }
  });

  test('are placed as well when they also work out answers from the words that they know', () => {
    expect(share(sitMany(placement, shrewd, 100), isClose)).toBeGreaterThanOrEqual(0.9);
  });
});

test.each([2, 3, 34, 60])('a course of %i units places its learners too', length => {
  const sentenceUnits = everyUnit.slice(1);
  const units = Array.from({ length: length - 1 }, (_, unit) =>
    (unit === 0 ? everyUnit[0] : sentenceUnits[unit % sentenceUnits.length]).map(question => ({
      ...question,
      exercise: { ...question.exercise, id: `${unit}.${question.exercise.id}`, unit },
      needs: question.needs.map(id => `${unit}.${id}`),
      shows: question.shows.map(id => `${unit}.${id}`),
    })),
  );
  const learnerOf = known => (exercise, random) =>
    exercise.unit < known && random() >= 0.1 ? exercise.accepted[0] : guesser(exercise, random);
  expect(share(sitMany({ units, isAimed: false }, learnerOf, 100), isClose)).toBeGreaterThanOrEqual(
    0.9,
  );
});

test('one who never slips is placed exactly', () => {
  const sure = known => exercise => (unitOf(exercise) < known ? exercise.accepted[0] : '');
  expect(sitMany(placement, sure).filter(({ known, skipped }) => known !== skipped)).toEqual([]);
});

test('one who guesses starts at the alphabet', () => {
  expect(sitMany(placement, () => guesser).filter(({ skipped }) => skipped > 0)).toEqual([]);
});

test('one who knows nothing, and says so, is done in a minute', () => {
  expect(sit(placement, () => '', 1)).toMatchObject({ skipped: 0 });
  expect(sit(placement, () => '', 1).seconds).toBeLessThanOrEqual(60);
});

test('one who only reads Cyrillic skips the alphabet, and nothing else', () => {
  const sittings = sitMany(placement, () => letterReader, 200);
  expect(share(sittings, ({ skipped }) => skipped === 1)).toBeGreaterThanOrEqual(0.95);
  expect(share(sittings, ({ skipped }) => skipped > 1)).toBe(0);
});

test.each([
  [0, 1],
  [4, 5],
  [2, 10],
])(
  'from unit %i, unit %i opens to those who are ready for it, and not to the others',
  (from, to) => {
    const passing = learner =>
      share(
        sitMany(aimedAt(from, to), () => learner, 100),
        ({ skipped }) => skipped === to - from,
      );
    expect(passing(knowing(to))).toBeGreaterThanOrEqual(0.95);
    expect(passing(knowing(to - 1))).toBeLessThanOrEqual(0.02);
    const { asked } = sit(aimedAt(from, to), knowing(to), 1);
    expect(asked.length).toBeGreaterThanOrEqual(8);
    expect(
      asked.filter(({ exercise }) => unitOf(exercise) < from || unitOf(exercise) >= to),
    ).toEqual([]);
  },
);

test('a reply to a question that the course has lost counts for nothing', () => {
  const replies = Array.from({ length: 20 }, (_, index) => ({
    exerciseId: `gone.${index}`,
    isRight: true,
  }));
  expect(unitsToSkip(placement, replies)).toBe(0);
  expect(nextQuestion(placement, replies, seededRandom(1))).toBeDefined();
});

describe('as a run', () => {
  const random = seededRandom(1);

  test('"I don\'t know" counts as wrong, shows no verdict, and does not come back', () => {
    const start = startTest(placement, random);
    const run = advanceTest(
      placement,
      start,
      { type: 'checked', answer: '', verdict: DONT_KNOW },
      random,
    );
    const [first, second] = run.steps.map(({ exercise }) => exercise.id);
    expect(repliesIn(run)).toEqual([{ exerciseId: first, isRight: false }]);
    expect(run).toMatchObject({ index: 1, checked: false, steps: { length: 2 } });
    expect(second).not.toBe(first);
    expect(advanceTest(placement, run, { type: 'explained' }, random)).toBe(run);
  });

  test('skipping every question ends the test, and skips no unit', () => {
    let run = startTest(placement, random);
    while (!isFinished(run))
      run = advanceTest(placement, run, { type: 'left', index: run.index }, random);
    expect(new Set(repliesIn(run).map(({ isRight }) => isRight))).toEqual(new Set([null]));
    expect(unitsToSkip(placement, repliesIn(run))).toBe(0);
  });
});
