import fc from 'fast-check';

import {
  describeInterval,
  MAX_INTERVAL_DAYS,
  RATINGS,
  reschedule,
} from '../../../src/utils/cards/schedule';
import { recordSchema } from '../../../src/utils/progress/records';
import { SEEDED } from '../../support/arbitraries';

const TODAY = '2027-03-25';
const card = (intervalDays, ease = 2.5) => ({ intervalDays, ease, dueDate: TODAY });

function history(ratings) {
  let latest;
  return ratings.map(rating => (latest = reschedule(latest, rating, TODAY)));
}

test('Good on 4 days at ease 2.5 is due in 10, across a change of the clocks', () => {
  expect(reschedule(card(4), 'good', TODAY)).toEqual({
    ease: 2.5,
    intervalDays: 10,
    dueDate: '2027-04-04',
  });
});

test.each([
  ['good', [1, 3, 8, 20, 50, 125]],
  ['hard', [1, 2, 3, 4, 5, 6, 8, 10, 12]],
])('a new card rated %s each time grows as %j', (rating, intervals) => {
  expect(history(intervals.map(() => rating)).map(each => each.intervalDays)).toEqual(intervals);
});

test('Again is due today, and lowers the ease in exact steps to 1.3', () => {
  expect(reschedule(card(40), 'again', TODAY)).toEqual(card(0, 2.3));
  const eases = history(Array(7).fill('again')).map(each => each.ease);
  expect(eases).toEqual([2.3, 2.1, 1.9, 1.7, 1.5, 1.3, 1.3]);
});

test('a product that is whole is not rounded up, whatever noise the ease came with', () => {
  expect(reschedule(card(10, 1.7000000000000002), 'good', TODAY).intervalDays).toBe(17);
  expect(reschedule(card(50, 2.2), 'good', TODAY).intervalDays).toBe(110);
});

test('any ratings of any card leave one that can be stored', () => {
  const anyCard = fc.record({
    intervalDays: fc.maxSafeNat(),
    ease: fc.double({ min: 1.3, max: 10, noNaN: true }),
    dueDate: fc.constant(TODAY),
  });
  fc.assert(
    fc.property(
      anyCard,
      fc.array(fc.constantFrom(...RATINGS), { minLength: 1 }),
      (start, ratings) => {
        const last = ratings.reduce((now, rating) => reschedule(now, rating, TODAY), start);
        const stamp = { time: 1, device: 'this-device' };
        expect(
          recordSchema.safeParse({ kind: 'card', wordId: 'kit', ...last, stamp }).error,
        ).toBeUndefined();
        expect(last.intervalDays).toBeLessThanOrEqual(MAX_INTERVAL_DAYS);
      },
    ),
    SEEDED,
  );
});

test('intervals are spelt out', () => {
  expect([0, 1, 10].map(describeInterval)).toEqual(['today', '1 day', '10 days']);
});
