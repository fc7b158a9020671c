import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import {
  selectDuration,
  selectIsFinished,
  selectIsUnavailable,
  selectPosition,
} from '../../store/podcasts/selectors';
import type { RootState } from '../../store/types';
import { isPlayable, type EpisodeListing } from '../../utils/podcasts/listing';
import { roughTime } from '../../utils/podcasts/time';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';

const FINISHED = 'Finished';

function describe(state: RootState, episode: EpisodeListing): string | undefined {
  if (!isPlayable(episode) || selectIsUnavailable(state, episode.id))
    return "On the publisher's site";
  const positionSec = selectPosition(state, episode.id);
  const durationSec = selectDuration(state, episode);
  if (positionSec > 0) {
    return durationSec ? `${roughTime(durationSec - positionSec)} left` : 'Started';
  }
  if (selectIsFinished(state, episode.id)) return FINISHED;
  return durationSec ? roughTime(durationSec) : undefined;
}

/** How long an episode is, or how far the learner has got with it. */
export function Standing({ episode }: { episode: EpisodeListing }): ReactElement | null {
  const standing = useAppSelector(state => describe(state, episode));
  if (!standing) return null;
  const isFinished = standing === FINISHED;
  return (
    <Stack row gap="xs">
      {isFinished && <Icon glyph={Check} color="correct" size={16} />}
      <Text preset="small" color={isFinished ? 'correct' : 'muted'} style={styles.text}>
        {standing}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
