import type { ReactElement } from 'react';

import { CardList } from '../../components/Card';
import { SourceRow } from '../../components/flashcards/SourceRow';
import { Loading } from '../../components/Loading';
import { Picker } from '../../components/Picker';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settings';
import type { Source } from '../../store/words/sources';
import { useSources } from '../../store/words/useSources';
import { ROUND_SIZE } from '../../utils/cards/round';

const DIRECTIONS = [
  {
    value: 'ukrainian',
    label: 'Ukrainian to English',
    detail: 'See and hear the word, and recall its meaning',
  },
  {
    value: 'english',
    label: 'English to Ukrainian',
    detail: 'See the meaning, and recall the word',
  },
] as const;

function DirectionPicker(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Picker
      label="Direction"
      options={DIRECTIONS}
      value={useAppSelector(state => state.settings.cardFront)}
      onChange={cardFront => dispatch(settingsChanged({ cardFront }))}
    />
  );
}

/** Chooses the words for a round. */
export function Flashcards({ navigation }: ScreenProps<'Flashcards'>): ReactElement {
  const sources = useSources();
  if (!sources) return <Loading />;

  const section = (title: string, listed: Source[]) => (
    <Section title={title}>
      <CardList>
        {listed.map(source => (
          <SourceRow
            key={`${source.kind}/${source.id}`}
            source={source}
            onPress={() => navigation.navigate('CardRound', { source: source.kind, id: source.id })}
          />
        ))}
      </CardList>
    </Section>
  );

  return (
    <Screen header={<TopBar title="Flashcards" />}>
      <Stack gap="md" align="flex-start">
        <Text color="muted">{`Choose your words. A round has up to ${ROUND_SIZE} cards, and those that are due come first.`}</Text>
        <DirectionPicker />
      </Stack>
      {section(
        'Your words',
        sources.filter(({ kind }) => kind !== 'unit'),
      )}
      {section(
        'From a unit',
        sources.filter(({ kind }) => kind === 'unit'),
      )}
    </Screen>
  );
}
