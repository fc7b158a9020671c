import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/podcasts/OfflineNotice';
import { PlayButton } from '../../components/podcasts/PlayButton';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { size } from '../../components/theme';
import { selectOnline } from '../../store/device';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { skipEpisode } from '../../store/podcasts/playback';
import { selectCanControl, selectStatus } from '../../store/podcasts/selectors';
import { SKIP_SECONDS } from '../../utils/podcasts/controls';
import type { PlayableEpisode } from '../../utils/podcasts/listing';
import { SeekBar } from './SeekBar';
import { SpeedPicker } from './SpeedPicker';

interface SkipProps {
  episode: PlayableEpisode;
  back?: boolean;
  disabled: boolean;
}

function Skip({ episode, back, disabled }: SkipProps): ReactElement {
  const dispatch = useAppDispatch();
  const color = disabled ? 'edge' : 'ink';
  return (
    <Tappable
      aria-label={`${back ? 'Back' : 'Forward'} ${SKIP_SECONDS} seconds`}
      disabled={disabled}
      onPress={() => dispatch(skipEpisode(episode, back ? -SKIP_SECONDS : SKIP_SECONDS))}
      style={styles.skip}
    >
      <Icon glyph={back ? RotateCcw : RotateCw} color={color} size={40} />
      <Text preset="label" color={color} allowFontScaling={false} style={styles.seconds}>
        {SKIP_SECONDS}
      </Text>
    </Tappable>
  );
}

export function Controls({ episode }: { episode: PlayableEpisode }): ReactElement {
  const disabled = !useAppSelector(state => selectCanControl(state, episode.id));
  const streamFailed = useAppSelector(
    state => selectOnline(state) && selectStatus(state, episode.id) === 'failed',
  );
  const saveFailed = useAppSelector(state => state.player.saveFailed);

  return (
    <Stack gap="xs">
      <OfflineNotice />
      {streamFailed && (
        <Notice tone="error">The audio did not load. Retry to go on from here.</Notice>
      )}
      {saveFailed && (
        <Notice tone="error">Your place was not saved. Check that the device has room.</Notice>
      )}
      <SeekBar episode={episode} disabled={disabled} />
      <Stack row gap="xl" justify="center">
        <Skip episode={episode} back disabled={disabled} />
        <PlayButton episode={episode} prominent />
        <Skip episode={episode} disabled={disabled} />
      </Stack>
      <SpeedPicker />
    </Stack>
  );
}

const styles = StyleSheet.create({
  skip: { width: size.control, height: size.control, alignItems: 'center' },
  seconds: { position: 'absolute', fontSize: 12 },
});
