import type { ReactElement } from 'react';

import { CardList } from '../../components/Card';
import { SourceRow } from '../../components/flashcards/SourceRow';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import type { Source } from '../../store/words/sources';
import { useSources } from '../../store/words/useSources';
import { ROUND_SIZE } from '../../utils/cards/round';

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
      <Text color="muted">{`Choose your words. A round has up to ${ROUND_SIZE} cards, and those that are due come first.`}</Text>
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
