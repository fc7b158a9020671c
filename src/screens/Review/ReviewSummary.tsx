import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { MissedPhrases } from '../../components/exercise/MissedPhrases';
import type { RunResult } from '../../components/exercise/ScoredRun';
import { accuracyStat, Summary } from '../../components/exercise/Summary';
import { SUNRISE } from '../../components/stitch/patterns';
import { useAppSelector } from '../../store/hooks';
import { selectDueWords } from '../../store/review/selectors';

export function ReviewSummary({
  reward,
  answers,
  accuracy,
  onMore,
}: RunResult & { onMore: () => void }): ReactElement {
  const navigation = useNavigation();
  const hasMore = useAppSelector(state => selectDueWords(state).limit > 0);
  const actions = (
    <>
      <Button label="Done" onPress={navigation.goBack} />
      {hasMore && <Button label="Review more" kind="quiet" onPress={onMore} />}
    </>
  );
  return (
    <Summary
      title="Review complete"
      message={
        hasMore
          ? 'That is enough for today. The other words will come back over the next days.'
          : 'You are all caught up.'
      }
      reward={reward}
      stat={accuracyStat(accuracy)}
      picture={SUNRISE}
      actions={actions}
    >
      <MissedPhrases answers={answers} />
    </Summary>
  );
}
