import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { MissedPhrases } from '../../components/exercise/MissedPhrases';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SPRIG } from '../../components/stitch/patterns';
import { TopBar } from '../../components/TopBar';
import { useTask } from '../../components/useTask';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { testOut } from '../../store/placement/testOut';
import { selectCurrentUnit } from '../../store/progress/selectors';
import type { Unit } from '../../utils/course/lesson';
import type { Answer } from '../../utils/lesson/run';
import { countOf } from '../../utils/text/count';
import { PicturedHeading } from '../../components/PicturedHeading';
import { Points } from '../../components/Points';

/** Goes back to where the test was offered. */
function useLeave(aim: Unit | undefined): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: aim ? 'CourseMap' : 'Home' }));
}

interface PlacedProps {
  aim: Unit | undefined;
  place: Unit;
  skipped: Unit[];
  /** The answers to the skipped units' questions. */
  answers: Answer[];
  name: string;
  onDecline: () => void;
}

/** Skipping cannot be undone, so it waits for the learner's word. */
export function Placed({
  aim,
  place,
  skipped,
  answers,
  name,
  onDecline,
}: PlacedProps): ReactElement {
  const dispatch = useAppDispatch();
  const leave = useLeave(aim);
  const saving = useTask(async () => {
    await dispatch(testOut(skipped, place, name));
    leave();
  });
  const decline = () => {
    onDecline();
    leave();
  };

  const footer = (
    <>
      {saving.error !== undefined && <Notice tone="error">{saving.error}</Notice>}
      <Button label={`Start at unit ${place.order}`} busy={saving.busy} onPress={saving.run} />
      <Button label="Stay where I am" kind="quiet" disabled={saving.busy} onPress={decline} />
    </>
  );
  const verdict =
    aim && aim !== place
      ? `Unit ${aim.order} is a little far for now, but you are ready for unit ${place.order}.`
      : `You are ready for unit ${place.order}.`;
  return (
    <Screen centered header={<TopBar />} footer={footer}>
      <PicturedHeading
        picture={place.motif}
        title={`Unit ${place.order}: ${place.title}`}
        message={verdict}
      />
      <Points
        points={[
          [
            ChevronsRight,
            `You skip ${countOf(skipped.length, 'unit')}. Those lessons stay open, and earn their XP if you play them.`,
          ],
          [RefreshCw, 'From tomorrow their words join your daily review, a few at a time.'],
        ]}
      />
      <MissedPhrases answers={answers} />
    </Screen>
  );
}

interface NotYetProps {
  aim: Unit | undefined;
  onRetry: () => void;
}

export function NotYet({ aim, onRetry }: NotYetProps): ReactElement {
  const leave = useLeave(aim);
  const current = useAppSelector(selectCurrentUnit);
  const footer = (
    <>
      <Button label="Back to my lessons" onPress={leave} />
      <Button label="Try again" kind="quiet" onPress={onRetry} />
    </>
  );
  return (
    <Screen centered header={<TopBar />} footer={footer}>
      <PicturedHeading
        picture={current?.motif ?? SPRIG}
        title={aim ? 'Not just yet' : 'You are in the right place'}
        message={`“${current?.title}” still has something to teach you. You can test into any later unit from the Course tab, whenever you like.`}
      />
    </Screen>
  );
}
