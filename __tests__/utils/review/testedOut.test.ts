import { playRun } from '../../../bench/review/learner';
import { addDays } from '../../../src/utils/calendar/localDate';
import { seededRandom } from '../../../src/utils/chance/random';
import { chooseTasks } from '../../../src/utils/review/choose';
import { creditWords } from '../../../src/utils/review/credit';
import {
  CALM_ROUND_WORDS,
  DAILY_WORDS,
  dueWords,
  TESTED_OUT_WORDS,
} from '../../../src/utils/review/due';
import { exerciseFor } from '../../../src/utils/review/exercises';
import { Job } from '../../../src/utils/steps/Job';
import { card, outcomeOf, pack, TODAY, twins } from './support';

const SKIPPED = 60;
const YESTERDAY = addDays(TODAY, -1);

const wordsOf = lessons => lessons.flatMap(({ wordIds }) => wordIds);
const skippedWords = wordsOf(pack.lessons.slice(0, SKIPPED));

function learnerWith(played, cards = {}, testedOn = YESTERDAY) {
  const lessons = pack.lessons.slice(0, SKIPPED + played);
  const ids = new Set(lessons.map(({ id }) => id));
  return {
    learned: wordsOf(lessons),
    testedOut: new Map(skippedWords.map(id => [id, testedOn])),
    cards,
    lastReviewOn: undefined,
    sentences: pack.sentences.filter(({ lessonId }) => ids.has(lessonId)),
    answeredAt: () => undefined,
  };
}

const deal = (learner, today = TODAY) =>
  new Job(chooseTasks(learner.sentences, learner, today, seededRandom(1))).finish();

test('no word is due on the day of the test', () => {
  expect(dueWords(learnerWith(0, {}, TODAY), TODAY).limit).toBe(0);
});

test('the next day has a short round of the commonest words, to build, and is no "welcome back"', () => {
  const learner = learnerWith(0);
  expect(dueWords(learner, TODAY)).toMatchObject({ limit: TESTED_OUT_WORDS, isAfterBreak: false });

  const usesOf = id =>
    learner.sentences.filter(({ words }) => words.some(it => it.id === id)).length;
  const uses = new Map(skippedWords.map(id => [id, usesOf(id)]));
  const commonest = [...skippedWords].sort((a, b) => uses.get(b) - uses.get(a)).slice(0, 10);
  const tasks = deal(learner);
  expect(tasks.flatMap(({ wordIds }) => wordIds)).toEqual(expect.arrayContaining(commonest));
  expect(new Set(tasks.map(({ stage }) => stage))).toEqual(new Set(['build']));
});

test.each([0, 30, 45, 80])('they take no place from %i due words of finished lessons', count => {
  const learner = { ...learnerWith(20), lastReviewOn: YESTERDAY };
  const own = learner.learned.slice(skippedWords.length);
  own.forEach((id, index) => (learner.cards[id] = card(3, addDays(TODAY, index < count ? 0 : 3))));
  const { limit, presumedLimit } = dueWords(learner, TODAY);
  expect(limit - presumedLimit).toBe(Math.min(count, DAILY_WORDS));
  expect(presumedLimit).toBe(Math.max(0, Math.min(TESTED_OUT_WORDS, CALM_ROUND_WORDS - count)));
});

test('a word that is known rests for a fortnight, and a missed one comes back like a new word', () => {
  const [known, missed] = skippedWords;
  const learner = learnerWith(0);
  const outcomes = [
    { produced: [known], scored: true },
    { failed: [missed], scored: true },
  ];
  const cards = Object.fromEntries(creditWords(outcomes, learner, {}, TODAY));
  expect(cards[known].intervalDays).toBe(15);
  expect(dueWords({ ...learner, cards }, addDays(TODAY, 1)).recent).toEqual([missed]);
});

test('over a month of lessons they join steadily, and every new word is asked the day after its lesson', () => {
  const random = seededRandom(1);
  const exercises = new Map(pack.lessons.flatMap(it => it.exercises).map(it => [it.id, it]));
  const cards = {};
  function play(given, words, today) {
    const outcomes = playRun(given, twins, random).map(it => outcomeOf(it.exercise, it.answer, it));
    for (const [id, schedule] of creditWords(outcomes, words, cards, today)) cards[id] = schedule;
  }

  const lengths = [];
  for (let day = 0; day < 30; day++) {
    const today = addDays(TODAY, day);
    const learner = { ...learnerWith(day, cards), lastReviewOn: addDays(today, -1) };
    const tasks = deal(learner, today);
    const fresh = day === 0 ? [] : pack.lessons[SKIPPED + day - 1].wordIds;
    expect(tasks.flatMap(({ wordIds }) => wordIds)).toEqual(expect.arrayContaining(fresh));
    lengths.push(tasks.length);
    play(
      tasks.flatMap(task => exerciseFor(task, id => exercises.get(id)) ?? []),
      learner,
      today,
    );
    const lesson = pack.lessons[SKIPPED + day];
    play(lesson.exercises, { ...learner, taught: lesson.wordIds }, today);
  }
  expect(Math.max(...lengths)).toBeLessThanOrEqual(30);
  expect(skippedWords.filter(id => cards[id]).length).toBeGreaterThan(skippedWords.length / 3);
});
