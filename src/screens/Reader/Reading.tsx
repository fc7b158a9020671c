import { FlashList } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { GlossHost } from '../../components/gloss/GlossHost';
import { actionsInBubble, actionsInSheet } from '../../components/gloss/WordActions';
import { WordListButton } from '../../components/gloss/WordListButton';
import { IconButton } from '../../components/IconButton';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { size, space } from '../../components/theme';
import { TopBar } from '../../components/TopBar';
import { useDictionary } from '../../store/words/useDictionary';
import { useJobResult } from '../../store/words/useJobResult';
import { readMessage } from '../../utils/reader/message';
import { Job } from '../../utils/steps/Job';
import { Block } from './Block';
import { Key } from './Key';

interface Props {
  text: string;
  onEdit: () => void;
  onNew: () => void;
}

export function Reading({ text, onEdit, onNew }: Props): ReactElement {
  const dictionary = useDictionary();
  const message = useJobResult(
    useMemo(() => dictionary && new Job(readMessage(text, dictionary)), [text, dictionary]),
  );

  const header = (
    <TopBar title="Message">
      <IconButton glyph={Pencil} label="Edit the text" color="action" onPress={onEdit} />
      <WordListButton actions={actionsInSheet} />
    </TopBar>
  );
  return (
    <GlossHost actions={actionsInBubble}>
      <Screen fixed header={header} footer={<Button label="Read another" onPress={onNew} />}>
        {message ? (
          <FlashList
            data={message.blocks}
            renderItem={({ item }) => <Block pieces={item} />}
            ListHeaderComponent={<Key {...message.counts} />}
            contentContainerStyle={styles.list}
            // A keyboard can scroll only what it can focus.
            tabIndex={0}
          />
        ) : (
          <Loading message="Reading" />
        )}
      </Screen>
    </GlossHost>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: size.gutter, paddingBottom: space.xl },
});
