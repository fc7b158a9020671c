import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pauseEpisode, playEpisode } from '../../store/podcasts/playback';
import { isRunning, selectCanControl, selectStatus } from '../../store/podcasts/selectors';
import type { PlayableEpisode } from '../../utils/podcasts/listing';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { radius, size, useColors } from '../theme';

const FACES = {
  paused: { verb: 'Play', glyph: Play },
  loading: { verb: 'Pause', glyph: Pause },
  playing: { verb: 'Pause', glyph: Pause },
  failed: { verb: 'Retry', glyph: RefreshCw },
};

const PROMINENT_SIZE = 64;

interface Props {
  episode: PlayableEpisode;
  /** The screen's main action. Any other says which episode it is for. */
  prominent?: boolean;
}

/** Plays, pauses or retries. */
export function PlayButton({ episode, prominent }: Props): ReactElement {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectStatus(state, episode.id));
  const disabled = !useAppSelector(state => selectCanControl(state, episode.id));
  const { verb, glyph } = FACES[status];
  const width = prominent ? PROMINENT_SIZE : size.target;
  const ink = disabled ? 'edge' : prominent ? 'onAction' : 'action';
  const backgroundColor = colors[disabled ? 'sunken' : prominent ? 'action' : 'actionSoft'];

  return (
    <Tappable
      aria-label={prominent ? verb : `${verb}: ${episode.title}`}
      disabled={disabled}
      onPress={() => dispatch(isRunning(status) ? pauseEpisode() : playEpisode(episode))}
      style={[styles.button, { width, height: width, backgroundColor }]}
    >
      {prominent && status === 'loading' ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        <Icon
          glyph={glyph}
          color={ink}
          fill={status === 'failed' ? undefined : ink}
          size={width * 0.42}
        />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: radius.round } });
