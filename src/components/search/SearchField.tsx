import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement } from 'react';

import { IconButton } from '../IconButton';
import type { Draft } from '../keyboard/draft';
import type { KeyboardChoice } from '../keyboard/KeyboardSwitch';
import { SwitchingField } from '../keyboard/SwitchingField';
import { useField } from '../keyboard/useTyping';

type Props = KeyboardChoice & { draft: Draft; label: string };

export function SearchField({ draft, label, ...choice }: Props): ReactElement {
  const field = useField(draft);
  const clear = useMemo(
    () => <IconButton glyph={X} color="muted" label="Clear the search" onPress={draft.clear} />,
    [draft],
  );
  return (
    <SwitchingField
      label={label}
      hideLabel
      placeholder="Search in either language"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      {...choice}
      {...field}
    >
      {field.value !== '' && clear}
    </SwitchingField>
  );
}
