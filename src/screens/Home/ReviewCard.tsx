import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Motif } from '../../components/stitch/Motif';
import { SUNRISE } from '../../components/stitch/patterns';
import { Text } from '../../components/Text';
import { useIsCrowded } from '../../components/windowSize';
import { useAppSelector } from '../../store/hooks';
import { selectStreak } from '../../store/progress/selectors';
import { selectDueWords } from '../../store/review/selectors';
import { minutesFor, type DueWords } from '../../utils/review/due';
import { countOf } from '../../utils/text/count';

function describe(due: DueWords | undefined): string {
  if (!due) return 'Your words, in sentences';
  const length = `About ${countOf(minutesFor(due), 'minute')}`;
  return due.isAfterBreak ? `${length} on your most useful words` : length;
}

/** It never says how many words are waiting. */
export function ReviewCard(): ReactElement {
  const navigation = useNavigation();
  const isCrowded = useIsCrowded();
  const due = useAppSelector(state =>
    state.progress.status === 'complete' ? selectDueWords(state) : undefined,
  );
  // Someone who kept up their lessons but not the review has not been away.
  const isBack = useAppSelector(selectStreak).current === 0 && due?.isAfterBreak;
  return (
    <Card>
      <Stack row gap="md">
        {!isCrowded && <Motif rows={SUNRISE} size={56} />}
        <Stack grow>
          <Text preset="title" heading={2}>
            {isBack ? 'Welcome back' : 'Daily review'}
          </Text>
          <Text preset="small" color="muted">
            {describe(due)}
          </Text>
        </Stack>
      </Stack>
      <Button label="Start the review" onPress={() => navigation.navigate('Review')} />
    </Card>
  );
}
