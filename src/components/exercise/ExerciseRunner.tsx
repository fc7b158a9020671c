import { useCallback, useEffect, useEffectEvent, useReducer, type ReactElement } from 'react';

import type { Exercise, TeachingCard } from '../../utils/course/lesson';
import type { Verdict } from '../../utils/grading/grade';
import { advanceRun, startRun, type Answer } from '../../utils/lesson/run';
import { useExplanationsReady } from '../explanation/useExplanationsReady';
import { ProgressTopBar } from '../ProgressTopBar';
import { QuitGuard } from '../sheet/QuitGuard';
import { CardStep } from './CardStep';
import { ExerciseStep } from './ExerciseStep';

interface Props {
  /** "lesson", "quiz" and so on. */
  what: string;
  /** Read once: a run never changes under the learner. */
  exercises: readonly Exercise[];
  cards?: readonly TeachingCard[];
  onFinish: (answers: Answer[]) => void;
}

/** Plays cards and exercises as a whole screen. It saves nothing: that is for `onFinish`. */
export function ExerciseRunner({ what, exercises, cards, onFinish }: Props): ReactElement | null {
  const [run, send] = useReducer(advanceRun, undefined, () => startRun(exercises, cards));
  const { steps, index, answers, checked } = run;
  const step = steps[index];
  useExplanationsReady();

  const finish = useEffectEvent(() => onFinish(answers));
  useEffect(() => {
    if (!step) finish();
  }, [step]);

  const check = useCallback(
    (answer: string, verdict: Verdict) => send({ type: 'checked', answer, verdict }),
    [],
  );
  const explain = useCallback(() => send({ type: 'explained' }), []);
  const leave = useCallback(() => send({ type: 'left', index }), [index]);
  if (!step) return null;

  const header = <ProgressTopBar value={checked ? index + 1 : index} max={steps.length} />;

  return (
    <>
      {step.kind === 'card' ? (
        <CardStep key={index} header={header} card={step.card} onContinue={leave} />
      ) : (
        <ExerciseStep
          key={index}
          header={header}
          exercise={step.exercise}
          isSecondTry={!step.scored}
          outcome={checked ? answers[answers.length - 1] : undefined}
          onCheck={check}
          onExplain={explain}
          onContinue={leave}
        />
      )}
      <QuitGuard what={what} />
    </>
  );
}
