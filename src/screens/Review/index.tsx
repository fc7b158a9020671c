import { StackActions, useNavigation } from '@react-navigation/native';
import { useReducer, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScoredRun } from '../../components/exercise/ScoredRun';
import { useDealt } from '../../components/exercise/useDealt';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { selectToday } from '../../store/device';
import { useAppSelector } from '../../store/hooks';
import { finishReview } from '../../store/progress/finish';
import { dealReview } from '../../store/review/deal';
import { selectDueWords, selectLastReviewOn } from '../../store/review/selectors';
import { ReviewSummary } from './ReviewSummary';

const NOTHING_DUE = {
  title: 'Nothing to review today',
  message:
    'The words of every lesson that you finish come back here, in sentences, before they fade.',
};

const NO_SENTENCES = {
  title: 'The review needs a newer course',
  message: 'Connect to the internet, and Stezhka fetches it. Flashcards work meanwhile.',
};

function NoReview(): ReactElement {
  const navigation = useNavigation();
  const hasDueWords = useAppSelector(state => selectDueWords(state).limit > 0);
  const openFlashcards = () => navigation.dispatch(StackActions.replace('Flashcards'));
  return (
    <Screen
      centered
      header={<TopBar title="Daily review" />}
      footer={<Button label="Open flashcards" onPress={openFlashcards} />}
    >
      <EmptyState {...(hasDueWords ? NO_SENTENCES : NOTHING_DUE)} />
    </Screen>
  );
}

function Round({ onMore }: { onMore: () => void }): ReactElement {
  const today = useAppSelector(selectToday);
  const lastReviewOn = useAppSelector(selectLastReviewOn);
  // Until there is a round, midnight, a sync or a new course may bring one.
  const exercises = useDealt(dealReview, useAppSelector(selectDueWords));

  if (!exercises) return <Loading />;
  if (exercises.length === 0) return <NoReview />;
  return (
    <ScoredRun
      what="review"
      id="daily"
      standing={`${today} ${lastReviewOn}`}
      exercises={exercises}
      save={finishReview}
    >
      {result => <ReviewSummary {...result} onMore={onMore} />}
    </ScoredRun>
  );
}

export function Review(): ReactElement {
  const [rounds, onMore] = useReducer((count: number) => count + 1, 0);
  const isReady = useAppSelector(state => state.progress.status === 'complete');
  return isReady ? <Round key={rounds} onMore={onMore} /> : <Loading />;
}
