import type { ReactElement } from 'react';

import { Choice } from './Choice';
import { Stack } from './Stack';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceGroup<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      {options.map(option => (
        <Choice
          key={option.label}
          label={option.label}
          detail={option.detail}
          selected={option.value === value}
          onSelect={() => onChange(option.value)}
        />
      ))}
    </Stack>
  );
}
