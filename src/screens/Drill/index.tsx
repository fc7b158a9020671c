import { useReducer, type ReactElement } from 'react';

import { ScoredRun } from '../../components/exercise/ScoredRun';
import { useDealt } from '../../components/exercise/useDealt';
import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useItem } from '../../store/course/useItem';
import { selectToday } from '../../store/device';
import { useAppSelector } from '../../store/hooks';
import { dealDrill } from '../../store/patterns/dealDrill';
import { finishDrill } from '../../store/progress/finish';
import type { GrammarModule } from '../../utils/course/library';
import { DrillSummary } from './DrillSummary';

function Round({ module, onAgain }: { module: GrammarModule; onAgain: () => void }): ReactElement {
  const today = useAppSelector(selectToday);
  const exercises = useDealt(() => dealDrill(module));
  if (!exercises) return <Loading />;
  return (
    <ScoredRun
      what="drill"
      id={module.id}
      standing={today}
      exercises={exercises}
      save={finishDrill}
    >
      {result => <DrillSummary {...result} module={module} onAgain={onAgain} />}
    </ScoredRun>
  );
}

export function Drill({ route }: ScreenProps<'Drill'>): ReactElement {
  const module = useItem('grammar', route.params.id);
  const [rounds, onAgain] = useReducer((count: number) => count + 1, 0);
  const isReady = useAppSelector(state => state.progress.status === 'complete');
  if (module === null) return <Missing what="grammar module" />;
  if (!module || !isReady) return <Loading />;
  return <Round key={`${module.id}/${rounds}`} module={module} onAgain={onAgain} />;
}
