import { dayNumber } from '../calendar/clock';
import type { LocalDate } from '../calendar/localDate';
import { daysUntilDue, newSchedule, type Schedule } from '../cards/schedule';

export type Cards = Readonly<Record<string, Schedule | undefined>>;

/** What a learner has to remember. */
export interface Memory {
  /** The words of their finished lessons. One that has no card is due. */
  learned: readonly string[];
  cards: Cards;
  lastReviewOn: LocalDate | undefined;
  /** Those of `learned` whose lesson was only tested out, each with the day of that test. */
  testedOut?: ReadonlyMap<string, LocalDate>;
}

/** The most words in a day's review, and in the first one after a break. The rest wait. */
export const DAILY_WORDS = 60;
export const WELCOME_WORDS = 20;

/** How much of a backlog a day takes on, besides the words that have just fallen due. */
export const BACKLOG_WORDS = 20;

/** Tested-out words get this many places a day, and only in a round that is still this short. */
export const TESTED_OUT_WORDS = 10;
export const CALM_ROUND_WORDS = 36;

/** A tested-out word starts as if it had held for this long, so it is built and then rests 15 days. */
const PRESUMED_DAYS = 6;

/** A word that has waited this long has dropped out of the daily rhythm. */
const BREAK_DAYS = 4;

/** An exercise has about one and a half due words, and we guess that it takes 18 seconds. */
const WORDS_A_MINUTE = 5;

export interface DueWords {
  /** Those that fell due in the last few days, which come first. */
  recent: string[];
  overdue: string[];
  /** Tested-out words, which take the room that is left. One that was missed is among the others. */
  presumed: string[];
  /** How many words today's round takes, and how many of those are from `presumed`. */
  limit: number;
  presumedLimit: number;
  isAfterBreak: boolean;
}

/** A word that was rated today waits for tomorrow, even if it was forgotten. So does one tested out today. */
export function dueWords(memory: Memory, today: LocalDate): DueWords {
  const { learned, cards, lastReviewOn, testedOut } = memory;
  const recent: string[] = [];
  const overdue: string[] = [];
  const presumed: string[] = [];
  for (const id of learned) {
    const card = cards[id];
    if (card && (card.dueDate > today || card.ratedOn === today)) continue;
    const testedOn = testedOut?.get(id);
    if (testedOn && (!card || card.intervalDays >= PRESUMED_DAYS)) {
      if (testedOn !== today) presumed.push(id);
    } else (card && daysUntilDue(card, today) > -BREAK_DAYS ? recent : overdue).push(id);
  }
  const wasAway = !lastReviewOn || dayNumber(today) - dayNumber(lastReviewOn) > BREAK_DAYS;
  const isAfterBreak = wasAway && overdue.length > 0;
  const ownLimit = Math.min(
    recent.length + overdue.length,
    isAfterBreak ? WELCOME_WORDS : Math.min(DAILY_WORDS, recent.length + BACKLOG_WORDS),
  );
  const room = (isAfterBreak ? WELCOME_WORDS : CALM_ROUND_WORDS) - ownLimit;
  const presumedLimit = Math.max(0, Math.min(presumed.length, TESTED_OUT_WORDS, room));
  return {
    recent,
    overdue,
    presumed,
    limit: ownLimit + presumedLimit,
    presumedLimit,
    isAfterBreak,
  };
}

/** The cards, and the one that each tested-out word starts from until it is first rated. */
export function withPresumedCards(
  { cards, testedOut }: Pick<Memory, 'cards' | 'testedOut'>,
  today: LocalDate,
): Cards {
  if (!testedOut?.size) return cards;
  const all = { ...cards };
  const presumed = { ...newSchedule(today), intervalDays: PRESUMED_DAYS };
  for (const id of testedOut.keys()) all[id] ??= presumed;
  return all;
}

export const minutesFor = ({ limit }: DueWords): number => Math.ceil(limit / WORDS_A_MINUTE);
