import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { singleTap } from '../singleTap';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { radius, space, useColors } from '../theme';
import type { SayItState } from './useSayIt';

const LABELS: Record<SayItState['status'], string> = {
  idle: 'Say it',
  starting: 'Say it',
  recording: 'Stop',
  recorded: 'Say it again',
  failed: 'Say it',
};

interface Props {
  sayIt: SayItState;
  size: number;
  /** Filled, where speaking is the task. */
  prominent?: boolean;
  /** Where its label is written, if anywhere. */
  label?: 'beside' | 'below';
}

/** One button starts and stops a recording, so that the focus stays on it. */
export function RecordButton({ sayIt, size, prominent, label }: Props): ReactElement {
  const colors = useColors();
  const { status, toggle } = sayIt;
  const isRecording = status === 'recording';
  const fill = isRecording ? 'viburnum' : prominent ? 'action' : 'actionSoft';
  const mark = fill === 'actionSoft' ? 'action' : 'onAction';
  return (
    <Tappable
      aria-label={isRecording ? 'Stop recording' : LABELS[status]}
      accessibilityHint={isRecording ? undefined : 'Records you, to compare with the model'}
      aria-busy={status === 'starting'}
      onPress={singleTap(toggle)}
      style={[styles.button, label === 'beside' && styles.beside]}
    >
      <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}>
        {status === 'starting' ? (
          <ActivityIndicator aria-hidden color={colors[mark]} />
        ) : isRecording ? (
          <Icon glyph={Square} color={mark} fill={mark} size={size * 0.36} />
        ) : (
          <Icon glyph={Mic} color={mark} size={size * 0.48} />
        )}
      </View>
      {label && (
        <Text preset="label" color={isRecording ? 'viburnum' : 'action'}>
          {LABELS[status]}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: space.sm },
  beside: { flexDirection: 'row' },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
