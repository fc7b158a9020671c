import { dayNumber } from '../calendar/clock';
import type { LocalDate } from '../calendar/localDate';

export interface Streak {
  current: number;
  best: number;
  lastActiveDate: LocalDate | null;
}

/** Flying west can put today this far behind a day that has already counted. */
const MAX_DAYS_AHEAD = 2;

/** Derives the streak from the days on which XP was earned. It is 0 once a day has been missed. */
export function streakOn(today: LocalDate, activeDates: readonly LocalDate[]): Streak {
  const now = dayNumber(today);
  const streak: Streak = { current: 0, best: 0, lastActiveDate: null };
  let run = 0;
  let previous = Number.NaN;
  for (const date of [...activeDates].sort()) {
    const day = dayNumber(date);
    run = day === previous + 1 ? run + 1 : 1;
    previous = day;
    streak.best = Math.max(streak.best, run);
    // A day far ahead came from a wrong clock, and must not hide the streak that is running.
    if (day > now + MAX_DAYS_AHEAD) continue;
    streak.lastActiveDate = date;
    if (day >= now - 1) streak.current = Math.max(streak.current, run);
  }
  return streak;
}
