import { dayNumber } from '../calendar/clock';
import type { LocalDate } from '../calendar/localDate';
import { shuffled, type Random } from '../chance/random';
import type { Rating, Schedule } from './schedule';

export const ROUND_SIZE = 12;

/** A forgotten card comes back after this many others. */
const CARDS_BETWEEN = 4;

/** One round's cards: the longest overdue first, then new ones, then those due soonest. */
export function dealRound<Card extends { id: string }>(
  cards: readonly Card[],
  schedules: Readonly<Record<string, Schedule>>,
  today: LocalDate,
  random: Random,
): Card[] {
  const turnOf = ({ id }: Card) => {
    const schedule = schedules[id];
    return schedule ? dayNumber(schedule.dueDate) : dayNumber(today) + 0.5;
  };
  return shuffled(cards, random)
    .map((card, place) => ({ card, place, turn: turnOf(card) }))
    .sort((a, b) => a.turn - b.turn || a.place - b.place)
    .slice(0, ROUND_SIZE)
    .map(({ card }) => card);
}

export interface Round<Card> {
  size: number;
  /** Starts with the card on show. The round is over when it is empty. */
  queue: readonly Card[];
  /** The cards that were rated Again at least once. */
  forgotten: readonly Card[];
  ratings: number;
}

export const startRound = <Card>(cards: readonly Card[]): Round<Card> => ({
  size: cards.length,
  queue: cards,
  forgotten: [],
  ratings: 0,
});

export function advanceRound<Card>(round: Round<Card>, rating: Rating): Round<Card> {
  const [card, ...queue] = round.queue;
  if (card === undefined) return round;
  const next = { ...round, queue, ratings: round.ratings + 1 };
  if (rating !== 'again') return next;
  return {
    ...next,
    queue: [...queue.slice(0, CARDS_BETWEEN), card, ...queue.slice(CARDS_BETWEEN)],
    forgotten: [...new Set([...round.forgotten, card])],
  };
}
