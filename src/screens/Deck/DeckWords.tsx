import { memo, useCallback, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Tick } from '../../components/decks/Tick';
import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { useTask } from '../../components/useTask';
import { WordBrowser } from '../../components/words/browser/WordBrowser';
import { WordRow } from '../../components/words/WordRow';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsInDeck, setInDeck } from '../../store/words/decks';
import { findSource } from '../../store/words/sources';
import { useSources } from '../../store/words/useSources';
import type { WordInBrief } from '../../utils/course/word';
import type { Hit } from '../../utils/search/wordSearch';
import { countOf } from '../../utils/text/count';

const Candidate = memo(function Candidate({
  deckId,
  ...hit
}: Hit<WordInBrief> & { deckId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const checked = useAppSelector(state => selectIsInDeck(state, deckId, hit.word.id));
  const toggle = useTask(() => dispatch(setInDeck(deckId, hit.word.id, !checked)));
  return (
    <>
      <WordRow
        {...hit}
        role="checkbox"
        aria-checked={checked}
        leading={<Tick checked={checked} />}
        onPress={() => toggle.run()}
      />
      {toggle.error !== undefined && <Notice tone="error">{toggle.error}</Notice>}
    </>
  );
});

/** Ticks words into a deck. Each tick is saved as it is made. */
export function DeckWords({ navigation, route }: ScreenProps<'DeckWords'>): ReactElement {
  const { id } = route.params;
  const sources = useSources();
  const renderWord = useCallback(
    (hit: Hit<WordInBrief>) => <Candidate key={hit.word.id} deckId={id} {...hit} />,
    [id],
  );

  if (!sources) return <Loading />;
  const deck = findSource(sources, 'deck', id);
  if (!deck) return <Missing what="deck" />;

  const footer = (
    <>
      <Text preset="small" color="muted" center aria-live="polite">
        {`${countOf(deck.words.length, 'word')} in “${deck.title}”`}
      </Text>
      <Button label="Done" onPress={navigation.goBack} />
    </>
  );
  return (
    <WordBrowser header={<TopBar title="Add words" />} footer={footer} renderWord={renderWord} />
  );
}
