import * as z from 'zod';

import { phraseSchema } from '../course/common';
import { cardSchema, exerciseSchema, type Exercise, type TeachingCard } from '../course/lesson';
import type { Verdict } from '../grading/grade';
import { countQuestions, questionOn } from './dialogueQuestions';

/** What a learner cannot do everywhere. Each has a setting of the same name. */
export const skillSchema = z.enum(['listening', 'speaking']);
export type Skill = z.infer<typeof skillSchema>;

const stepSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('card'),
    card: cardSchema,
    /** A dialogue's first hearing, before its questions. */
    byEar: z.boolean().optional(),
  }),
  z.object({ kind: z.literal('exercise'), exercise: exerciseSchema, scored: z.boolean() }),
  z.object({
    kind: z.literal('speak'),
    phrase: phraseSchema,
    /** The learner says it from the English, instead of repeating it. */
    recall: z.boolean(),
  }),
]);
export type Step = z.infer<typeof stepSchema>;

export const answerSchema = z.object({
  /** As the course has it, even if it was asked in writing. */
  exercise: exerciseSchema,
  answer: z.string(),
  verdict: z.custom<Verdict>(verdict => typeof verdict === 'object' && verdict !== null),
  /** False for a second try, and for a question that the run made for a dialogue. */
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
  /** What the learner has said they cannot do for the rest of this run. */
  putOff: z.array(skillSchema).default([]),
});
export type Run = z.infer<typeof runSchema>;

export type RunEvent =
  | { type: 'hinted' }
  | { type: 'checked'; answer: string; verdict: Verdict }
  | { type: 'explained' }
  | { type: 'putOff'; skill: Skill }
  /** Names the step that it leaves, so that a double tap moves on once. */
  | { type: 'left'; index: number }
  /** Leaves a card, and takes out those that are still to come. */
  | { type: 'cardsSkipped'; index: number };

type Dialogue = Extract<TeachingCard, { kind: 'dialogue' }>;

const scoredStep = (exercise: Exercise): Step => ({ kind: 'exercise', exercise, scored: true });

/** A dialogue is heard, then asked about, and only then translated. */
function dialogueSteps(card: Dialogue, following: readonly Exercise[], id: string): Step[] {
  const count = countQuestions(card.lines, following);
  const standIn = count === 0 && questionOn(card.lines, id);
  return [
    { kind: 'card', card, byEar: true },
    ...following.slice(0, count).map(scoredStep),
    ...(standIn ? [{ kind: 'exercise', exercise: standIn, scored: false } as const] : []),
    { kind: 'card', card },
    ...following.slice(count).map(scoredStep),
  ];
}

export function startRun(exercises: readonly Exercise[], cards: readonly TeachingCard[] = []): Run {
  const ordered = [...cards].sort((a, b) => a.position - b.position);
  const steps: Step[] = [
    ...exercises.slice(0, ordered[0]?.position).map(scoredStep),
    ...ordered.flatMap((card, index): Step[] => {
      const following = exercises.slice(card.position, ordered[index + 1]?.position);
      return card.kind === 'dialogue'
        ? dialogueSteps(card, following, `${exercises[0]?.id}.dialogue-${index}`)
        : [{ kind: 'card', card }, ...following.map(scoredStep)];
    }),
  ];
  return { steps, index: 0, answers: [], checked: false, hinted: false, putOff: [] };
}

/** The current step is a missed exercise that has come back. */
export function isSecondTry({ steps, index }: Run): boolean {
  const idOf = (step?: Step) => step?.kind === 'exercise' && step.exercise.id;
  const id = idOf(steps[index]);
  return id !== false && steps.slice(0, index).some(step => idOf(step) === id);
}

export const isFinished = ({ steps, index }: Run): boolean => index >= steps.length;

/** Takes out the spoken turns that are still to come. A turn needs both skills, as it plays the model. */
export const dropSpokenTurns = (run: Run): Run => ({
  ...run,
  steps: run.steps.filter((step, index) => index < run.index || step.kind !== 'speak'),
});

/** A dialogue's first hearing is never skipped, since the questions after it are about what was said. */
export const isSkippable = (step: Step | undefined): boolean =>
  step?.kind === 'card' && !step.byEar;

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
    case 'putOff':
      return { ...dropSpokenTurns(run), putOff: [...new Set([...run.putOff, event.skill])] };
    case 'cardsSkipped': {
      if (event.index !== run.index || !isSkippable(step)) return run;
      const steps = run.steps.filter((each, index) => index <= run.index || !isSkippable(each));
      return { ...run, steps, index: run.index + 1 };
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
