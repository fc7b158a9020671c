import { useState, type ReactElement } from 'react';

import type { Glyph } from '../../components/Icon';
import { LinkRow } from '../../components/LinkRow';
import { ChoiceSheet, type Choices } from '../../components/sheet/ChoiceSheet';

export function ChoiceRow<Value>({
  icon,
  ...choices
}: Choices<Value> & { icon: Glyph }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const chosen = choices.options.find(option => option.value === choices.value);
  return (
    <>
      <LinkRow
        icon={icon}
        title={choices.label}
        detail={chosen?.label}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ChoiceSheet {...choices} onClose={() => setOpen(false)} />}
    </>
  );
}
