import type { Random } from '../chance/random';
import { advanceRun, startRun, type Run, type RunEvent } from '../lesson/run';
import { nextQuestion, type Reply, type Test } from './adaptive';

// A test is a run whose steps are dealt one at a time. It shows no verdict, and repeats no mistake.

export const repliesIn = ({ steps, index, answers }: Run): Reply[] =>
  steps.slice(0, index).flatMap(step => {
    if (step.kind !== 'exercise') return [];
    const answer = answers.find(({ exercise }) => exercise.id === step.exercise.id);
    return { exerciseId: step.exercise.id, isRight: answer?.verdict.correct ?? null };
  });

function withNextQuestion(test: Test, run: Run, random: Random): Run {
  const question = nextQuestion(test, repliesIn(run), random);
  const next = startRun(question ? [question.exercise] : []).steps;
  return { ...run, steps: [...run.steps.slice(0, run.index), ...next] };
}

export const startTest = (test: Test, random: Random): Run =>
  withNextQuestion(test, startRun([]), random);

export function advanceTest(test: Test, run: Run, event: RunEvent, random: Random): Run {
  const advanced = advanceRun(run, event);
  const left = advanced.checked
    ? advanceRun(advanced, { type: 'left', index: run.index })
    : advanced;
  return left.index === run.index ? left : withNextQuestion(test, left, random);
}
