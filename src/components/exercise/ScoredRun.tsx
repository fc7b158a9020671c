import { nanoid } from 'nanoid/non-secure';
import { useEffect, useEffectEvent, useReducer, useState, type ReactElement } from 'react';
import * as z from 'zod';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { FinishedRun, Reward } from '../../store/progress/finish';
import type { Thunk } from '../../store/types';
import { useUnfinished, type Unfinished } from '../../store/unfinished/useUnfinished';
import type { Exercise, TeachingCard } from '../../utils/course/lesson';
import {
  accuracyOf,
  advanceRun,
  dropSpokenTurns,
  isFinished,
  runSchema,
  startRun,
  type Answer,
} from '../../utils/lesson/run';
import { addSpokenTurns } from '../../utils/lesson/spokenTurns';
import { Loading } from '../Loading';
import { QuitGuard } from '../sheet/QuitGuard';
import { AllSkipped } from './AllSkipped';
import { ExerciseRunner } from './ExerciseRunner';
import { Finish } from './Finish';

const keptSchema = z.object({ runId: z.string(), standing: z.string(), run: runSchema });
type Kept = z.infer<typeof keptSchema>;

export interface RunResult {
  reward: Reward;
  answers: Answer[];
  accuracy: number;
  restart: () => void;
}

interface Props {
  /** "lesson", "quiz" and so on. */
  what: string;
  /** Which one. A run that was left unfinished under this id is resumed. */
  id: string;
  /** Changes when it is finished on another device, so that a run from before then is not resumed. */
  standing: string;
  /** Read once: a run never changes under the learner. */
  exercises: readonly Exercise[];
  cards?: readonly TeachingCard[];
  /** The learner has finished it before, passed or not, and so may skip its cards. */
  isRetry?: boolean;
  /** Adds turns to speak, unless the learner has switched speaking or listening off. */
  spoken?: boolean;
  save: (run: Required<FinishedRun>) => Thunk<Reward>;
  /** The summary. */
  children: (result: RunResult) => ReactElement;
}

interface PassProps extends Props {
  name: string;
  unfinished: Unfinished<Kept>;
  restart: () => void;
}

function Pass({ what, name, unfinished, save, restart, children, ...given }: PassProps) {
  const dispatch = useAppDispatch();
  const { kept, keep, discard } = unfinished;
  const canSpeak = useAppSelector(({ settings }) => settings.speaking && settings.listening);
  const [start] = useState((): Kept => {
    const { standing, exercises, cards, spoken } = given;
    if (kept?.standing === standing)
      return canSpeak ? kept : { ...kept, run: dropSpokenTurns(kept.run) };
    const run = startRun(exercises, cards);
    return { runId: nanoid(), standing, run: spoken && canSpeak ? addSpokenTurns(run) : run };
  });
  const [run, send] = useReducer(advanceRun, start.run);
  const { answers } = run;

  const record = useEffectEvent(() => {
    if (!isFinished(run)) keep({ ...start, run });
    else if (answers.length === 0) discard();
  });
  useEffect(() => {
    if (run !== start.run) record();
  }, [run, start]);

  if (!isFinished(run)) {
    return (
      <>
        <ExerciseRunner run={run} send={send} isRetry={given.isRetry} />
        <QuitGuard what={what} onQuit={discard} />
      </>
    );
  }
  if (answers.length === 0) return <AllSkipped what={what} onRetry={restart} />;
  const { runId } = start;
  return (
    <Finish what={what} save={() => dispatch(save({ runId, name, answers }))} onQuit={discard}>
      {reward => children({ reward, answers, accuracy: accuracyOf(answers), restart })}
    </Finish>
  );
}

function Resumed(props: Omit<PassProps, 'unfinished'>): ReactElement {
  const unfinished = useUnfinished(props.name, keptSchema);
  return unfinished ? <Pass {...props} unfinished={unfinished} /> : <Loading />;
}

/** Plays exercises from where they were left, saves the result, and then shows a summary. */
export function ScoredRun(props: Props): ReactElement {
  const [passes, restart] = useReducer((count: number) => count + 1, 0);
  const name = `${props.what}/${props.id}`;
  return <Resumed key={`${name}/${passes}`} {...props} name={name} restart={restart} />;
}
