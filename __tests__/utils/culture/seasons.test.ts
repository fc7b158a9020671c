import fc from 'fast-check';

import { addDays } from '../../../src/utils/calendar/localDate';
import { isOn, nextOpening, seasonsOn, timeLeft } from '../../../src/utils/culture/seasons';
import { SEEDED } from '../../support/arbitraries';

const newYear = { activeFrom: '2027-12-27', activeTo: '2028-01-01' };
const always = { activeFrom: null, activeTo: null };

test('a window holds both of its ends and nothing beyond', () => {
  const day = fc.integer({ min: 0, max: 40 });
  const dateOf = number => addDays('2027-12-15', number);
  fc.assert(
    fc.property(day, day, day, (first, last, today) => {
      const window = { activeFrom: dateOf(first), activeTo: dateOf(last) };
      expect(isOn(window, dateOf(today))).toBe(first <= today && today <= last);
    }),
    SEEDED,
  );
});

test('the season that ends first leads, and one with no end comes last', () => {
  const winter = { activeFrom: '2027-12-01', activeTo: '2028-02-29' };
  expect(seasonsOn([always, winter, newYear], '2028-01-01')).toEqual([newYear, winter, always]);
  expect(seasonsOn([always, winter, newYear], '2028-01-02')).toEqual([winter, always]);
});

test('the next opening is the nearest one after today', () => {
  const seasons = [{ activeFrom: '2028-03-01', activeTo: '2028-03-02' }, always, newYear];
  expect(nextOpening(seasons, '2027-12-26')).toBe('2027-12-27');
  expect(nextOpening(seasons, '2027-12-27')).toBe('2028-03-01');
  expect(nextOpening(seasons, '2028-03-01')).toBeUndefined();
});

test.each([
  [newYear, '2027-12-31', 'Until 1 January'],
  [newYear, '2028-01-01', 'Last day'],
  [always, '2028-01-01', 'On now'],
])('%j on %s reads "%s"', (season, date, wording) => {
  expect(timeLeft(season, date)).toBe(wording);
});
