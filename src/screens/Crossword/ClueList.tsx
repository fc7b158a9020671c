import type { Dispatch, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '../../components/Card';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { radius, space, useColors } from '../../components/theme';
import type { Clue } from '../../utils/crossword/puzzle';
import { guessesOf, type Guess, type Move, type Solving } from '../../utils/crossword/solving';
import { capitalize } from '../../utils/text/script';
import { SquareFace } from './SquareFace';
import { meaningIn, spokenClue, spokenGuess } from './wording';

/** Ten of these fit a row on the narrowest phone. */
const SQUARE_SIDE = 24;

interface RowProps {
  clue: Clue;
  guesses: Guess[];
  isCurrent: boolean;
  onChoose: () => void;
}

function ClueRow({ clue, guesses, isCurrent, onChoose }: RowProps): ReactElement {
  const colors = useColors();
  const soFar = guesses.some(({ letter }) => letter)
    ? guesses.map(spokenGuess).join(', ')
    : 'Empty';
  return (
    <Tappable
      aria-label={`${spokenClue(clue)}. ${soFar}`}
      aria-current={isCurrent}
      accessibilityState={{ selected: isCurrent }}
      onPress={onChoose}
      style={[
        styles.row,
        isCurrent && { borderColor: colors.action, backgroundColor: colors.actionSoft },
      ]}
    >
      <Text>
        <Text preset="heading" color="action">{`${clue.number}  `}</Text>
        {meaningIn(clue)}
      </Text>
      <Stack row>
        {guesses.map((guess, index) => (
          <Stack key={index} style={styles.square}>
            <SquareFace guess={guess} side={SQUARE_SIDE} />
          </Stack>
        ))}
      </Stack>
    </Tappable>
  );
}

interface Props {
  state: Solving;
  send: Dispatch<Move>;
}

/** Every clue with its letters so far. With the answer field, it is the whole game without the grid. */
export function ClueList({ state, send }: Props): ReactElement[] {
  return (['across', 'down'] as const).map(direction => (
    <Section key={direction} title={capitalize(direction)}>
      <CardList>
        {state.puzzle.clues
          .filter(clue => clue.direction === direction)
          .map(clue => (
            <ClueRow
              key={clue.number}
              clue={clue}
              guesses={guessesOf(state, clue)}
              isCurrent={clue === state.clue}
              onChoose={() => send({ type: 'chose', clue })}
            />
          ))}
      </CardList>
    </Section>
  ));
}

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    paddingHorizontal: space.lg - 1.5,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  square: { width: SQUARE_SIDE },
});
