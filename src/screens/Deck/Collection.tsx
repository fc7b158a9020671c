import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptySource } from '../../components/flashcards/EmptySource';
import { useSourceSummary } from '../../components/flashcards/useSourceSummary';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { TopBar } from '../../components/TopBar';
import { useTask } from '../../components/useTask';
import { WordList } from '../../components/words/WordList';
import { WordRow } from '../../components/words/WordRow';
import { useAppDispatch } from '../../store/hooks';
import type { Thunk } from '../../store/types';
import type { Source } from '../../store/words/sources';
import type { WordInBrief } from '../../utils/course/word';
import { inAlphabeticalOrder } from '../../utils/words/order';

interface Props {
  source: Source;
  remove: (wordId: string) => Thunk;
  /** For the top bar. */
  tools?: ReactNode;
  /** Beside the main action. */
  action?: ReactNode;
}

function Member({ word, remove }: { word: WordInBrief } & Pick<Props, 'remove'>): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const removal = useTask(() => dispatch(remove(word.id)));
  return (
    <>
      <WordRow word={word} onPress={() => navigation.navigate('WordDetail', { id: word.id })}>
        <IconButton glyph={X} color="muted" label={`Remove ${word.lemma}`} onPress={removal.run} />
      </WordRow>
      {removal.error !== undefined && <Notice tone="error">{removal.error}</Notice>}
    </>
  );
}

/** The words that a learner has gathered in one place. */
export function Collection({ source, remove, tools, action }: Props): ReactElement {
  const navigation = useNavigation();
  const summary = useSourceSummary(source);
  const { kind, id, title, words } = source;
  const items = useMemo(() => inAlphabeticalOrder(words).map(word => ({ word })), [words]);

  const heading = (
    <Stack style={styles.heading}>
      <Text preset="display" heading={1}>
        {title}
      </Text>
      {words.length > 0 && <Text color="muted">{summary}</Text>}
    </Stack>
  );
  const footer = (
    <Stack row wrap gap="md">
      {action}
      <Button
        label="Practise"
        onPress={() => navigation.navigate('CardRound', { source: kind, id })}
        style={styles.action}
      />
    </Stack>
  );

  return (
    <Screen
      fixed
      header={
        <TopBar>
          <Stack grow />
          {tools}
        </TopBar>
      }
      footer={words.length > 0 && footer}
    >
      <WordList
        items={items}
        header={heading}
        empty={<EmptySource source={source} />}
        renderWord={({ word }) => <Member key={word.id} word={word} remove={remove} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: space.md },
  action: { flexGrow: 1 },
});
