import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { MissedPhrases } from '../../components/exercise/MissedPhrases';
import type { RunResult } from '../../components/exercise/ScoredRun';
import { accuracyStat, Summary } from '../../components/exercise/Summary';
import { useStandings } from '../../store/patterns/useStandings';
import type { GrammarModule } from '../../utils/course/library';
import { describeUses } from '../../utils/patterns/weakSpots';

interface Props extends RunResult {
  module: GrammarModule;
  onAgain: () => void;
}

export function DrillSummary({ module, reward, answers, accuracy, onAgain }: Props): ReactElement {
  const navigation = useNavigation();
  const standing = useStandings()?.find(({ grammarId }) => grammarId === module.id);
  return (
    <Summary
      title="Drill complete"
      message={standing ? `${standing.name}: ${describeUses(standing.uses)}` : module.title}
      reward={reward}
      stat={accuracyStat(accuracy)}
      actions={
        <>
          <Button label="Done" onPress={navigation.goBack} />
          <Button label="Drill again" kind="quiet" onPress={onAgain} />
        </>
      }
    >
      <MissedPhrases answers={answers} />
    </Summary>
  );
}
