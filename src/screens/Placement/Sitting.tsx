import { useState, type ReactElement } from 'react';
import * as z from 'zod';

import { ExerciseRunner } from '../../components/exercise/ExerciseRunner';
import { QuitGuard } from '../../components/sheet/QuitGuard';
import type { Unfinished } from '../../store/unfinished/useUnfinished';
import type { Unit } from '../../utils/course/lesson';
import { isFinished, runSchema, type Run, type RunEvent } from '../../utils/lesson/run';
import { progressOf, unitsToSkip, type Test } from '../../utils/placement/adaptive';
import { advanceTest, repliesIn, startTest } from '../../utils/placement/run';
import { Introduction } from './Introduction';
import { NotYet, Placed } from './Result';

/** `standing` names the tested units, so a test is not resumed once the learner has moved on. */
export const keptSchema = z.object({ standing: z.string(), run: runSchema });

interface Props {
  test: Test;
  /** The tested units, and the one after them. */
  places: Unit[];
  name: string;
  unfinished: Unfinished<z.infer<typeof keptSchema>>;
}

/** A test from its introduction to its result. It is kept until that is taken or turned down. */
export function Sitting({ test, places, name, unfinished }: Props): ReactElement {
  const { kept, keep, discard } = unfinished;
  const standing = places.map(({ id }) => id).join();
  const [run, setRun] = useState(kept?.standing === standing ? kept.run : undefined);
  const aim = test.isAimed ? places.at(-1) : undefined;

  function moveTo(next: Run) {
    if (next === run) return;
    setRun(next);
    if (isFinished(next) && unitsToSkip(test, repliesIn(next)) === 0) discard();
    else keep({ standing, run: next });
  }
  const start = () => moveTo(startTest(test, Math.random));

  if (!run) return <Introduction aim={aim} onStart={start} />;
  const replies = repliesIn(run);
  if (!isFinished(run)) {
    const send = (event: RunEvent) => moveTo(advanceTest(test, run, event, Math.random));
    return (
      <>
        <ExerciseRunner run={run} send={send} testProgress={progressOf(test, replies)} />
        <QuitGuard what="test" onQuit={discard} />
      </>
    );
  }

  const count = unitsToSkip(test, replies);
  const place = places[count];
  if (!place || count === 0) return <NotYet aim={aim} onRetry={start} />;
  const inSkipped = new Set(
    test.units.slice(0, count).flatMap(each => each.map(it => it.exercise.id)),
  );
  return (
    <Placed
      aim={aim}
      place={place}
      skipped={places.slice(0, count)}
      answers={run.answers.filter(({ exercise }) => inSkipped.has(exercise.id))}
      name={name}
      onDecline={discard}
    />
  );
}
