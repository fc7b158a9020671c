import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { DeckNameForm } from '../../components/decks/DeckNameForm';
import { Tick } from '../../components/decks/Tick';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheet/Sheet';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useTask } from '../../components/useTask';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { createDeck, selectDecks, setInDeck, type Deck } from '../../store/words/decks';

interface Props {
  wordId: string;
  onClose: () => void;
}

function DeckChoice({ deck, wordId }: { deck: Deck; wordId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const checked = deck.wordIds.includes(wordId);
  const toggle = useTask(() => dispatch(setInDeck(deck.id, wordId, !checked)));
  return (
    <>
      <Tappable
        role="checkbox"
        aria-checked={checked}
        onPress={() => toggle.run()}
        style={styles.choice}
      >
        <Tick checked={checked} />
        <Stack grow>
          <Text preset="heading">{deck.name}</Text>
        </Stack>
      </Tappable>
      {toggle.error !== undefined && <Notice tone="error">{toggle.error}</Notice>}
    </>
  );
}

/** Puts a word into decks and takes it out, or starts a deck with it. */
export function DeckSheet({ wordId, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const decks = useAppSelector(selectDecks);
  const [isNaming, setNaming] = useState(decks.length === 0);
  const create = async (name: string) => {
    await dispatch(createDeck(name, [wordId]));
    setNaming(false);
  };

  return (
    <Sheet title={isNaming ? 'Add to a new deck' : 'Add to deck'} onClose={onClose}>
      {isNaming ? (
        <DeckNameForm action="Create deck" onSubmit={create} />
      ) : (
        <>
          <CardList>
            {decks.map(deck => (
              <DeckChoice key={deck.id} deck={deck} wordId={wordId} />
            ))}
          </CardList>
          <Stack gap="md">
            <Button label="New deck" kind="secondary" icon={Plus} onPress={() => setNaming(true)} />
            <Button label="Done" onPress={onClose} />
          </Stack>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
});
