import fc from 'fast-check';

import { dateIn, midnightAfter, nextReminderAfter } from '../../../server/reminders/schedule';

const next = (now, reminderTime, timezone, remindedOn = null) =>
  new Date(
    nextReminderAfter(Date.parse(now), { reminderTime, timezone, remindedOn }),
  ).toISOString();

test.each([
  ['later today', '2027-01-04T10:00Z', '19:00', 'Europe/Kyiv', '2027-01-04T17:00'],
  ['tomorrow once past', '2027-01-04T17:00Z', '19:00', 'Europe/Kyiv', '2027-01-05T17:00'],
  ['in a quarter-hour zone', '2027-01-04T00:00Z', '08:00', 'Asia/Kathmandu', '2027-01-04T02:15'],
  ['across the date line', '2027-01-04T11:00Z', '08:00', 'Pacific/Kiritimati', '2027-01-04T18:00'],
  ['at a skipped midnight', '2027-09-04T12:00Z', '00:00', 'America/Santiago', '2027-09-05T04:00'],
  [
    'not on a day that ends early',
    '2027-03-27T12:00Z',
    '23:30',
    'America/Nuuk',
    '2027-03-29T00:30',
  ],
])('the next reminder is %s', (_name, now, time, zone, expected) => {
  expect(next(now, time, zone)).toMatch(expected);
});

test('a date that has had its reminder gets no other, even after a flight west', () => {
  expect(next('2027-01-04T10:30Z', '23:45', 'Pacific/Pago_Pago', '2027-01-05')).toMatch(
    '2027-01-07T10:45',
  );
});

test('in any zone, reminders fall on successive dates and before their midnight', () => {
  const twoDigits = max => fc.nat(max).map(number => String(number).padStart(2, '0'));
  const property = fc.property(
    fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    fc.constantFrom('2027-03-12', '2027-03-26', '2027-04-02', '2027-10-29', '2027-11-05'),
    fc.tuple(twoDigits(22), twoDigits(59)).map(parts => parts.join(':')),
    (timezone, start, reminderTime) => {
      const schedule = { reminderTime, timezone, remindedOn: null };
      let due = nextReminderAfter(Date.parse(start), schedule);
      for (let day = 0; day < 4; day++) {
        const midnight = midnightAfter(dateIn(timezone, due), timezone);
        const following = nextReminderAfter(due, schedule);
        expect(dateIn(timezone, midnight - 1)).toBe(dateIn(timezone, due));
        expect(dateIn(timezone, midnight)).toBe(dateIn(timezone, following));
        expect(following).toBeGreaterThanOrEqual(midnight);
        due = following;
      }
    },
  );
  fc.assert(property, { seed: 19, numRuns: 100 });
});
