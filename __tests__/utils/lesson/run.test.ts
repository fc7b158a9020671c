import { DONT_KNOW } from '../../../src/utils/grading/grade';
import {
  accuracyOf,
  advanceRun,
  isSecondTry,
  isSkippable,
  latestAnswers,
  runSchema,
  startRun,
} from '../../../src/utils/lesson/run';
import { course } from '../../support/course';

const exercises = [{ id: 'a' }, { id: 'b' }];
const check = correct => ({ type: 'checked', answer: String(correct), verdict: { correct } });
const leave = run => advanceRun(run, { type: 'left', index: run.index });
const answer = (run, ...verdicts) =>
  verdicts.reduce((now, correct) => leave(advanceRun(now, check(correct))), run);
const namesOf = run => run.steps.map(step => step.exercise?.id ?? step.card.title);

test('cards come where they were written', () => {
  const cards = [0, 1, 2].map(position => ({ position, title: `card ${position}` }));
  expect(namesOf(startRun(exercises, cards))).toEqual(['card 0', 'a', 'card 1', 'b', 'card 2']);
});

test('a missed exercise comes back once at the end, and does not change the accuracy', () => {
  const run = answer(startRun(exercises), false, true, false);
  expect(namesOf(run)).toEqual(['a', 'b', 'a']);
  expect(accuracyOf(run.answers)).toBe(0.5);
});

test('a skipped exercise is not scored', () => {
  expect(accuracyOf(answer(leave(startRun(exercises)), true).answers)).toBe(1);
});

test('a double tap checks once and moves on once', () => {
  const checked = [check(false), check(true)].reduce(advanceRun, startRun(exercises));
  const left = [0, 0].reduce((run, index) => advanceRun(run, { type: 'left', index }), checked);
  expect(left).toMatchObject({ index: 1, answers: [{ verdict: { correct: false } }] });
});

test('the latest answer to each exercise is kept, and remembers that it was explained', () => {
  const explained = [check(false), { type: 'explained' }].reduce(advanceRun, startRun(exercises));
  expect(latestAnswers(answer(leave(explained), true, true).answers)).toMatchObject([
    { exercise: { id: 'a' }, answer: 'true', explained: true },
    { exercise: { id: 'b' }, explained: false },
  ]);
});

describe('a dialogue', () => {
  const lines = [
    { uk: 'Ти вдо́ма?', en: 'Are you at home?', audioKey: 'one' },
    { uk: 'Так, я вже вдо́ма.', en: 'Yes, I am home already.', audioKey: 'two' },
    { uk: 'До́бре.', en: 'Good.', audioKey: 'three' },
  ];
  const cards = [{ kind: 'dialogue', position: 0, title: 'talk', lines }];
  const about = (id, uk, type = 'listenPick') => ({ id, type, phrase: { uk } });

  test('is heard, asked about, and then translated', () => {
    const following = [
      about('a', 'Я вдо́ма.'),
      about('b', 'Це ка́ва.'),
      about('c', 'До́бре.', 'typeAnswer'),
    ];
    const run = startRun(following, cards);
    expect(namesOf(run)).toEqual(['talk', 'a', 'talk', 'b', 'c']);
    expect([run.steps[0].byEar, run.steps[2].byEar]).toEqual([true, undefined]);
  });

  test('with no question of its own gets an unscored one', () => {
    const run = leave(startRun([about('a', 'Це ка́ва.')], cards));
    expect(run.steps[1].exercise).toMatchObject({ audioKey: 'one', accepted: [lines[0].en] });
    expect(isSecondTry(run)).toBe(false);
    const finished = answer(leave(answer(run, false)), true);
    expect(namesOf(finished)).toEqual(['talk', 'a.dialogue-0', 'talk', 'a']);
    expect(accuracyOf(finished.answers)).toBe(1);
  });
});

test('a run that release 1.0.0 stored has put nothing off', () => {
  const stored = { steps: [], index: 0, answers: [], checked: false, hinted: false };
  expect(runSchema.parse(stored).putOff).toEqual([]);
});

test('skipping the cards of any lesson keeps its exercises, and each dialogue before its questions', () => {
  for (const lesson of course().lessons) {
    const run = startRun(lesson.exercises, lesson.cards);
    const index = run.steps.findIndex(isSkippable);
    const skip = { type: 'cardsSkipped', index };
    const skipped = [skip, skip].reduce(advanceRun, { ...run, index });
    expect(skipped.steps.slice(skipped.index)).toEqual(
      run.steps.slice(index).filter(step => step.kind === 'exercise' || step.byEar),
    );
  }
});

test('a run that was stored before "I don\'t know" existed goes on, and is stored again with one', () => {
  const [exercise] = course().lessons[0].exercises;
  const verdict = { correct: false, reason: 'different' };
  const stored = {
    steps: [true, false].map(scored => ({ kind: 'exercise', exercise, scored })),
    index: 0,
    answers: [{ exercise, answer: 'x', verdict, scored: true, hinted: false, explained: false }],
    checked: true,
    hinted: false,
    putOff: [],
  };
  const unknown = { type: 'checked', answer: '', verdict: DONT_KNOW };
  const run = advanceRun(leave(runSchema.parse(stored)), unknown);
  expect(runSchema.parse(JSON.parse(JSON.stringify(run)))).toMatchObject({
    steps: stored.steps,
    answers: [{ verdict }, { verdict: DONT_KNOW }],
  });
});
