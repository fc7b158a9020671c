import type { ReactElement } from 'react';

import { kindOf } from '../../utils/exercise/kinds';
import { fillGaps } from '../../utils/grading/readings';
import { UkrainianField } from '../keyboard/UkrainianField';
import { useField } from '../keyboard/useTyping';
import type { AnsweringProps } from './answering';
import { Gaps } from './Gaps';

export function TypedAnswer({ exercise, draft, onSubmit, verdict }: AnsweringProps): ReactElement {
  const field = useField(draft);
  const { frame } = kindOf(exercise);
  // First letters rule out the synonyms and other word orders that a gap's answers cannot list.
  const starts = frame && fillGaps(frame, exercise.accepted[0] ?? '').map(word => word.charAt(0));
  return (
    <>
      {frame && <Gaps frame={frame} starts={starts} answer={field.value ?? ''} verdict={verdict} />}
      <UkrainianField
        {...field}
        label="Your answer"
        hideLabel
        editable={!verdict}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
