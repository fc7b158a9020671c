import type { ReactElement, ReactNode } from 'react';

import { selectIsDone } from '../../store/explore';
import { useAppSelector } from '../../store/hooks';
import { finishOnce } from '../../store/progress/finish';
import type { Motif } from '../../utils/course/common';
import type { Exercise } from '../../utils/course/lesson';
import { ScoredRun } from './ScoredRun';
import { accuracyStat, Summary } from './Summary';

const WORDING = {
  grammar: { what: 'practice', heading: 'Module complete' },
  culture: { what: 'quiz', heading: 'Quiz complete' },
};

interface Props {
  source: keyof typeof WORDING;
  owner: { id: string; title: string };
  exercises: readonly Exercise[];
  picture?: Motif;
  /** The summary's buttons. */
  actions: ReactNode;
}

/** The exercises of a grammar module or a season, which pay the first time only. */
export function OnceRun({ source, owner, exercises, picture, actions }: Props): ReactElement {
  const { what, heading } = WORDING[source];
  const isDone = useAppSelector(selectIsDone)(source, owner.id);
  return (
    <ScoredRun
      what={what}
      id={owner.id}
      standing={isDone ? 'done' : 'new'}
      exercises={exercises}
      save={run => finishOnce(source, owner.id, run)}
    >
      {({ reward, accuracy }) => (
        <Summary
          title={heading}
          message={owner.title}
          note={reward.xp > 0 ? undefined : 'You earned the XP for this one the first time.'}
          reward={reward}
          stat={accuracyStat(accuracy)}
          picture={picture}
          actions={actions}
        />
      )}
    </ScoredRun>
  );
}
