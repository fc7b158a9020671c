import moment from 'moment';

/** A calendar date, `yyyy-MM-dd`. These sort as text. */
export type LocalDate = string;

const FORMAT = 'YYYY-MM-DD';

export const addDays = (date: LocalDate, days: number): LocalDate =>
  moment.utc(date, FORMAT).add(days, 'days').format(FORMAT);

export const formatDate = (date: LocalDate, pattern: string): string =>
  moment.utc(date, FORMAT).format(pattern);
