import fc from 'fast-check';

import { addDays } from '../../../src/utils/calendar/localDate';
import { addMonths, weeksOf } from '../../../src/utils/calendar/month';
import { SEEDED } from '../../support/arbitraries';

test('a month lists each of its days once, under its weekday', () => {
  fc.assert(
    fc.property(fc.nat(600), months => {
      const month = addMonths('1999-12', months);
      const cells = weeksOf(month).flat();
      const days = cells.filter(Boolean);
      expect(days).toEqual(days.map((_, day) => addDays(`${month}-01`, day)));
      expect(addDays(days.at(-1), 1)).toBe(`${addMonths(month, 1)}-01`);
      for (const day of days) expect((cells.indexOf(day) + 1) % 7).toBe(new Date(day).getUTCDay());
    }),
    SEEDED,
  );
});

test('a February that starts on a Monday has four weeks', () => {
  expect(weeksOf('2027-02')).toHaveLength(4);
});
