import { useCallback, type ReactElement } from 'react';

import type { Verdict } from '../../utils/grading/grade';
import type { Run, RunEvent } from '../../utils/lesson/run';
import { useExplanationsReady } from '../explanation/useExplanationsReady';
import { ProgressTopBar } from '../ProgressTopBar';
import { CardStep } from './CardStep';
import { ExerciseStep } from './ExerciseStep';

interface Props {
  run: Run;
  send: (event: RunEvent) => void;
}

/** Shows a run's current card or exercise as a whole screen. */
export function ExerciseRunner({ run, send }: Props): ReactElement | null {
  const { steps, index, answers, checked } = run;
  const step = steps[index];
  useExplanationsReady();

  const check = useCallback(
    (answer: string, verdict: Verdict) => send({ type: 'checked', answer, verdict }),
    [send],
  );
  const hint = useCallback(() => send({ type: 'hinted' }), [send]);
  if (!step) return null;

  const leave = () => send({ type: 'left', index });
  const header = <ProgressTopBar value={checked ? index + 1 : index} max={steps.length} />;
  if (step.kind === 'card') {
    return <CardStep key={index} header={header} card={step.card} onContinue={leave} />;
  }
  return (
    <ExerciseStep
      key={index}
      header={header}
      exercise={step.exercise}
      isSecondTry={!step.scored}
      outcome={checked ? answers[answers.length - 1] : undefined}
      hinted={run.hinted}
      onHint={hint}
      onCheck={check}
      onExplain={() => send({ type: 'explained' })}
      onContinue={leave}
    />
  );
}
