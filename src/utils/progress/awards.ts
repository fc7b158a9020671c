import type { RecordOf } from './records';

export const PASS_ACCURACY = 0.8;
export const REPEAT_LIMIT = 5;

export const AWARDS = { practice: 5, grammar: 10, culture: 10 } as const satisfies Partial<
  Record<RecordOf<'xp'>['source'], number>
>;

export const passes = (accuracy: number): boolean => accuracy >= PASS_ACCURACY;

export function lessonAward(lessonXp: number, accuracy: number, isRepeat: boolean): number {
  const award = passes(accuracy) ? lessonXp : Math.floor(lessonXp / 2);
  return isRepeat ? Math.min(award, REPEAT_LIMIT) : award;
}
