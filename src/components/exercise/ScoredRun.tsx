import { useState, type ComponentProps, type ReactElement } from 'react';

import { useAppDispatch } from '../../store/hooks';
import type { Reward } from '../../store/progress/finish';
import type { Thunk } from '../../store/types';
import { accuracyOf, type Answer } from '../../utils/lesson/run';
import { useRunId } from '../useRunId';
import { ExerciseRunner } from './ExerciseRunner';
import { Finish } from './Finish';

export interface RunResult {
  reward: Reward;
  accuracy: number;
  restart: () => void;
}

interface Props extends Omit<ComponentProps<typeof ExerciseRunner>, 'onFinish'> {
  save: (run: { runId: string; answers: Answer[] }) => Thunk<Reward>;
  /** The summary. */
  children: (result: RunResult) => ReactElement;
}

/** Plays exercises, saves the result, and then shows a summary. */
export function ScoredRun({ save, children, ...runner }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { runId, restart } = useRunId();
  const [finished, setFinished] = useState<{ runId: string; answers: Answer[] }>();

  if (finished?.runId !== runId) {
    return <ExerciseRunner {...runner} onFinish={answers => setFinished({ runId, answers })} />;
  }
  return (
    <Finish what={runner.what} save={() => dispatch(save(finished))}>
      {reward => children({ reward, accuracy: accuracyOf(finished.answers), restart })}
    </Finish>
  );
}
