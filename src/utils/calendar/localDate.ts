import moment from 'moment';

/** A calendar date, `yyyy-MM-dd`. These sort as text. */
export type LocalDate = string;

const FORMAT = 'YYYY-MM-DD';
const MS_PER_DAY = 86_400_000;

/** The date that the device's calendar shows at an instant. */
export const localDateAt = (instant: Date): LocalDate => moment(instant).format(FORMAT);

export const addDays = (date: LocalDate, days: number): LocalDate =>
  moment.utc(date, FORMAT).add(days, 'days').format(FORMAT);

/** Consecutive dates get consecutive numbers, whatever the clocks did between them. */
export const dayNumber = (date: LocalDate): number => Date.parse(date) / MS_PER_DAY;

export const formatDate = (date: LocalDate, pattern: string): string =>
  moment.utc(date, FORMAT).format(pattern);

export const msUntilTomorrow = (instant: Date): number =>
  moment(instant).endOf('day').diff(instant) + 1;
