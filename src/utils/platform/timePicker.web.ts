import { createElement, useState, type ComponentProps, type ReactElement } from 'react';

import type { TimePickerProps } from './types';

/** The browser's own time input. */
export function TimePicker({ label, value, onChange, style }: TimePickerProps): ReactElement {
  // While a part of it is blank the input has no value, and must not be filled in again.
  const [isUnfinished, setUnfinished] = useState(false);
  const input: ComponentProps<'input'> = {
    type: 'time',
    required: true,
    'aria-label': label,
    value: isUnfinished ? '' : value,
    style: { ...style, borderStyle: 'solid', background: 'none' },
    onChange({ currentTarget }) {
      setUnfinished(currentTarget.value === '');
      if (currentTarget.value !== '') onChange(currentTarget.value);
    },
    onBlur: () => setUnfinished(false),
  };
  return createElement('input', input);
}
