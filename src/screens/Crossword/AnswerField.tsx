import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { UkrainianField } from '../../components/keyboard/UkrainianField';
import { useField } from '../../components/keyboard/useTyping';
import { guessesOf, type Solving } from '../../utils/crossword/solving';
import { Keys } from './Keys';
import type { Answer } from './useAnswer';
import { spokenClue } from './wording';

interface Props {
  state: Solving;
  answer: Answer;
}

/** Takes the whole answer to the current clue. */
export function AnswerField({ state, answer: { draft, refusal, enter } }: Props): ReactElement {
  const { clue } = state;
  const field = useField(draft);

  return (
    <>
      <UkrainianField
        {...field}
        label={spokenClue(clue)}
        placeholder={guessesOf(state, clue)
          .map(({ letter }) => letter || '_')
          .join(' ')}
        error={refusal?.text === field.value ? refusal?.reason : undefined}
        enterKeyHint="next"
        onSubmitEditing={enter}
      >
        <IconButton glyph={CornerDownLeft} label="Enter answer" color="action" onPress={enter} />
      </UkrainianField>
      <Keys {...draft.keys} />
    </>
  );
}
