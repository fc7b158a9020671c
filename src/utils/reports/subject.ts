import { MAX_QUOTE_LENGTH, type Report } from '../contract/reports';
import { exerciseOf, type Talk } from '../conversation/talk';
import type { Phrase } from '../course/common';
import type { Exercise } from '../course/lesson';
import { kindOf } from '../exercise/kinds';
import type { Answer, Run } from '../lesson/run';

/** What a report is about. */
export interface Subject {
  quoted: Pick<Report, 'exerciseId' | 'phrase' | 'question' | 'expected' | 'answer'>;
  /** The learner gave an answer, and it was not accepted. */
  wasRefused: boolean;
}

const cut = (text: string) => text.slice(0, MAX_QUOTE_LENGTH);

function questionOf(exercise: Exercise): string {
  const { frame } = kindOf(exercise);
  const gaps = frame && [frame.before, ...(frame.between ?? []), frame.after].join('___');
  return [exercise.instruction, exercise.prompt, gaps].filter(Boolean).join(' | ');
}

export function exerciseSubject(
  exercise: Exercise,
  outcome?: Pick<Answer, 'answer' | 'verdict'>,
): Subject {
  const answer = outcome?.answer ? cut(outcome.answer) : undefined;
  return {
    quoted: {
      exerciseId: exercise.id,
      phrase: cut(exercise.phrase.uk),
      question: cut(questionOf(exercise)),
      expected: cut(exercise.accepted[0] ?? ''),
      answer,
    },
    wasRefused: answer !== undefined && outcome?.verdict.correct === false,
  };
}

export const spokenSubject = (exerciseId: string, { uk, en }: Phrase): Subject => ({
  quoted: {
    exerciseId,
    phrase: cut(uk),
    question: cut(`Say this aloud | ${en}`),
    expected: cut(uk),
  },
  wasRefused: false,
});

/** A turn to speak counts as the exercise that lent it its phrase. A card is no exercise. */
export function runSubject({ steps, index, answers, checked }: Run): Subject | undefined {
  const step = steps[index];
  if (step?.kind === 'exercise') {
    return exerciseSubject(step.exercise, checked ? answers[answers.length - 1] : undefined);
  }
  if (step?.kind !== 'speak') return undefined;
  const source = steps
    .flatMap(each => (each.kind === 'exercise' ? each.exercise : []))
    .find(({ phrase }) => phrase.uk === step.phrase.uk);
  return source && spokenSubject(source.id, step.phrase);
}

/** Until a turn is answered, its first reply stands for it. */
export function talkSubject(talk: Talk): Subject | undefined {
  const outcome = talk.checked === undefined ? undefined : talk.answers[talk.answers.length - 1];
  const exercise = outcome?.exercise ?? exerciseOf(talk, 0);
  return exercise && exerciseSubject(exercise, outcome);
}
