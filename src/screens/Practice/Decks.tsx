import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { DeckNameForm } from '../../components/decks/DeckNameForm';
import { SourceRow } from '../../components/flashcards/SourceRow';
import { Loading } from '../../components/Loading';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/sheet/Sheet';
import { useAppDispatch } from '../../store/hooks';
import { createDeck } from '../../store/words/decks';
import { useSources } from '../../store/words/useSources';

export function Decks(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const sources = useSources();
  const [isNaming, setNaming] = useState(false);
  if (!sources) return <Loading />;

  const create = async (name: string) => {
    const id = await dispatch(createDeck(name));
    setNaming(false);
    navigation.navigate('Deck', { id });
  };

  return (
    <Section title="Your decks">
      <CardList>
        {sources
          .filter(({ kind }) => kind !== 'unit')
          .map(source => (
            <SourceRow
              key={source.id ?? source.kind}
              source={source}
              onPress={() =>
                source.id
                  ? navigation.navigate('Deck', { id: source.id })
                  : navigation.navigate('SavedWords')
              }
            />
          ))}
      </CardList>
      <Button label="New deck" kind="secondary" icon={Plus} onPress={() => setNaming(true)} />
      {isNaming && (
        <Sheet title="New deck" onClose={() => setNaming(false)}>
          <DeckNameForm action="Create deck" onSubmit={create} />
        </Sheet>
      )}
    </Section>
  );
}
