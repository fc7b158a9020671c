import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo, type ReactElement } from 'react';

import { PhraseMatches } from '../components/phrasebook/PhraseMatches';
import { TopBar } from '../components/TopBar';
import { TopBarAction } from '../components/TopBarAction';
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

const renderPhrases = (query: string) => <PhraseMatches query={query} />;

export function Vocabulary(): ReactElement {
  const navigation = useNavigation();
  const header = (
    <TopBar kind="tab" title="Words">
      <TopBarAction
        label="Read a message"
        glyph={MessageSquareText}
        onPress={() => navigation.navigate('Reader')}
      />
    </TopBar>
  );
  return <WordBrowser header={header} renderLead={renderPhrases} renderWord={renderWord} />;
}
