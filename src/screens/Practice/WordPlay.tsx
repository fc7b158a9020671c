import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { usePuzzleAhead } from '../../components/games/nextPuzzle';
import { Picker } from '../../components/Picker';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { unitOption } from '../../components/words/unitOption';
import { useWordList } from '../../store/words/useWordList';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentUnit } from '../../store/progress/selectors';
import { selectReachedUnits, selectWordsByUnit } from '../../store/words/selectors';
import { CARDS, GRID, PAIRS } from './pictures';
import { Tile } from './Tile';

const GAMES = [
  { route: 'WordMatch', title: 'Word Match', picture: PAIRS },
  { route: 'Crossword', title: 'Crossword', picture: GRID },
] as const;

export function WordPlay(): ReactElement {
  const navigation = useNavigation();
  const units = useAppSelector(selectReachedUnits);
  const current = useAppSelector(selectCurrentUnit);
  const [chosenId, setChosenId] = useState<string>();
  const unit = units.find(({ id }) => id === chosenId) ?? current;
  const list = useWordList();
  const byUnit = useAppSelector(state => list && selectWordsByUnit(state, list));
  usePuzzleAhead(unit && byUnit?.get(unit.id));

  return (
    <Section title="Play with words">
      <Stack row wrap gap="sm" align="stretch">
        <Tile
          title="Flashcards"
          picture={CARDS}
          onPress={() => navigation.navigate('Flashcards')}
        />
        {unit &&
          GAMES.map(({ route, ...game }) => (
            <Tile
              key={route}
              {...game}
              onPress={() => navigation.navigate(route, { unitId: unit.id })}
            />
          ))}
      </Stack>
      {unit && units.length > 1 && (
        <Stack row wrap gap="sm" justify="space-between">
          <Text preset="small" color="muted">
            Unit for games
          </Text>
          <Picker
            label="Unit for games"
            options={units.map(unitOption).reverse()}
            value={unit.id}
            onChange={setChosenId}
          />
        </Stack>
      )}
    </Section>
  );
}
