import { useNavigation } from '@react-navigation/native';
import { useReducer, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { MissedPhrases } from '../../components/exercise/MissedPhrases';
import { ScoredRun } from '../../components/exercise/ScoredRun';
import { accuracyStat, Summary } from '../../components/exercise/Summary';
import { useDealt } from '../../components/exercise/useDealt';
import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import { DIGITS } from '../../components/stitch/patterns';
import type { ScreenProps } from '../../navigation/routes';
import { selectToday } from '../../store/device';
import { useAppSelector } from '../../store/hooks';
import { dealNumbers } from '../../store/numbers';
import { finishPractice } from '../../store/progress/finish';
import type { NumberTopic } from '../../utils/course/numbers';

function Round({ topic, onAgain }: { topic?: NumberTopic; onAgain: () => void }): ReactElement {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const exercises = useDealt(() => dealNumbers(topic));
  if (!exercises) return <Loading />;
  if (exercises.length === 0) return <Missing what="round" />;

  const actions = (
    <>
      <Button label="Done" onPress={navigation.goBack} />
      <Button label="More numbers" kind="quiet" onPress={onAgain} />
    </>
  );
  return (
    <ScoredRun
      what="round"
      id={`numbers/${topic ?? 'mixed'}`}
      standing={today}
      exercises={exercises}
      save={finishPractice}
    >
      {({ reward, accuracy, answers }) => (
        <Summary
          title="Round complete"
          message="Numbers"
          reward={reward}
          stat={accuracyStat(accuracy)}
          picture={DIGITS}
          actions={actions}
        >
          <MissedPhrases answers={answers} />
        </Summary>
      )}
    </ScoredRun>
  );
}

export function NumberRound({ route }: ScreenProps<'NumberRound'>): ReactElement {
  const [rounds, onAgain] = useReducer((count: number) => count + 1, 0);
  const topic = route.params?.topic;
  return <Round key={`${topic}/${rounds}`} topic={topic} onAgain={onAgain} />;
}
