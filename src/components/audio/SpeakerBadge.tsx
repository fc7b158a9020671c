import AudioLines from 'lucide-react-native/icons/audio-lines';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { radius, useColors } from '../theme';
import type { Clip } from './useClip';

const GLYPHS = { idle: Volume2, playing: AudioLines, failed: RotateCw };

interface Props {
  status: Clip['status'];
  size: number;
  /** Filled, where listening is the task. */
  prominent?: boolean;
}

export function SpeakerBadge({ status, size, prominent }: Props): ReactElement {
  const colors = useColors();
  const failed = status === 'failed';
  const filled = prominent || status === 'playing';
  const backgroundColor = colors[failed ? 'viburnumSoft' : filled ? 'action' : 'actionSoft'];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon
        glyph={GLYPHS[status]}
        color={failed ? 'viburnum' : filled ? 'onAction' : 'action'}
        size={size * 0.48}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
