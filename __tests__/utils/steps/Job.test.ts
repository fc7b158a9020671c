import fc from 'fast-check';

import { buildCrossword, searchCrossword } from '../../../src/utils/crossword/build';
import { Job } from '../../../src/utils/steps/Job';
import { SEEDED } from '../../support/arbitraries';

/** The last word shares no letter with the others, so the search runs to the end of its patience. */
const WORDS = 'кава молоко морква капуста вода масло яблуко їжі'.split(' ');

test('a job gives the same result however many steps were taken ahead', () => {
  fc.assert(
    fc.property(fc.integer(), fc.nat(200), (seed, steps) => {
      const job = new Job(searchCrossword(WORDS, seed));
      for (let step = 0; step < steps; step++) job.advance();
      expect(job.finish()).toEqual(buildCrossword(WORDS, seed));
    }),
    { ...SEEDED, numRuns: 15 },
  );
});

test('a job in slices lets other work run meanwhile, however many wait for it', async () => {
  let turns = 0;
  function* untilOthersRan() {
    while (turns < 3) yield;
    return 'done';
  }
  const timer = setInterval(() => turns++, 0);
  const job = new Job(untilOthersRan());
  const results = [job.finishInSlices(), job.finishInSlices()];
  expect(job.result).toBeUndefined();
  expect(await Promise.all(results)).toEqual(['done', 'done']);
  clearInterval(timer);
  expect(job.result).toBe('done');
});

test('a long search comes in many steps, and keeps its result after the last', () => {
  const job = new Job(searchCrossword(WORDS, 1));
  let steps = 0;
  while (job.advance()) steps++;
  expect(steps).toBeGreaterThan(10);
  expect(job.advance()).toBe(false);
  expect(job.finish()).toHaveLength(WORDS.length - 1);
});
