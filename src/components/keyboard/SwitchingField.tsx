import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

interface Props extends ComponentProps<typeof TextField> {
  /** Whether the screen is showing a `CyrillicKeyboard` for it. */
  usesAppKeyboard: boolean;
  onSwitch: (usesAppKeyboard: boolean) => void;
}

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
        <IconButton
          glyph={KeyboardIcon}
          color="action"
          label={usesAppKeyboard ? 'Use the system keyboard' : 'Use the Ukrainian keyboard'}
          onPress={() => onSwitch(!usesAppKeyboard)}
        />
      )}
    </TextField>
  );
}
