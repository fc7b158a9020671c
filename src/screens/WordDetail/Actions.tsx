import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { useSaveButton } from '../../components/words/useSaveButton';
import { DeckSheet } from './DeckSheet';

export function Actions({ wordId }: { wordId: string }): ReactElement {
  const { isSaved, error, button } = useSaveButton(wordId);
  const [choosesDeck, setChoosesDeck] = useState(false);

  return (
    <>
      {error !== undefined && <Notice tone="error">{error}</Notice>}
      <Stack row wrap gap="md">
        <Button
          label="Add to deck"
          kind="secondary"
          onPress={() => setChoosesDeck(true)}
          style={styles.action}
        />
        <Button {...button} kind={isSaved ? 'secondary' : 'primary'} style={styles.action} />
      </Stack>
      {choosesDeck && <DeckSheet wordId={wordId} onClose={() => setChoosesDeck(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '40%' } });
