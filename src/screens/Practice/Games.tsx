import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { usePuzzleAhead } from '../../components/games/nextPuzzle';
import { Picker } from '../../components/Picker';
import { Stack } from '../../components/Stack';
import { Motif } from '../../components/stitch/Motif';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { radius, space, themed } from '../../components/theme';
import { unitOption } from '../../components/words/unitOption';
import { usePart } from '../../store/course/usePart';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentUnit } from '../../store/progress/selectors';
import { selectReachedUnits, selectWordsByUnit } from '../../store/words/selectors';
import { GRID, PAIRS } from './pictures';

const GAMES = [
  { route: 'WordMatch', title: 'Word Match', detail: 'Six quick pairs', picture: PAIRS },
  { route: 'Crossword', title: 'Crossword', detail: 'From English clues', picture: GRID },
] as const;

/** Larger text makes the tiles wider, until they stand one above the other. */
const TILE_WIDTH = 128;

export function Games(): ReactElement | null {
  const navigation = useNavigation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const units = useAppSelector(selectReachedUnits);
  const current = useAppSelector(selectCurrentUnit);
  const [chosenId, setChosenId] = useState<string>();
  const unit = units.find(({ id }) => id === chosenId) ?? current;
  const lexicon = usePart('lexicon');
  const byUnit = useAppSelector(state => lexicon && selectWordsByUnit(state, lexicon));
  usePuzzleAhead(unit && byUnit?.get(unit.id));
  if (!unit) return null;

  return (
    <Stack gap="sm">
      <Stack row wrap gap="sm" justify="space-between">
        <Text preset="overline" color="muted" heading={2}>
          Games
        </Text>
        <Picker
          label="Unit for games"
          options={units.map(unitOption).reverse()}
          value={unit.id}
          onChange={setChosenId}
        />
      </Stack>
      <Stack row wrap gap="sm" align="stretch">
        {GAMES.map(({ route, title, detail, picture }) => (
          <Tappable
            key={route}
            onPress={() => navigation.navigate(route, { unitId: unit.id })}
            style={[styles.game, { flexBasis: TILE_WIDTH * fontScale }]}
          >
            <Motif rows={picture} size={52} />
            <Stack>
              <Text preset="heading" center>
                {title}
              </Text>
              <Text preset="small" color="muted" center>
                {detail}
              </Text>
            </Stack>
          </Tappable>
        ))}
      </Stack>
    </Stack>
  );
}

const useStyles = themed(colors => ({
  game: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
