import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pressable, type PressableProps } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { useColors, variant, type ColorName } from '../../components/theme';
import type { Guess } from '../../utils/crossword/solving';

export type Emphasis = 'none' | 'clue' | 'cursor';

interface Props {
  guess: Guess;
  side: number;
  number?: number;
  emphasis?: Emphasis;
  /** Makes it a button. */
  button?: Omit<PressableProps, 'children'>;
}

function lookOf({ mark }: Guess, emphasis: Emphasis): { fill: ColorName; text: ColorName } {
  const isWrong = mark === 'wrong';
  if (emphasis === 'cursor') return { fill: isWrong ? 'viburnum' : 'action', text: 'onAction' };
  if (isWrong) return { fill: 'viburnumSoft', text: 'viburnum' };
  return { fill: emphasis === 'clue' ? 'actionSoft' : 'surface', text: 'ink' };
}

/** A wrong letter is struck through, and a revealed one has a knot in its corner. */
export function SquareFace({
  guess,
  side,
  number,
  emphasis = 'none',
  button,
}: Props): ReactElement {
  const colors = useColors();
  const { fill, text } = lookOf(guess, emphasis);
  const numberSize = Math.max(8, side * 0.28);
  const borderColor = colors[emphasis === 'none' ? 'edge' : 'action'];
  // One more than the side, so that neighbours share an edge.
  const face = variant(`square ${side} ${colors[fill]} ${borderColor} ${guess.mark}`, () => ({
    width: side + 1,
    height: side + 1,
    overflow: guess.mark === 'wrong' ? ('hidden' as const) : undefined,
    backgroundColor: colors[fill],
    borderColor,
  }));
  const content = (
    <>
      {number !== undefined && (
        <Text
          preset="small"
          color={text}
          allowFontScaling={false}
          style={[styles.number, { fontSize: numberSize, lineHeight: numberSize * 1.1 }]}
        >
          {number}
        </Text>
      )}
      {guess.letter !== '' && (
        <Text
          preset="ukrainian"
          color={text}
          allowFontScaling={false}
          style={{ fontSize: side * 0.56, lineHeight: side * 0.84 }}
        >
          {guess.letter.toUpperCase()}
        </Text>
      )}
      {guess.mark && (
        <View
          style={
            guess.mark === 'wrong'
              ? [styles.strike, { backgroundColor: colors[text] }]
              : [styles.knot, { backgroundColor: colors.sunflower }]
          }
        />
      )}
    </>
  );
  return button ? (
    <Pressable {...button} style={[styles.face, face, button.style]}>
      {content}
    </Pressable>
  ) : (
    <View aria-hidden style={[styles.face, face]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'flex-end', borderWidth: 1 },
  number: { position: 'absolute', top: 0, left: 1 },
  strike: {
    position: 'absolute',
    top: '48%',
    width: '150%',
    height: 1,
    transform: [{ rotate: '-45deg' }],
  },
  knot: { position: 'absolute', top: 2, right: 2, width: 5, height: 5, borderRadius: 3 },
});
