import { DateTime, IANAZone } from 'luxon';

import { addDays, type LocalDate } from '../../src/utils/calendar/localDate';

export interface Schedule {
  reminderTime: string | null;
  timezone: string;
  remindedOn: LocalDate | null;
}

/** Today may be past or taken, so may tomorrow after a flight west, and a day may lack the time. */
const DAYS_AHEAD = [0, 1, 2, 3, 4];

export const isTimezone = (name: string): boolean => IANAZone.isValidZone(name);

export const dateIn = (zone: string, instant: number): LocalDate =>
  DateTime.fromMillis(instant, { zone }).toFormat('yyyy-MM-dd');

/** A time that the clocks repeat is its first occurrence; one that they skip moves with them. */
function instantOf(date: LocalDate, time: string, zone: string): number {
  const occurrences = DateTime.fromISO(`${date}T${time}`, { zone }).getPossibleOffsets();
  return Math.min(...occurrences.map(occurrence => occurrence.toMillis()));
}

export const midnightAfter = (date: LocalDate, zone: string): number =>
  instantOf(addDays(date, 1), '00:00', zone);

/** When a date's reminder is due, unless that date has none or has had it. */
export function reminderOn(date: LocalDate, schedule: Schedule): number | undefined {
  const { reminderTime, timezone, remindedOn } = schedule;
  if (reminderTime === null || (remindedOn !== null && date <= remindedOn)) return undefined;
  const instant = instantOf(date, reminderTime, timezone);
  return dateIn(timezone, instant) === date ? instant : undefined;
}

export function nextReminderAfter(now: number, schedule: Schedule): number | null {
  const today = dateIn(schedule.timezone, now);
  for (const days of DAYS_AHEAD) {
    const instant = reminderOn(addDays(today, days), schedule);
    if (instant !== undefined && instant > now) return instant;
  }
  return null;
}
