import { addDays, type LocalDate } from '../calendar/localDate';
import type { RecordOf } from '../progress/records';
import { countOf } from '../text/count';

export const RATINGS = ['again', 'hard', 'good'] as const;
export type Rating = (typeof RATINGS)[number];

export type Schedule = Pick<RecordOf<'card'>, 'ease' | 'intervalDays' | 'dueDate'>;

/** Factors are whole hundredths: in floats 2.5 − 0.2 − 0.2 is not 2.1, and rounding up shows it. */
const FIRST_EASE = 250;
const LEAST_EASE = 130;
const LAPSE_PENALTY = 20;
const HARD_FACTOR = 120;

/** Intervals grow without end, and a due date has four digits for its year. */
export const MAX_INTERVAL_DAYS = 36_500;

const stretch = (days: number, hundredths: number): number =>
  Math.min(MAX_INTERVAL_DAYS, Math.max(1, Math.ceil((days * hundredths) / 100)));

/** A card's schedule after a rating. A word that was never rated has none before. */
export function reschedule(card: Schedule | undefined, rating: Rating, today: LocalDate): Schedule {
  const ease = card ? Math.round(card.ease * 100) : FIRST_EASE;
  if (rating === 'again') {
    const lowered = Math.max(LEAST_EASE, ease - LAPSE_PENALTY);
    return { ease: lowered / 100, intervalDays: 0, dueDate: today };
  }
  const intervalDays = stretch(card?.intervalDays ?? 0, rating === 'hard' ? HARD_FACTOR : ease);
  return { ease: ease / 100, intervalDays, dueDate: addDays(today, intervalDays) };
}

export const isDue = (card: Schedule | undefined, today: LocalDate): boolean =>
  card !== undefined && card.dueDate <= today;

/** In full words, because screen readers misread abbreviations. */
export const describeInterval = (days: number): string =>
  days === 0 ? 'today' : countOf(days, 'day');
