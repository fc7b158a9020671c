import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { DeckNameForm } from '../../components/decks/DeckNameForm';
import { IconButton } from '../../components/IconButton';
import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { Sheet } from '../../components/sheet/Sheet';
import { useTask } from '../../components/useTask';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { deleteDeck, renameDeck, setInDeck } from '../../store/words/decks';
import { findSource } from '../../store/words/sources';
import { useSources } from '../../store/words/useSources';
import { Collection } from './Collection';

export function Deck({ navigation, route }: ScreenProps<'Deck'>): ReactElement {
  const { id } = route.params;
  const dispatch = useAppDispatch();
  const sources = useSources();
  const [sheet, setSheet] = useState<'rename' | 'delete'>();
  const close = () => setSheet(undefined);
  const rename = (name: string) => dispatch(renameDeck(id, name)).then(close);
  const deletion = useTask(() => dispatch(deleteDeck(id)).then(() => navigation.goBack()));

  if (!sources) return <Loading />;
  const deck = findSource(sources, 'deck', id);
  if (!deck) return deletion.busy ? <Loading /> : <Missing what="deck" />;

  return (
    <>
      <Collection
        source={deck}
        remove={wordId => setInDeck(id, wordId, false)}
        tools={
          <>
            <IconButton glyph={Pencil} label="Rename deck" onPress={() => setSheet('rename')} />
            <IconButton glyph={Trash} label="Delete deck" onPress={() => setSheet('delete')} />
          </>
        }
        action={
          <Button
            label="Add words"
            kind="secondary"
            onPress={() => navigation.navigate('DeckWords', { id })}
            style={styles.action}
          />
        }
      />
      {sheet === 'rename' && (
        <Sheet title="Rename deck" onClose={close}>
          <DeckNameForm initial={deck.title} action="Save name" onSubmit={rename} />
        </Sheet>
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title="Delete this deck?"
          message={`“${deck.title}” will be gone from all your devices. Its words keep their place in your reviews.`}
          confirmLabel="Delete deck"
          cancelLabel="Keep deck"
          busy={deletion.busy}
          error={deletion.error}
          onConfirm={deletion.run}
          onCancel={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
