import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useRunId } from '../../components/useRunId';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { dealReview, type ReviewRound } from '../../store/review';
import { Round } from './Round';

function CaughtUp(): ReactElement {
  const navigation = useNavigation();
  const openFlashcards = () => navigation.dispatch(StackActions.replace('Flashcards'));
  return (
    <Screen
      centered
      header={<TopBar title="Daily review" />}
      footer={<Button label="Open flashcards" onPress={openFlashcards} />}
    >
      <EmptyState
        title="Nothing to review today"
        message="Flashcards come back here when they are due, and so does any exercise that you miss twice in a lesson."
      />
    </Screen>
  );
}

function Deal(run: ReturnType<typeof useRunId>): ReactElement {
  const dispatch = useAppDispatch();
  const [{ round, error }, setDealt] = useState<{ round?: ReviewRound; error?: unknown }>({});
  useEffect(() => {
    dispatch(dealReview()).then(
      round => setDealt({ round }),
      (error: unknown) => setDealt({ error }),
    );
  }, [dispatch]);

  if (error) throw error;
  if (!round) return <Loading />;
  return round.words.length + round.exercises.length > 0 ? (
    <Round {...round} {...run} />
  ) : (
    <CaughtUp />
  );
}

export function Review(): ReactElement {
  const run = useRunId();
  const isReady = useAppSelector(state => state.progress.status === 'complete');
  return isReady ? <Deal key={run.runId} {...run} /> : <Loading />;
}
