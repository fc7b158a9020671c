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
import { selectDueWords } from '../../store/review/selectors';
import { minutesFor, type DueWords } from '../../utils/review/due';
import { countOf } from '../../utils/text/count';

function describe(due: DueWords | undefined): { title: string; detail: string } {
  if (!due) return { title: 'Daily review', detail: 'Your words, in sentences' };
  const length = `About ${countOf(minutesFor(due), 'minute')}`;
  return due.isAfterBreak
    ? { title: 'Welcome back', detail: `${length} on your most useful words` }
    : { title: 'Daily review', detail: length };
}

/** It never says how many words are waiting. */
export function ReviewCard(): ReactElement {
  const navigation = useNavigation();
  const isCrowded = useIsCrowded();
  const { title, detail } = describe(
    useAppSelector(state =>
      state.progress.status === 'complete' ? selectDueWords(state) : undefined,
    ),
  );
  return (
    <Card>
      <Stack row gap="md">
        {!isCrowded && <Motif rows={SUNRISE} size={56} />}
        <Stack grow>
          <Text preset="title" heading={2}>
            {title}
          </Text>
          <Text preset="small" color="muted">
            {detail}
          </Text>
        </Stack>
      </Stack>
      <Button label="Start the review" onPress={() => navigation.navigate('Review')} />
    </Card>
  );
}
