/** How the learner answers, from the most help to the least. */
export const STAGES = ['tiles', 'typing', 'aloud'] as const;
export type Stage = (typeof STAGES)[number];

/** The one that gives the most help. */
export const easiestOf = (stages: readonly Stage[]): Stage | undefined =>
  STAGES.find(stage => stages.includes(stage));

/** One step on from the hardest stage that the learner has finished. */
export function nextStage(finished: readonly Stage[]): Stage {
  if (finished.includes('aloud') || finished.includes('typing')) return 'aloud';
  return finished.includes('tiles') ? 'typing' : 'tiles';
}
