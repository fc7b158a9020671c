import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { TextField } from '../TextField';
import { KeyboardSwitch, type KeyboardChoice } from './KeyboardSwitch';

type Props = ComponentProps<typeof TextField> & KeyboardChoice;

/** A field with the switch between the in-app keyboard and the system's. */
export function SwitchingField({
  usesAppKeyboard,
  onSwitch,
  autoFocus,
  children,
  ...props
}: Props): ReactElement {
  const input = useRef<TextInput>(null);
  const shown = useRef(autoFocus ? undefined : usesAppKeyboard);

  // The system shows or hides its keyboard only when a field gains focus.
  useEffect(() => {
    if (shown.current === usesAppKeyboard) return;
    shown.current = usesAppKeyboard;
    input.current?.blur();
    input.current?.focus();
  }, [usesAppKeyboard]);

  return (
    <TextField ref={input} inputMode={usesAppKeyboard ? 'none' : 'text'} {...props}>
      {children}
      {props.editable !== false && (
        <KeyboardSwitch usesAppKeyboard={usesAppKeyboard} onSwitch={onSwitch} />
      )}
    </TextField>
  );
}
