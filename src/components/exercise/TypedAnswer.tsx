import type { ReactElement } from 'react';

import { kindOf } from '../../utils/exercise/kinds';
import { UkrainianField } from '../keyboard/UkrainianField';
import { useField } from '../keyboard/useTyping';
import type { AnsweringProps } from './answering';
import { Gaps } from './Gaps';

export function TypedAnswer({ exercise, draft, onSubmit, verdict }: AnsweringProps): ReactElement {
  const field = useField(draft);
  const { frame } = kindOf(exercise);
  return (
    <>
      {frame && <Gaps frame={frame} answer={field.value ?? ''} verdict={verdict} />}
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
