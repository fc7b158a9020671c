import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import { useState, type Dispatch, type ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { UkrainianField } from '../../components/keyboard/UkrainianField';
import { useTyping } from '../../components/keyboard/useTyping';
import type { Clue } from '../../utils/crossword/puzzle';
import { entriesOf, lettersOf, type Move, type Solving } from '../../utils/crossword/solving';
import { Keys } from './Keys';
import { describeRemark, lengthOf, spokenClue } from './wording';

/** Leaves room for stress marks, and for a slip. */
const MAX_LENGTH = 24;

function problemWith(text: string, clue: Clue): string | undefined {
  const letters = lettersOf(text);
  if (!letters) return describeRemark({ kind: 'foreign' }).text;
  return letters.length === clue.squares.length ? undefined : `This word has ${lengthOf(clue)}`;
}

interface Props {
  state: Solving;
  send: Dispatch<Move>;
}

/** Takes the whole answer to the current clue. */
export function AnswerField({ state, send }: Props): ReactElement {
  const { clue } = state;
  const typing = useTyping(MAX_LENGTH);
  const [refused, setRefused] = useState<string>();

  function enter() {
    if (problemWith(typing.text, clue)) return setRefused(typing.text);
    send({ type: 'answered', text: typing.text });
    typing.clear();
  }

  return (
    <>
      <UkrainianField
        {...typing.field}
        label={spokenClue(clue)}
        placeholder={entriesOf(state, clue)
          .map(({ letter }) => letter || '_')
          .join(' ')}
        error={refused === typing.text ? problemWith(refused, clue) : undefined}
        enterKeyHint="next"
        onSubmitEditing={enter}
      >
        <IconButton glyph={CornerDownLeft} label="Enter answer" color="action" onPress={enter} />
      </UkrainianField>
      <Keys {...typing.keys} />
    </>
  );
}
