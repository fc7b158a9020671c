import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { PhraseMatches } from '../components/phrasebook/PhraseMatches';
import { TopBar } from '../components/TopBar';
import { WordBrowser } from '../components/words/browser/WordBrowser';
import type { Listed } from '../components/words/WordList';
import { WordRow } from '../components/words/WordRow';

const LinkedWordRow = memo(function LinkedWordRow(hit: Listed): ReactElement {
  const navigation = useNavigation();
  return (
    <WordRow {...hit} onPress={() => navigation.navigate('WordDetail', { id: hit.word.id })} />
  );
});

const renderWord = (hit: Listed) => <LinkedWordRow {...hit} />;

/** What the title and the button's label need side by side, at the usual size of text. */
const ROOM_FOR_LABEL = 300;

function ReaderButton(): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const props = { label: 'Read a message', onPress: () => navigation.navigate('Reader') };
  return width / fontScale < ROOM_FOR_LABEL ? (
    <IconButton {...props} glyph={MessageSquareText} color="action" />
  ) : (
    <Button {...props} kind="quiet" />
  );
}

const renderPhrases = (query: string) => <PhraseMatches query={query} />;

export function Vocabulary(): ReactElement {
  const header = (
    <TopBar kind="tab" title="Words">
      <ReaderButton />
    </TopBar>
  );
  return <WordBrowser header={header} renderLead={renderPhrases} renderWord={renderWord} />;
}
