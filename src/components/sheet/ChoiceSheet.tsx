import type { ReactElement } from 'react';

import { ChoiceGroup, type Option } from '../ChoiceGroup';
import { Sheet } from './Sheet';

export interface Choices<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Closes as soon as an option is chosen. */
export function ChoiceSheet<Value>({
  onChange,
  onClose,
  ...group
}: Choices<Value> & { onClose: () => void }): ReactElement {
  const choose = (value: Value) => {
    onClose();
    onChange(value);
  };
  return (
    <Sheet title={group.label} onClose={onClose}>
      <ChoiceGroup {...group} onChange={choose} />
    </Sheet>
  );
}
