import type { Exercise, TeachingCard } from '../course/lesson';
import type { Verdict } from '../grading/grade';

export type Step =
  { kind: 'card'; card: TeachingCard } | { kind: 'exercise'; exercise: Exercise; scored: boolean };

export interface Answer {
  exerciseId: string;
  answer: string;
  verdict: Verdict;
  scored: boolean;
  explained: boolean;
}

/** One pass through a lesson, quiz or review. It is finished when `index` passes the last step. */
export interface Run {
  steps: Step[];
  index: number;
  answers: Answer[];
  /** The current step has been answered: its answer is the last of `answers`. */
  checked: boolean;
}

export type RunEvent =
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
  return { steps, index: 0, answers: [], checked: false };
}

export function advanceRun(run: Run, event: RunEvent): Run {
  const step = run.steps[run.index];
  switch (event.type) {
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
          { exerciseId: exercise.id, answer, verdict, scored, explained: false },
        ],
      };
    }
    case 'explained': {
      const last = run.answers[run.answers.length - 1];
      if (!run.checked || !last) return run;
      return { ...run, answers: [...run.answers.slice(0, -1), { ...last, explained: true }] };
    }
    case 'left':
      return event.index === run.index ? { ...run, index: run.index + 1, checked: false } : run;
  }
}

/** The share of first answers that were right. Skipped exercises do not count. */
export function accuracyOf(answers: readonly Answer[]): number {
  const scored = answers.filter(answer => answer.scored);
  return scored.length === 0
    ? 1
    : scored.filter(({ verdict }) => verdict.correct).length / scored.length;
}

/** The last answer to each exercise, marked as explained if any answer to it was. */
export function latestAnswers(answers: readonly Answer[]): Answer[] {
  const latest = new Map<string, Answer>();
  for (const answer of answers) {
    const explained = answer.explained || latest.get(answer.exerciseId)?.explained === true;
    latest.set(answer.exerciseId, { ...answer, explained });
  }
  return [...latest.values()];
}
