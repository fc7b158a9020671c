import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Summary } from '../../components/exercise/Summary';
import type { Stat } from '../../components/Stats';
import type { Reward } from '../../store/progress/finish';

export function RoundSummary({ reward, stat }: { reward: Reward; stat: Stat }): ReactElement {
  const navigation = useNavigation();
  return (
    <Summary
      title="Rehearsal complete"
      message="These are the questions that a host asks first."
      reward={reward}
      stat={stat}
      actions={<Button label="Done" onPress={navigation.goBack} />}
    />
  );
}
