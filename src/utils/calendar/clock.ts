import type { LocalDate } from './localDate';

// Start-up needs these, so they do without moment.

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

/** The date that the device's calendar shows at an instant. */
export const localDateAt = (instant: Date): LocalDate =>
  new Date(instant.getTime() - instant.getTimezoneOffset() * MS_PER_MINUTE)
    .toISOString()
    .slice(0, 10);

/** Consecutive dates get consecutive numbers, whatever the clocks did between them. */
export const dayNumber = (date: LocalDate): number => Date.parse(date) / MS_PER_DAY;

export const msUntilTomorrow = (instant: Date): number =>
  new Date(instant).setHours(24, 0, 0, 0) - instant.getTime();
