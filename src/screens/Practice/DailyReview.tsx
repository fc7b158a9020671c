import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CardList } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Motif } from '../../components/stitch/Motif';
import { SUNRISE } from '../../components/stitch/patterns';
import { themed } from '../../components/theme';
import { selectToday } from '../../store/device';
import { useAppSelector } from '../../store/hooks';
import {
  selectDueWords,
  selectIsReviewDue,
  selectLastReviewOn,
  selectLearnedWordIds,
} from '../../store/review/selectors';
import type { RootState } from '../../store/types';
import { minutesFor } from '../../utils/review/due';
import { countOf } from '../../utils/text/count';

const selectIsDue = (state: RootState) =>
  state.progress.status === 'complete' && selectIsReviewDue(state);

function selectStanding(state: RootState): string {
  if (state.progress.status !== 'complete') return 'Your words, in sentences';
  if (selectIsDue(state)) return `About ${countOf(minutesFor(selectDueWords(state)), 'minute')}`;
  if (selectLearnedWordIds(state).length === 0) return 'After your first lesson';
  return selectLastReviewOn(state) === selectToday(state) ? 'Done for today' : 'Nothing due today';
}

/** The only entry that stands out, and only while it is due. */
export function DailyReview(): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const isDue = useAppSelector(selectIsDue);
  return (
    <CardList style={isDue && styles.due}>
      <LinkRow
        title="Daily review"
        detail={useAppSelector(selectStanding)}
        picture={<Motif rows={SUNRISE} size={44} />}
        onPress={() => navigation.navigate('Review')}
      />
    </CardList>
  );
}

const useStyles = themed(colors => ({
  due: { borderColor: colors.action, backgroundColor: colors.actionSoft },
}));
