import moment from 'moment';

import { addDays, type LocalDate } from './localDate';

/** A calendar month, `yyyy-MM`. These sort as text. */
export type Month = string;

const FORMAT = 'YYYY-MM';

export const monthOf = (date: LocalDate): Month => date.slice(0, FORMAT.length);

export const addMonths = (month: Month, months: number): Month =>
  moment.utc(month, FORMAT).add(months, 'months').format(FORMAT);

/** A month's days in weeks from Monday to Sunday, with null for the days of its neighbours. */
export function weeksOf(month: Month): (LocalDate | null)[][] {
  const first = moment.utc(month, FORMAT);
  const lead = first.isoWeekday() - 1;
  const length = first.daysInMonth();
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const day = week * 7 + weekday - lead;
      return day >= 0 && day < length ? addDays(`${month}-01`, day) : null;
    }),
  );
}
