import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { useTask } from '../../components/useTask';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsSaved, setSaved } from '../../store/words/saved';
import { DeckSheet } from './DeckSheet';

export function Actions({ wordId }: { wordId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector(state => selectIsSaved(state, wordId));
  const toggle = useTask(() => dispatch(setSaved(wordId, !isSaved)));
  const [choosesDeck, setChoosesDeck] = useState(false);

  return (
    <>
      {toggle.error !== undefined && <Notice tone="error">{toggle.error}</Notice>}
      <Stack row wrap gap="md">
        <Button
          label="Add to deck"
          kind="secondary"
          onPress={() => setChoosesDeck(true)}
          style={styles.action}
        />
        <Button
          label={isSaved ? 'Saved' : 'Save'}
          spokenLabel={isSaved ? 'Saved. Remove from saved words' : undefined}
          kind={isSaved ? 'secondary' : 'primary'}
          icon={isSaved ? BookmarkCheck : Bookmark}
          onPress={toggle.run}
          style={styles.action}
        />
      </Stack>
      {choosesDeck && <DeckSheet wordId={wordId} onClose={() => setChoosesDeck(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '40%' } });
