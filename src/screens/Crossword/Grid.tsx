import { memo, useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, size, space, themed } from '../../components/theme';
import type { Puzzle } from '../../utils/crossword/puzzle';
import type { Guess, Solving } from '../../utils/crossword/solving';
import { Canvas } from './Canvas';
import { SquareFace, type Emphasis } from './SquareFace';
import { nameOf, spokenGuess } from './wording';

/** Below this the letters are too small to read, and the grid scrolls instead. */
const MIN_SIDE = 21;
const HEM = space.xs;

interface SquareProps {
  puzzle: Puzzle;
  index: number;
  guess: Guess;
  side: number;
  emphasis: Emphasis;
  onTap: (square: number) => void;
}

/** Smaller than a thumb, as in any crossword. The clue bar and the clue list do the same at full size. */
const GridSquare = memo(function GridSquare({ puzzle, index, onTap, ...face }: SquareProps) {
  const { row = 0, col = 0, number } = puzzle.squares[index] ?? {};
  const { side, emphasis, guess } = face;
  const places = puzzle.clues
    .filter(({ squares }) => squares.includes(index))
    .map(clue => `${nameOf(clue)}, letter ${clue.squares.indexOf(index) + 1}`);
  return (
    <SquareFace
      {...face}
      number={number}
      button={{
        tabIndex: emphasis === 'cursor' ? 0 : -1,
        'aria-label': `${places.join(' and ')}: ${spokenGuess(guess)}`,
        onPress: () => onTap(index),
        style: [
          layout.square,
          { top: row * side, left: col * side },
          emphasis !== 'none' && layout.raised,
        ],
      }}
    />
  );
});

interface Props {
  state: Solving;
  /** Should keep its identity, so that a letter redraws only its own squares. */
  onTap: (square: number) => void;
}

/** Takes the room that the keyboard leaves, and keeps the cursor in view if that is too little. */
export function Grid({ state: { puzzle, guesses, clue, cursor }, onTap }: Props): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [area, setArea] = useState<{ width: number; height: number }>();
  const frame = useRef<View>(null);
  // Measured before the first frame, which `onLayout` would leave without a grid.
  useLayoutEffect(() => setArea(frame.current?.getBoundingClientRect?.()), []);
  const { width = 0, height = 0 } = area ?? {};
  const fitting = Math.min(
    (width - 2 * (HEM + space.sm)) / puzzle.cols,
    (height - 2 * HEM) / puzzle.rows,
  );
  const side = Math.max(MIN_SIDE, Math.min(size.control, Math.floor(fitting)));

  const cursorY = HEM + ((puzzle.squares[cursor]?.row ?? 0) + 0.5) * side;
  const scrolls = area !== undefined && fitting < MIN_SIDE;
  const offset = Math.max(0, cursorY - height / 2);
  useEffect(() => {
    if (scrolls) scroller.current?.scrollTo({ y: offset, animated: false });
  }, [scrolls, offset]);

  return (
    <View
      ref={frame}
      testID="grid-room"
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
      style={layout.frame}
    >
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={layout.area}
      >
        {area && (
          <View role="group" aria-label="Grid" style={styles.cloth}>
            <View style={{ width: puzzle.cols * side, height: puzzle.rows * side }}>
              <Canvas puzzle={puzzle} />
              {guesses.map((guess, index) => (
                <GridSquare
                  key={index}
                  puzzle={puzzle}
                  index={index}
                  guess={guess}
                  side={side}
                  emphasis={
                    index === cursor ? 'cursor' : clue.squares.includes(index) ? 'clue' : 'none'
                  }
                  onTap={onTap}
                />
              ))}
            </View>
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const layout = StyleSheet.create({
  frame: { flex: 1 },
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  square: { position: 'absolute' },
  raised: { zIndex: 1 },
});

const useStyles = themed(colors => ({
  cloth: { padding: HEM, borderRadius: radius.sm, backgroundColor: colors.sunken },
}));
