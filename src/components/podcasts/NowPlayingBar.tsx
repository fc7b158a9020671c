import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { selectOnline } from '../../store/device';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { closeEpisode } from '../../store/podcasts/playback';
import type { NowPlaying } from '../../store/podcasts/slice';
import { clockTime } from '../../utils/podcasts/time';
import { IconButton } from '../IconButton';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { space } from '../theme';
import { PlayButton } from './PlayButton';

function describe({ status, positionSec, showTitle }: NowPlaying, online: boolean): string {
  if (!online && status !== 'playing') return 'Offline. Connect to listen.';
  if (status === 'failed') return 'The audio did not load.';
  return `${status === 'loading' ? 'Loading' : clockTime(positionSec)} · ${showTitle}`;
}

/** The way back to the episode in progress, and to pause it, from elsewhere in the app. */
export function NowPlayingBar(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const now = useAppSelector(state => state.player.now);
  const online = useAppSelector(selectOnline);
  if (!now) return null;

  return (
    <Stack row gap="xs" role="region" aria-label="Now playing" style={styles.bar}>
      <Tappable
        aria-label={`Open the player: ${now.title}`}
        onPress={() => navigation.navigate('EpisodePlayer', { id: now.id })}
        style={styles.title}
      >
        <Text preset="label" numberOfLines={1}>
          {now.title}
        </Text>
        <Text preset="small" color="muted" numberOfLines={1}>
          {describe(now, online)}
        </Text>
      </Tappable>
      <PlayButton episode={now} />
      <IconButton
        glyph={X}
        label="Stop listening"
        color="muted"
        onPress={() => dispatch(closeEpisode())}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ bar: { marginRight: -space.md }, title: { flex: 1 } });
