import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { size, useColors } from '../../components/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { seekEpisode } from '../../store/podcasts/playback';
import { selectDuration, selectPosition } from '../../store/podcasts/selectors';
import { Slider } from '../../utils/platform/slider';
import type { PlayableEpisode } from '../../utils/podcasts/listing';
import { clockTime, spokenTime } from '../../utils/podcasts/time';

const STRIDE_SEC = 5;

const Time = ({ seconds }: { seconds: number | null }) => (
  <Text aria-hidden preset="small" color="muted" style={styles.time}>
    {seconds === null ? '–:––' : clockTime(seconds)}
  </Text>
);

interface Props {
  episode: PlayableEpisode;
  disabled: boolean;
}

export function SeekBar({ episode, disabled }: Props): ReactElement {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const positionSec = useAppSelector(state => selectPosition(state, episode.id));
  const durationSec = useAppSelector(state => selectDuration(state, episode));
  const [draggedSec, setDraggedSec] = useState<number>();
  const shownSec = draggedSec ?? positionSec;
  const isFixed = disabled || durationSec === null;

  return (
    <Stack row gap="md">
      <Time seconds={shownSec} />
      <Stack grow>
        <Slider
          label="Position"
          value={durationSec === null ? 0 : shownSec}
          max={durationSec ?? 1}
          valueText={spokenTime(shownSec) + (durationSec ? ` of ${spokenTime(durationSec)}` : '')}
          stride={STRIDE_SEC}
          disabled={isFixed}
          height={size.target}
          color={isFixed ? colors.edge : colors.action}
          trackColor={colors.line}
          onSlide={seconds => setDraggedSec(Math.round(seconds))}
          onSet={seconds => {
            setDraggedSec(undefined);
            dispatch(seekEpisode(episode, seconds));
          }}
        />
      </Stack>
      <Time seconds={durationSec} />
    </Stack>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });
