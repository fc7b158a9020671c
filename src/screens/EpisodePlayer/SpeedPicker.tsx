import type { ReactElement } from 'react';

import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { radius, space, themed } from '../../components/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeSpeed } from '../../store/podcasts/playback';
import { SPEEDS } from '../../utils/podcasts/controls';

export function SpeedPicker(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(state => state.settings.episodeSpeed);
  return (
    <Stack row gap="sm" justify="center" role="radiogroup" aria-label="Speed">
      {SPEEDS.map(speed => (
        <Tappable
          key={speed}
          role="radio"
          aria-checked={speed === chosen}
          onPress={() => dispatch(changeSpeed(speed))}
        >
          <Stack style={[styles.speed, speed === chosen && styles.chosen]}>
            <Text preset="label" color={speed === chosen ? 'action' : 'muted'} center>
              {`${speed}×`}
            </Text>
          </Stack>
        </Tappable>
      ))}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  speed: {
    minWidth: 68,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.actionSoft },
}));
