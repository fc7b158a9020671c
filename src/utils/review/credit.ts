import type { LocalDate } from '../calendar/localDate';
import { reschedule, type Rating, type Schedule } from '../cards/schedule';
import type { Answer } from '../lesson/run';
import { withPresumedCards, type Cards, type Memory } from './due';
import type { Evidence } from './evidence';
import { stageOf } from './stage';

export type Outcome = Evidence & Pick<Answer, 'scored' | 'hinted'>;

/** Each word's ratings from one run, in the order that they were earned. */
function rateWords(outcomes: readonly Outcome[], cards: Cards): Map<string, Rating[]> {
  const ratings = new Map<string, Rating[]>();
  const rate = (id: string, rating: Rating) =>
    ratings.set(id, [...(ratings.get(id) ?? []), rating]);
  const intervalOf = (id: string) => cards[id]?.intervalDays ?? 0;

  for (const { produced, understood, failed, suspected, scored, hinted } of outcomes) {
    // By the second try the learner has seen the answer, which is a hint too.
    const success = scored && !hinted ? 'good' : 'hard';
    produced?.forEach(id => rate(id, success));
    understood?.forEach(id => rate(id, stageOf(cards[id]) === 'understand' ? success : 'hard'));
    const weakest = [...(suspected ?? [])]
      .sort((a, b) => intervalOf(a) - intervalOf(b))
      .slice(0, 1);
    [...(failed ?? []), ...weakest].forEach(id => rate(id, 'again'));
  }
  return ratings;
}

/** A run lapses a word once at most, and otherwise counts its best showing. */
function applyRatings(card: Schedule | undefined, ratings: Rating[], today: LocalDate): Schedule {
  if (!ratings.includes('again')) {
    return reschedule(card, ratings.includes('good') ? 'good' : 'hard', today);
  }
  const lapsed = reschedule(card, 'again', today);
  return ratings.at(-1) === 'again' ? lapsed : reschedule(lapsed, 'hard', today);
}

interface Words extends Pick<Memory, 'testedOut'> {
  /** The words of finished lessons. Others are left alone, unless they have a card. */
  learned: readonly string[];
  /** The words of the lesson that this run has finished for the first time. */
  taught?: readonly string[];
}

/** The schedules that a finished run changes, by word. */
export function creditWords(
  outcomes: readonly Outcome[],
  { learned, testedOut, taught = [] }: Words,
  cards: Cards,
  today: LocalDate,
): Map<string, Schedule> {
  const isLearned = new Set(learned);
  const changed = new Map<string, Schedule>();
  const before = withPresumedCards({ cards, testedOut }, today);
  for (const [id, ratings] of rateWords(outcomes, before)) {
    if (cards[id] || isLearned.has(id)) changed.set(id, applyRatings(before[id], ratings, today));
  }
  for (const id of taught) if (!cards[id]) changed.set(id, reschedule(undefined, 'good', today));
  return changed;
}
