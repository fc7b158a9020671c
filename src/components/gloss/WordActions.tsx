import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useSaveButton } from '../words/useSaveButton';
import { useAppSelector } from '../../store/hooks';
import { selectWordsById } from '../../store/words/selectors';
import { useDictionary } from '../../store/words/useDictionary';
import { useWordList } from '../../store/words/useWordList';
import type { WordInBrief } from '../../utils/course/word';
import type { PlacedGloss } from '../../utils/gloss/lookUp';
import { normalize } from '../../utils/grading/normalize';
import { meaningOf } from '../../utils/words/describe';
import type { GlossActions } from './context';

interface Props {
  gloss: PlacedGloss;
  /** Opens a word's own screen. */
  onOpen?: (word: WordInBrief) => void;
}

function Buttons({ word, onOpen }: Pick<Props, 'onOpen'> & { word: WordInBrief }): ReactElement {
  const { error, button } = useSaveButton(word.id);
  return (
    <>
      {error !== undefined && <Notice tone="error">{error}</Notice>}
      <Stack row wrap>
        <Button {...button} kind="quiet" />
        {onOpen && <Button label="Look up" kind="quiet" onPress={() => onOpen(word)} />}
      </Stack>
    </>
  );
}

/** Saves the word that was tapped. Where it could be either of two, each can be saved. */
function WordActions({ gloss, onOpen }: Props): ReactElement[] {
  const list = useWordList();
  const dictionary = useDictionary();
  const byId = useAppSelector(state => list && selectWordsById(state, list));
  const ids = gloss.lexemeId
    ? [gloss.lexemeId]
    : dictionary?.lookUp(normalize(gloss.word)).map(({ lexeme }) => lexeme.id);
  const words = gloss.meaning ? [...new Set(ids)].flatMap(id => byId?.get(id) ?? []) : [];

  return words.map(word => (
    <Stack key={word.id}>
      {words.length > 1 && <Text preset="small">{`${word.stressed}: ${meaningOf(word)}`}</Text>}
      <Buttons word={word} onOpen={onOpen} />
    </Stack>
  ));
}

function WithLookUp({ gloss }: Pick<Props, 'gloss'>): ReactElement {
  const navigation = useNavigation();
  return (
    <WordActions gloss={gloss} onOpen={({ id }) => navigation.navigate('WordDetail', { id })} />
  );
}

export const actionsInBubble: GlossActions = gloss => <WithLookUp gloss={gloss} />;

/** The sheet has no "Look up", since it would stay open over the word's own screen. */
export const actionsInSheet: GlossActions = gloss => <WordActions gloss={gloss} />;
