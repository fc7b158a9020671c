import * as z from 'zod';

import { cardSchema, exerciseSchema, type Exercise, type TeachingCard } from '../course/lesson';
import type { Verdict } from '../grading/grade';

const stepSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('card'), card: cardSchema }),
  z.object({ kind: z.literal('exercise'), exercise: exerciseSchema, scored: z.boolean() }),
]);
export type Step = z.infer<typeof stepSchema>;

const answerSchema = z.object({
  /** As it was asked. */
  exercise: exerciseSchema,
  answer: z.string(),
  verdict: z.custom<Verdict>(verdict => typeof verdict === 'object' && verdict !== null),
  /** A first answer, and not the second try at the end. */
  scored: z.boolean(),
  hinted: z.boolean(),
  explained: z.boolean(),
});
export type Answer = z.infer<typeof answerSchema>;

/** One pass through a lesson, quiz or review. It is finished when `index` passes the last step. */
export const runSchema = z.object({
  steps: z.array(stepSchema),
  index: z.int().min(0),
  /** A skipped exercise has none. */
  answers: z.array(answerSchema),
  /** The current step has been answered: its answer is the last of `answers`. */
  checked: z.boolean(),
  /** The current step's hint has been shown. */
  hinted: z.boolean(),
});
export type Run = z.infer<typeof runSchema>;

export type RunEvent =
  | { type: 'hinted' }
  | { type: 'checked'; answer: string; verdict: Verdict }
  | { type: 'explained' }
  /** Names the step that it leaves, so that a double tap moves on once. */
  | { type: 'left'; index: number };

export function startRun(exercises: readonly Exercise[], cards: readonly TeachingCard[] = []): Run {
  const cardsWhere = (test: (position: number) => boolean): Step[] =>
    cards.filter(card => test(card.position)).map(card => ({ kind: 'card', card }));
  const steps: Step[] = [
    ...exercises.flatMap((exercise, index): Step[] => [
      ...cardsWhere(position => position === index),
      { kind: 'exercise', exercise, scored: true },
    ]),
    ...cardsWhere(position => position >= exercises.length),
  ];
  return { steps, index: 0, answers: [], checked: false, hinted: false };
}

export const isFinished = ({ steps, index }: Run): boolean => index >= steps.length;

export function advanceRun(run: Run, event: RunEvent): Run {
  const step = run.steps[run.index];
  switch (event.type) {
    case 'hinted':
      return run.checked ? run : { ...run, hinted: true };
    case 'checked': {
      if (run.checked || step?.kind !== 'exercise') return run;
      const { answer, verdict } = event;
      const { exercise, scored } = step;
      const comesBack = scored && !verdict.correct;
      return {
        ...run,
        checked: true,
        steps: comesBack ? [...run.steps, { ...step, scored: false }] : run.steps,
        answers: [
          ...run.answers,
          { exercise, answer, verdict, scored, hinted: run.hinted, explained: false },
        ],
      };
    }
    case 'explained': {
      const last = run.answers[run.answers.length - 1];
      if (!run.checked || !last) return run;
      return { ...run, answers: [...run.answers.slice(0, -1), { ...last, explained: true }] };
    }
    case 'left':
      if (event.index !== run.index) return run;
      return { ...run, index: run.index + 1, checked: false, hinted: false };
  }
}

/** The share of first answers that were right. Skipped exercises do not count. */
export function accuracyOf(answers: readonly Answer[]): number {
  const scored = answers.filter(answer => answer.scored);
  return scored.filter(({ verdict }) => verdict.correct).length / Math.max(1, scored.length);
}

/** The last answer to each exercise, marked as explained if any answer to it was. */
export function latestAnswers(answers: readonly Answer[]): Answer[] {
  const latest = new Map<string, Answer>();
  for (const answer of answers) {
    const explained = answer.explained || latest.get(answer.exercise.id)?.explained === true;
    latest.set(answer.exercise.id, { ...answer, explained });
  }
  return [...latest.values()];
}
