import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { addDays } from '../../../src/utils/calendar/localDate';
import { streakOn } from '../../../src/utils/progress/streak';
import { SEEDED } from '../../support/arbitraries';

const TODAY = '2027-03-01';
const daysAgo = (...offsets) => offsets.map(offset => addDays(TODAY, -offset));
const runUpTo = (last, length) => Array.from({ length }, (_, index) => addDays(last, -index));

/** A process keeps its time zone, so each zone gets its own. */
function localDatesIn(zone, ...instants) {
  const script = `const { localDateAt } = require('./src/utils/calendar/clock');
    console.log(${JSON.stringify(instants)}.map(at => localDateAt(new Date(at))).join())`;
  const env = { ...process.env, TZ: zone };
  return execFileSync(process.execPath, ['-r', 'tsx/cjs', '-e', script], { env })
    .toString()
    .trim()
    .split(',');
}

test.each([
  ['no XP yet', [], 0, 0],
  ['XP today', [0], 1, 1],
  ['XP up to yesterday', [1, 2, 3], 3, 3],
  ['XP today after three days', [0, 1, 2, 3], 4, 4],
  ['a missed day', [2, 3, 4], 0, 3],
  ['a fresh start after a missed day', [0, 3, 4], 1, 2],
  ['a day recorded under a clock set a year ahead', [-365, 0, 1], 2, 2],
])('%s', (_name, offsets, current, best) => {
  expect(streakOn(TODAY, daysAgo(...offsets))).toMatchObject({ current, best });
});

test("it agrees with the specification's day-by-day rule", () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 20 })), offsets => {
      const dates = daysAgo(0, ...offsets).sort();
      const expected = dates.reduce(
        ({ current, best, lastActiveDate }, date) => {
          const next = lastActiveDate === addDays(date, -1) ? current + 1 : 1;
          return { current: next, best: Math.max(best, next), lastActiveDate: date };
        },
        { current: 0, best: 0, lastActiveDate: null },
      );
      expect(streakOn(TODAY, dates.reverse())).toEqual(expected);
    }),
    SEEDED,
  );
});

test('the 25-hour day at the end of summer time counts once', () => {
  const dates = localDatesIn('Europe/Kyiv', '2026-10-24T21:10Z', '2026-10-25T21:50Z');
  expect(dates).toEqual(['2026-10-25', '2026-10-25']);
  expect(streakOn(dates[1], runUpTo(dates[0], 3)).current).toBe(3);
});

test('the 23-hour day at its start can be missed in under 24 hours', () => {
  const dates = localDatesIn('Europe/Kyiv', '2026-03-28T21:30Z', '2026-03-29T21:15Z');
  expect(dates).toEqual(['2026-03-28', '2026-03-30']);
  expect(streakOn(dates[1], dates).current).toBe(1);
});

test('flying west into yesterday keeps the streak', () => {
  const [inKyiv] = localDatesIn('Europe/Kyiv', '2026-06-10T21:30Z');
  const [inToronto] = localDatesIn('America/Toronto', '2026-06-11T01:00Z');
  expect([inKyiv, inToronto]).toEqual(['2026-06-11', '2026-06-10']);
  expect(streakOn(inToronto, runUpTo(inKyiv, 10)).current).toBe(10);
});
