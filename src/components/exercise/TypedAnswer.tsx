import type { ReactElement } from 'react';

import { kindOf } from '../../utils/exercise/kinds';
import { isDontKnow } from '../../utils/grading/grade';
import { fillGaps } from '../../utils/grading/readings';
import { removeStress } from '../../utils/text/script';
import { UkrainianField } from '../keyboard/UkrainianField';
import { useField } from '../keyboard/useTyping';
import type { AnsweringProps } from './answering';
import { Gaps } from './Gaps';

/** A word's first letter and length rule out the synonyms that a gap's answers cannot list. */
const outlineOf = (word: string): string => removeStress(word).replace(/(?!^)./g, '\u202f_');

export function TypedAnswer({ exercise, draft, onSubmit, verdict }: AnsweringProps): ReactElement {
  const field = useField(draft);
  const { frame } = kindOf(exercise);
  const blanks = frame && fillGaps(frame, exercise.accepted[0] ?? '').map(outlineOf);
  return (
    <>
      {frame && (
        <Gaps
          exercise={exercise}
          frame={frame}
          blanks={blanks}
          answer={field.value ?? ''}
          verdict={verdict}
        />
      )}
      {!isDontKnow(verdict) && (
        <UkrainianField
          {...field}
          label="Your answer"
          hideLabel
          editable={!verdict}
          // A sentence wraps, so that all of it can be read back. Enter still checks it.
          multiline={!frame}
          blurOnSubmit
          enterKeyHint="done"
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
}
