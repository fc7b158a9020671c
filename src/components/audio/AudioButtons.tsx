import Turtle from 'lucide-react-native/icons/turtle';
import type { ReactElement } from 'react';

import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { radius, size, themed } from '../theme';
import { SpeakerBadge } from './SpeakerBadge';
import type { Clip } from './useClip';

/** Replay and slow replay. A clip that failed shows the retry icon. */
export function AudioButtons({ clip, large }: { clip: Clip; large?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Stack row gap="md" justify="center">
      <Tappable
        aria-label={clip.status === 'failed' ? 'Retry audio' : 'Play audio'}
        onPress={clip.play}
      >
        <SpeakerBadge status={clip.status} size={large ? 80 : size.control} prominent />
      </Tappable>
      <Tappable aria-label="Play slowly" onPress={clip.playSlowly} style={styles.slow}>
        <Icon glyph={Turtle} color="action" size={24} />
      </Tappable>
    </Stack>
  );
}

const useStyles = themed(colors => ({
  slow: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.actionSoft,
  },
}));
