import fc from 'fast-check';

import { seededRandom } from '../../../src/utils/chance/random';
import { choosePool, drawFrom } from '../../../src/utils/handsFree/choose';
import { FEWEST_PHRASES, LENGTHS, planTurns } from '../../../src/utils/handsFree/plan';
import { clipsOfTurn, secondsOfTurn } from '../../../src/utils/handsFree/turn';
import { course } from '../../support/course';

const { cuedPhrases, silences, lessons, words } = course();
const RUNS = { seed: 16, numRuns: 150 };

const knownAfter = (count: number) => {
  const done = new Set(lessons.slice(0, count).map(({ id }) => id));
  return cuedPhrases.filter(({ lessonId }) => done.has(lessonId));
};

/** A learner anywhere in the course, with any words due, and a length that is open to them. */
const anyRound = (fewestLessons = 1) =>
  fc
    .record({
      done: fc.integer({ min: fewestLessons, max: lessons.length }),
      due: fc.subarray(
        words.map(({ id }) => id),
        { maxLength: 60 },
      ),
      minutes: fc.constantFrom(...LENGTHS),
      seed: fc.nat(),
    })
    .filter(({ done, minutes }) => knownAfter(done).length >= FEWEST_PHRASES[minutes])
    .map(({ done, due, minutes, seed }) => {
      const [known, random] = [knownAfter(done), seededRandom(seed)];
      const drawn = drawFrom(choosePool(known, due, random), random);
      return { known, due, minutes, turns: planTurns(drawn, silences, minutes) };
    });

const placesOf = (phrase, turns) => turns.flatMap((each, place) => (each === phrase ? place : []));

test('a round lasts as long as it says, to within one turn', () => {
  fc.assert(
    fc.property(anyRound(), ({ minutes, turns }) => {
      const seconds = turns.reduce((sum, phrase) => sum + secondsOfTurn(phrase, silences), 0);
      expect(seconds).toBeGreaterThanOrEqual(minutes * 60 - 0.01);
      expect(seconds).toBeLessThan(minutes * 60 + 35);
    }),
    RUNS,
  );
});

test('it asks only what is known, each phrase more than once, and never twice running', () => {
  fc.assert(
    fc.property(anyRound(), ({ known, turns }) => {
      expect(turns.filter(phrase => !known.includes(phrase))).toEqual([]);
      expect(turns.filter(phrase => placesOf(phrase, turns).length < 2)).toEqual([]);
      expect(turns.filter((phrase, place) => phrase === turns[place + 1])).toEqual([]);
    }),
    RUNS,
  );
});

test('until its closing minutes, a phrase comes back at growing gaps', () => {
  fc.assert(
    fc.property(anyRound(12), ({ turns }) => {
      const main = turns.slice(0, -16);
      for (const phrase of new Set(main)) {
        const places = placesOf(phrase, main);
        const gaps = places.slice(1).map((place, index) => place - places[index]);
        expect(gaps).toEqual([...new Set(gaps)].sort((a, b) => a - b));
      }
    }),
    RUNS,
  );
});

test('it has phrases of the latest lessons, and of words that are due from long before', () => {
  fc.assert(
    fc.property(anyRound(12), ({ known, due, turns }) => {
      const latest = [...new Set(known.map(({ lessonId }) => lessonId))].slice(-3);
      const isDue = ({ lessonId, wordIds }) =>
        !latest.includes(lessonId) && wordIds.some(id => due.includes(id));
      expect(latest).toContain(turns[0].lessonId);
      expect(isDue(turns[1])).toBe(known.some(isDue));
    }),
    RUNS,
  );
});

test('after two lessons, ten minutes go evenly over all their phrases', () => {
  const known = knownAfter(2);
  const turns = planTurns(known, silences, 10);
  const counts = known.map(phrase => placesOf(phrase, turns).length);
  expect(Math.min(...counts)).toBeGreaterThanOrEqual(3);
  expect(Math.max(...counts)).toBeLessThanOrEqual(7);
});

test('every phrase leaves time to think and say it, and then to repeat it', () => {
  const isHurried = phrase => {
    const [, recall, answer, repeat] = clipsOfTurn(phrase, silences);
    return recall.sec < answer.sec + 2 || repeat.sec < answer.sec + 1;
  };
  expect(cuedPhrases.filter(isHurried)).toEqual([]);
});
