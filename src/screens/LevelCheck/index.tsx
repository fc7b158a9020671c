import { useState, type ReactElement } from 'react';

import { ScoredRun } from '../../components/exercise/ScoredRun';
import { useDealt } from '../../components/exercise/useDealt';
import { Loading } from '../../components/Loading';
import { Locked } from '../../components/Locked';
import { Missing } from '../../components/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { dealCheck, selectLevels } from '../../store/levels';
import { finishPractice } from '../../store/progress/finish';
import type { CourseLevel } from '../../utils/course/level';
import { Introduction } from './Introduction';
import { Result } from './Result';

function Check({ level }: { level: CourseLevel }): ReactElement {
  const [hasBegun, setBegun] = useState(false);
  const exercises = useDealt(() => dealCheck(level));
  if (!hasBegun) return <Introduction level={level} onStart={() => setBegun(true)} />;
  if (!exercises) return <Loading />;
  return (
    <ScoredRun
      what="check"
      id={level.id}
      standing="open"
      exercises={exercises}
      save={finishPractice}
    >
      {result => <Result {...result} level={level} />}
    </ScoredRun>
  );
}

export function LevelCheck({ route }: ScreenProps<'LevelCheck'>): ReactElement {
  const level = useAppSelector(selectLevels).find(({ id }) => id === route.params.id);
  if (!level) return <Missing what="check" />;
  if (!level.isFinished) {
    return <Locked what="check" message={`It opens after the last lesson of ${level.level}.`} />;
  }
  return <Check key={level.id} level={level} />;
}
