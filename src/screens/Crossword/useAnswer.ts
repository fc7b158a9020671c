import { useEffect, useState, type Dispatch } from 'react';

import type { Draft } from '../../components/keyboard/draft';
import { useDraft } from '../../components/keyboard/useTyping';
import type { Clue } from '../../utils/crossword/puzzle';
import { lettersOf, type Move } from '../../utils/crossword/solving';
import { describeRemark, lengthOf } from './wording';

/** Leaves room for stress marks, and for a slip. */
const MAX_LENGTH = 24;

function problemWith(text: string, clue: Clue): string | undefined {
  const letters = lettersOf(text);
  if (!letters) return describeRemark({ kind: 'foreign' }).text;
  return letters.length === clue.squares.length ? undefined : `This word has ${lengthOf(clue)}`;
}

export interface Answer {
  draft: Draft;
  /** The text that `enter` last refused, and why. */
  refusal?: { text: string; reason: string };
  /** Puts the draft in the clue's squares if it fits them, and tells whether it did. */
  enter: () => boolean;
}

/** The whole word that is being typed for a clue. Another clue starts with an empty draft. */
export function useAnswer(clue: Clue, send: Dispatch<Move>): Answer {
  const draft = useDraft(MAX_LENGTH);
  const [refusal, setRefusal] = useState<Answer['refusal'] & { clue: Clue }>();
  useEffect(() => draft.clear(), [draft, clue]);

  function enter() {
    const { text } = draft.read();
    const reason = problemWith(text, clue);
    setRefusal(reason === undefined ? undefined : { clue, text, reason });
    if (reason !== undefined) return false;
    send({ type: 'answered', text });
    draft.clear();
    return true;
  }

  return { draft, refusal: refusal?.clue === clue ? refusal : undefined, enter };
}
