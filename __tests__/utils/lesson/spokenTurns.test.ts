import fc from 'fast-check';

import { advanceRun, runSchema, startRun } from '../../../src/utils/lesson/run';
import { addSpokenTurns } from '../../../src/utils/lesson/spokenTurns';
import { course } from '../../support/course';

const typed = (line: string) => {
  const [uk, en = ''] = line.split(' = ');
  return { type: 'typeAnswer', audioKey: null, phrase: { uk, en } };
};

const runOf = ({ exercises, cards }) => addSpokenTurns(startRun(exercises, cards));
const stepsOf = lines => runOf({ exercises: lines.map(typed) }).steps;
const isTurn = step => step.kind === 'speak';
const misfits = test =>
  course()
    .lessons.filter(lesson => !test(runOf(lesson).steps))
    .map(({ id }) => id);

test('every lesson has two or three turns, which go from repeating to recalling', () => {
  const fits = steps => {
    const turns = steps.filter(isTurn);
    return turns.length >= 2 && !turns[0].recall && turns.at(-1).recall;
  };
  expect(misfits(fits)).toEqual([]);
});

test("no turn comes between a dialogue's first hearing and its translation", () => {
  const fits = steps =>
    steps.every(
      (step, index) => !isTurn(step) || !steps.slice(0, index).findLast(({ card }) => card)?.byEar,
    );
  expect(misfits(fits)).toEqual([]);
});

test.each([
  'ка́ва = coffee',
  'Він тут. = He is here.',
  'Це я, Том! = It is me, Tom!',
  'Ви́бачте. — Нічо́го. = Sorry. — That is all right.',
  'Я хоті́в би забронюва́ти но́мер на дві но́чі. = I would like to book a room for two nights.',
])('a short line said to someone is picked before «%s»', other => {
  const steps = stepsOf([other, 'Де метро́? = Where is the metro?', ...'абвгд']);
  expect(steps.find(isTurn).phrase.uk).toBe('Де метро́?');
});

test('turns leave the exercises as they were, and give no later answer away', () => {
  const lines = fc.array(fc.constantFrom(...'абвгдеж'), { minLength: 1, maxLength: 20 });
  const asked = steps => steps.flatMap(({ exercise }) => exercise?.phrase.uk ?? []);
  fc.assert(
    fc.property(lines, texts => {
      const steps = stepsOf(texts);
      expect(asked(steps)).toEqual(texts);
      expect(steps.at(-1).kind).toBe('exercise');
      for (const turn of steps.filter(isTurn)) {
        expect(asked(steps.slice(0, steps.indexOf(turn)))).toContain(turn.phrase.uk);
        expect(asked(steps.slice(steps.indexOf(turn)))).not.toContain(turn.phrase.uk);
      }
    }),
    { seed: 16 },
  );
});

test.each(['speaking', 'listening'])(
  'putting off %s drops the turns that are left, and nothing else',
  skill => {
    const begun = runOf(course().lessons[0]);
    const [first, second] = begun.steps.filter(isTurn);
    const index = begun.steps.indexOf(second);
    const event = { type: 'putOff', skill };
    const run = [event, event].reduce(advanceRun, { ...begun, index });

    expect(run.steps).toEqual(begun.steps.filter(step => step === first || !isTurn(step)));
    expect(run.steps[run.index]).toBe(begun.steps[index + 1]);
    expect(runSchema.parse(run)).toEqual(run);
  },
);
