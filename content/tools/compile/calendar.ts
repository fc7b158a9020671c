import { orthodoxEaster } from 'date-easter';

const DAY = 86_400_000;
const MAX_WINDOW_DAYS = 270;

/** Gives a day's UTC midnight in any year. */
export type YearlyDay = (year: number) => number;

/** `12-24`, `easter`, `easter-7` or `easter+49`. Undefined for a day that some years lack. */
export function parseYearlyDay(text: string): YearlyDay | undefined {
  const movable = /^easter([+-]\d{1,3})?$/.exec(text);
  if (movable) {
    return year => {
      const { month, day } = orthodoxEaster(year);
      return Date.UTC(year, month - 1, day + Number(movable[1] ?? 0));
    };
  }
  const fixed: YearlyDay = year => Date.parse(`${year}-${text}T00:00Z`);
  const inCommonYear = /^\d\d-\d\d$/.test(text) ? fixed(2001) : NaN;
  return !Number.isNaN(inCommonYear) && isoDate(inCommonYear).endsWith(text) ? fixed : undefined;
}

const isoDate = (time: number): string => new Date(time).toISOString().slice(0, 10);

/** The window that opens in `year`. Undefined if its ends are the wrong way round. */
export function windowIn(year: number, from: YearlyDay, to: YearlyDay) {
  const start = from(year);
  const end = to(year) >= start ? to(year) : to(year + 1);
  if (end - start > MAX_WINDOW_DAYS * DAY) return undefined;
  return { activeFrom: isoDate(start), activeTo: isoDate(end) };
}
