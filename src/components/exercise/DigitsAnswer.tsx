import type { ReactElement } from 'react';

import { useField } from '../keyboard/useTyping';
import { TextField } from '../TextField';
import type { AnsweringProps } from './answering';

export function DigitsAnswer({ draft, onSubmit, verdict }: AnsweringProps): ReactElement {
  return (
    <TextField
      {...useField(draft)}
      label="Your answer"
      hideLabel
      preset="ukrainianLarge"
      placeholder="In digits"
      inputMode="decimal"
      autoFocus
      autoComplete="off"
      editable={!verdict}
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
}
