import fc from 'fast-check';

import { addDays } from '../../../src/utils/calendar/localDate';
import {
  daysUntilDue,
  describeInterval,
  MAX_INTERVAL_DAYS,
  RATINGS,
  reschedule,
} from '../../../src/utils/cards/schedule';
import { recordSchema } from '../../../src/utils/progress/records';
import { SEEDED } from '../../support/arbitraries';

const TODAY = '2027-03-25';
const card = (intervalDays, ease = 2.5) => ({ intervalDays, ease, dueDate: TODAY });

/** Rates a new card each time that it falls due. */
function history(ratings) {
  let latest;
  return ratings.map(rating => (latest = reschedule(latest, rating, latest?.dueDate ?? TODAY)));
}

test('Good on 4 days at ease 2.5 is due in 10, across a change of the clocks', () => {
  expect(reschedule(card(4), 'good', TODAY)).toEqual({
    ease: 2.5,
    intervalDays: 10,
    dueDate: '2027-04-04',
    ratedOn: TODAY,
  });
});

test.each([
  ['good', [1, 3, 8, 20, 50, 125]],
  ['hard', [1, 2, 3, 4, 5, 6, 8, 10, 12]],
])('a new card rated %s each time grows as %j', (rating, intervals) => {
  expect(history(intervals.map(() => rating)).map(each => each.intervalDays)).toEqual(intervals);
});

test('Again is due today, and lowers the ease in exact steps to 1.3', () => {
  expect(reschedule(card(40), 'again', TODAY)).toEqual({ ...card(0, 2.3), ratedOn: TODAY });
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

describe('a card that is not due', () => {
  /** As release 1.0.0 stored it, with no date of rating. */
  const ratedAgo = (days, intervalDays) => ({
    ease: 2.5,
    intervalDays,
    dueDate: addDays(TODAY, intervalDays - days),
  });

  test('is due tomorrow after five Goods on its first day', () => {
    const last = Array(5)
      .fill('good')
      .reduce((now, rating) => reschedule(now, rating, TODAY), undefined);
    expect(last).toMatchObject({ intervalDays: 1, dueDate: '2027-03-26' });
  });

  test.each([
    ['good', 0, 20, 20],
    ['good', 2, 18, 20],
    ['good', 10, 25, 25],
    ['hard', 10, 12, 20],
    ['hard', 19, 23, 23],
    ['again', 0, 0, 0],
  ])('rated %s %i days into 20 is due in %i', (rating, passed, dueIn, intervalDays) => {
    expect(reschedule(ratedAgo(passed, 20), rating, TODAY)).toMatchObject({
      intervalDays,
      dueDate: addDays(TODAY, dueIn),
    });
  });

  test('counts no day twice', () => {
    const first = reschedule(ratedAgo(10, 40), 'good', TODAY);
    expect(reschedule(first, 'good', addDays(TODAY, 1)).dueDate).toBe(first.dueDate);
  });

  test('never comes nearer, and a second rating on one day changes nothing', () => {
    const recalled = fc.constantFrom('hard', 'good');
    fc.assert(
      fc.property(
        fc.integer({ min: -30, max: 400 }),
        fc.nat(400),
        recalled,
        recalled,
        (passed, interval, first, second) => {
          const before = ratedAgo(passed, interval);
          const after = reschedule(before, first, TODAY);
          expect(daysUntilDue(after, before.dueDate)).toBeGreaterThanOrEqual(0);
          expect(after.intervalDays).toBeGreaterThanOrEqual(interval);
          expect(reschedule(after, second, TODAY)).toEqual(after);
        },
      ),
      SEEDED,
    );
  });
});

test('intervals are spelt out', () => {
  expect([0, 1, 10].map(describeInterval)).toEqual(['today', '1 day', '10 days']);
});
