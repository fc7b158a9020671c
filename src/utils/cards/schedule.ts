import { dayNumber } from '../calendar/clock';
import { addDays, type LocalDate } from '../calendar/localDate';
import type { RecordOf } from '../progress/records';
import { countOf } from '../text/count';

export const RATINGS = ['again', 'hard', 'good'] as const;
export type Rating = (typeof RATINGS)[number];

export type Schedule = Pick<RecordOf<'card'>, 'ease' | 'intervalDays' | 'dueDate' | 'ratedOn'>;

/** Factors are whole hundredths: in floats 2.5 − 0.2 − 0.2 is not 2.1, and rounding up shows it. */
const FIRST_EASE = 250;
const LEAST_EASE = 130;
const LAPSE_PENALTY = 20;
const HARD_FACTOR = 120;

/** Intervals grow without end, and a due date has four digits for its year. */
export const MAX_INTERVAL_DAYS = 36_500;

const stretch = (days: number, hundredths: number): number =>
  Math.min(MAX_INTERVAL_DAYS, Math.max(1, Math.ceil((days * hundredths) / 100)));

export const daysUntilDue = (card: Schedule, today: LocalDate): number =>
  dayNumber(card.dueDate) - dayNumber(today);

/** A card with no date of rating was rated one interval before it is due. */
export const daysSinceRating = (card: Schedule, today: LocalDate): number =>
  card.ratedOn
    ? dayNumber(today) - dayNumber(card.ratedOn)
    : card.intervalDays - daysUntilDue(card, today);

/** Where a word that was never rated starts from. */
export const newSchedule = (today: LocalDate): Schedule => ({
  ease: FIRST_EASE / 100,
  intervalDays: 0,
  dueDate: today,
});

/** The schedule's fields alone, out of a record that has others too. */
export const scheduleOf = ({ ease, intervalDays, dueDate, ratedOn }: Schedule): Schedule => ({
  ease,
  intervalDays,
  dueDate,
  ...(ratedOn && { ratedOn }),
});

/**
 * A card's schedule after a rating. Good and Hard stretch the interval of a card that is due.
 * Before then they stretch only the days since its last rating, and never bring it nearer.
 */
export function reschedule(
  before: Schedule | undefined,
  rating: Rating,
  today: LocalDate,
): Schedule {
  const card = before ?? newSchedule(today);
  const ease = Math.round(card.ease * 100);
  if (rating === 'again') {
    const lowered = Math.max(LEAST_EASE, ease - LAPSE_PENALTY);
    return { ease: lowered / 100, intervalDays: 0, dueDate: today, ratedOn: today };
  }

  const daysLeft = daysUntilDue(card, today);
  const isEarly = daysLeft > 0;
  const daysKnown = isEarly ? daysSinceRating(card, today) : card.intervalDays;
  if (isEarly && daysKnown <= 0) return scheduleOf(card);

  const stretched = stretch(daysKnown, rating === 'hard' ? HARD_FACTOR : ease);
  return {
    ease: ease / 100,
    intervalDays: isEarly ? Math.max(stretched, card.intervalDays) : stretched,
    dueDate: addDays(today, Math.max(stretched, daysLeft)),
    ratedOn: today,
  };
}

export const isDue = (card: Schedule | undefined, today: LocalDate): boolean =>
  card !== undefined && card.dueDate <= today;

/** In full words, because screen readers misread abbreviations. */
export const describeInterval = (days: number): string =>
  days === 0 ? 'today' : countOf(days, 'day');
