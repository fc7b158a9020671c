import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { TopBar } from '../components/TopBar';
import { WordBrowser } from '../components/words/browser/WordBrowser';
import { WordRow } from '../components/words/WordRow';
import type { Word } from '../utils/course/word';
import type { Hit } from '../utils/search/wordSearch';

const LinkedWordRow = memo(function LinkedWordRow(hit: Hit<Word>): ReactElement {
  const navigation = useNavigation();
  return (
    <WordRow {...hit} onPress={() => navigation.navigate('WordDetail', { id: hit.word.id })} />
  );
});

const renderWord = (hit: Hit<Word>) => <LinkedWordRow {...hit} />;

export function Vocabulary(): ReactElement {
  return <WordBrowser header={<TopBar kind="tab" title="Words" />} renderWord={renderWord} />;
}
