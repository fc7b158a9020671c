import fc from 'fast-check';

import { simulateCards, simulateReviews } from '../../../bench/review/simulation';
import { addDays } from '../../../src/utils/calendar/localDate';
import { seededRandom } from '../../../src/utils/chance/random';
import { chooseTasks } from '../../../src/utils/review/choose';
import { BACKLOG_WORDS, DAILY_WORDS, dueWords, WELCOME_WORDS } from '../../../src/utils/review/due';
import { strengthOf } from '../../../src/utils/review/stage';
import { Job } from '../../../src/utils/steps/Job';
import { card, idOf, pack, TODAY } from './support';

const YESTERDAY = addDays(TODAY, -1);

function learnerAfter(count, cardOf = () => undefined, rest = {}) {
  const lessons = pack.lessons.slice(0, count);
  const learned = lessons.flatMap(({ wordIds }) => wordIds);
  const sentences = pack.sentences.filter(it => lessons.some(({ id }) => id === it.lessonId));
  const cards = Object.fromEntries(learned.map(id => [id, cardOf(id)]));
  return {
    learned,
    cards,
    sentences,
    lastReviewOn: YESTERDAY,
    answeredAt: () => undefined,
    ...rest,
  };
}

const deal = (learner, seed = 1) =>
  new Job(chooseTasks(learner.sentences, learner, TODAY, seededRandom(seed))).finish();

const onlyDue = (wordId, intervalDays) => id =>
  id === wordId ? card(intervalDays) : card(400, addDays(TODAY, 399));

test.each([
  [1, 'understand'],
  [3, 'build'],
  [20, 'write'],
])('a word with an interval of %i is asked in a sentence, to %s', (days, stage) => {
  const [task, ...others] = deal(learnerAfter(60, onlyDue(idOf('кава'), days)));
  expect(others).toEqual([]);
  expect(task).toMatchObject({ stage, wordIds: expect.arrayContaining([idOf('кава')]) });
  expect(task.sentence.phrase.uk).toContain(' ');
});

test('the next review of a word has another sentence and another form', () => {
  const wordId = idOf('кава');
  const formIn = ({ phrase, words }) =>
    phrase.uk.slice(...words.find(({ id }) => id === wordId).at).toLowerCase();
  const [{ sentence }] = deal(learnerAfter(pack.lessons.length, onlyDue(wordId, 3)));
  const answeredAt = id => (id === sentence.id ? YESTERDAY : undefined);
  const [next] = deal(learnerAfter(pack.lessons.length, onlyDue(wordId, 3), { answeredAt }));
  expect(next.sentence.phrase.uk).not.toBe(sentence.phrase.uk);
  expect(formIn(next.sentence)).not.toBe(formIn(sentence));
});

test('lessons from before the schedule give a short welcome-back round of the commonest words', () => {
  const learner = learnerAfter(60, undefined, { lastReviewOn: undefined });
  expect(dueWords(learner, TODAY)).toMatchObject({ isAfterBreak: true, limit: WELCOME_WORDS });
  const tasks = deal(learner);
  expect(tasks.length).toBeLessThanOrEqual(WELCOME_WORDS / 2);
  expect(tasks.flatMap(({ wordIds }) => wordIds)).toEqual(
    expect.arrayContaining(['я', 'не', 'це'].map(idOf)),
  );
});

test('after that round the backlog is taken a day at a time, behind the words that have just fallen due', () => {
  const rare = learnerAfter(60).learned.at(-1);
  const learner = learnerAfter(60, id => card(3, id === rare ? TODAY : addDays(TODAY, -14)));
  expect(dueWords(learner, TODAY)).toMatchObject({ isAfterBreak: false, limit: BACKLOG_WORDS + 1 });
  expect(deal(learner).flatMap(({ wordIds }) => wordIds)).toContain(rare);
});

test('a word that the course no longer has, or that was rated today, is not dealt', () => {
  const learner = learnerAfter(3, () => ({ ...card(0), ratedOn: TODAY }));
  expect(deal({ ...learner, learned: [...learner.learned, 'retired'] })).toEqual([]);
});

test('any day asks for each due word once its turn comes, and for no sentence twice', () => {
  const schedule = fc.tuple(
    fc.constantFrom(0, 1, 2, 3, 8, 20, 125),
    fc.integer({ min: -3, max: 90 }),
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: pack.lessons.length }),
      fc.infiniteStream(schedule),
      fc.nat(),
      (count, schedules, seed) => {
        const learner = learnerAfter(count, () => {
          const [days, dueIn] = schedules.next().value;
          return card(days, addDays(TODAY, dueIn));
        });
        const { recent } = dueWords(learner, TODAY);
        fc.pre(recent.length <= DAILY_WORDS);
        const tasks = deal(learner, seed);
        expect(tasks.flatMap(({ wordIds }) => wordIds)).toEqual(expect.arrayContaining(recent));
        expect(new Set(tasks.map(({ sentence }) => sentence.phrase.uk)).size).toBe(tasks.length);
      },
    ),
    { seed: 15, numRuns: 25 },
  );
});

test('over a whole course, sentences keep the words on schedule with far fewer exercises than cards', () => {
  const total = counts => counts.reduce((sum, count) => sum + count, 0);
  const { days, returns } = simulateReviews(pack, 7);
  const waitedNeedlessly = days.flatMap(({ due, unasked }, day) =>
    unasked.filter(id => due <= DAILY_WORDS || days[day + 1].unasked.includes(id)),
  );
  expect(waitedNeedlessly).toEqual([]);
  expect(total(days.map(day => day.exercises.length))).toBeLessThan(
    total(simulateCards(pack, 7)) * 0.6,
  );
  expect([...returns].filter(([, { met }]) => met.size < 3)).toEqual([]);
});

test.each([
  [undefined, 'due'],
  [card(20), 'due'],
  [card(3, addDays(TODAY, 2)), 'fading'],
  [card(20, addDays(TODAY, 4)), 'fading'],
  [card(20, addDays(TODAY, 12)), 'strong'],
])('%j is %s', (schedule, strength) => {
  expect(strengthOf(schedule, TODAY)).toBe(strength);
});
