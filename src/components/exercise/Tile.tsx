import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tappable } from '../Tappable';
import { Text, UKRAINIAN_VOICE } from '../Text';
import { radius, size, space, themed } from '../theme';
import type { Tone } from './answering';

interface Props {
  word: string;
  onPress: () => void;
  disabled: boolean;
  /** It is in the answer, and has that colour. */
  placed?: Tone;
  /** It has left the bank, and only holds its place there. */
  taken?: boolean;
  /** The key that presses it on a laptop. */
  shortcut?: string;
}

export function Tile({ word, onPress, disabled, placed, taken, shortcut }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      {...UKRAINIAN_VOICE}
      aria-hidden={taken}
      aria-keyshortcuts={shortcut}
      accessibilityHint={placed ? 'Takes it out of your answer' : 'Adds it to your answer'}
      disabled={disabled || taken}
      onPress={onPress}
      style={[styles.tile, placed && styles[placed], taken && styles.taken]}
    >
      <View style={taken && styles.unseen}>
        <Text preset="ukrainian" center>
          {word}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themed(colors => ({
  tile: {
    minHeight: size.target + space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: colors.edge,
    backgroundColor: colors.surface,
  },
  action: { borderColor: colors.action, backgroundColor: colors.actionSoft },
  correct: { borderColor: colors.correct, backgroundColor: colors.correctSoft },
  viburnum: { borderColor: colors.viburnum, backgroundColor: colors.viburnumSoft },
  taken: { borderColor: colors.sunken, backgroundColor: colors.sunken },
  unseen: { opacity: 0 },
}));
