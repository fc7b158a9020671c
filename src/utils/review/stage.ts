import type { LocalDate } from '../calendar/localDate';
import { daysUntilDue, type Schedule } from '../cards/schedule';

/** How a word is asked for, from the easiest way to the hardest. */
export const STAGES = ['understand', 'build', 'write'] as const;
export type Stage = (typeof STAGES)[number];

/** With no slip, a word's intervals are 1, 3, 8 and 20 days. */
const BUILT_FROM_DAYS = 2;
const WRITTEN_FROM_DAYS = 7;

export function stageOf(card: Schedule | undefined): Stage {
  const days = card?.intervalDays ?? 0;
  return days >= WRITTEN_FROM_DAYS ? 'write' : days >= BUILT_FROM_DAYS ? 'build' : 'understand';
}

/** For its first weeks at the last stage, a word may still be built where that suits its neighbours. */
const ONLY_WRITTEN_FROM_DAYS = 15;

/** The stages at which a word is best asked for, and then those that will do if it has no sentence. */
export function stagesFor(card: Schedule | undefined): [best: Stage[], otherwise: Stage[]] {
  const stage = stageOf(card);
  if (stage === 'understand') return [['understand'], ['build']];
  if (stage === 'build') return [['build'], ['write']];
  const isNewlyStrong = (card?.intervalDays ?? 0) < ONLY_WRITTEN_FROM_DAYS;
  return [isNewlyStrong ? ['write', 'build'] : ['write'], ['build']];
}

export const STRENGTHS = ['strong', 'fading', 'due'] as const;
export type Strength = (typeof STRENGTHS)[number];

/** A learned word is strong once it holds for a week, until the last quarter of its interval. */
export function strengthOf(card: Schedule | undefined, today: LocalDate): Strength {
  const daysLeft = card ? daysUntilDue(card, today) : 0;
  if (!card || daysLeft <= 0) return 'due';
  return stageOf(card) === 'write' && daysLeft > card.intervalDays / 4 ? 'strong' : 'fading';
}
