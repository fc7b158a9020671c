import { dayNumber } from '../calendar/clock';
import type { LocalDate } from '../calendar/localDate';
import { daysUntilDue, type Schedule } from '../cards/schedule';

export type Cards = Readonly<Record<string, Schedule | undefined>>;

/** What a learner has to remember. */
export interface Memory {
  /** The words of their finished lessons. One that has no card is due. */
  learned: readonly string[];
  cards: Cards;
  lastReviewOn: LocalDate | undefined;
}

/** The most words in a day's review, and in the first one after a break. The rest wait. */
export const DAILY_WORDS = 60;
export const WELCOME_WORDS = 20;

/** How much of a backlog a day takes on, besides the words that have just fallen due. */
export const BACKLOG_WORDS = 20;

/** A word that has waited this long has dropped out of the daily rhythm. */
const BREAK_DAYS = 4;

/** An exercise has about one and a half due words, and we guess that it takes 18 seconds. */
const WORDS_A_MINUTE = 5;

export interface DueWords {
  /** Those that fell due in the last few days, which come first. */
  recent: string[];
  overdue: string[];
  /** How many of them today's round takes. */
  limit: number;
  isAfterBreak: boolean;
}

/** A word that was rated today waits for tomorrow, even if it was forgotten. */
export function dueWords({ learned, cards, lastReviewOn }: Memory, today: LocalDate): DueWords {
  const recent: string[] = [];
  const overdue: string[] = [];
  for (const id of learned) {
    const card = cards[id];
    if (card && (card.dueDate > today || card.ratedOn === today)) continue;
    (card && daysUntilDue(card, today) > -BREAK_DAYS ? recent : overdue).push(id);
  }
  const wasAway = !lastReviewOn || dayNumber(today) - dayNumber(lastReviewOn) > BREAK_DAYS;
  const isAfterBreak = wasAway && overdue.length > 0;
  const limit = Math.min(
    recent.length + overdue.length,
    isAfterBreak ? WELCOME_WORDS : Math.min(DAILY_WORDS, recent.length + BACKLOG_WORDS),
  );
  return { recent, overdue, limit, isAfterBreak };
}

export const minutesFor = ({ limit }: DueWords): number => Math.ceil(limit / WORDS_A_MINUTE);
