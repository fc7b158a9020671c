import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUsesAppKeyboard, settingsChanged } from '../../store/settings';
import { IconButton } from '../IconButton';
import { IN_UKRAINIAN } from '../Text';
import { TextField } from '../TextField';

/** A field for Ukrainian, with the switch between the in-app keyboard and the system's. */
export function UkrainianField(props: ComponentProps<typeof TextField>): ReactElement {
  const dispatch = useAppDispatch();
  const usesAppKeyboard = useAppSelector(selectUsesAppKeyboard);
  const input = useRef<TextInput>(null);
  const editable = props.editable !== false;

  // The system shows or hides its keyboard only when a field gains focus.
  useEffect(() => {
    input.current?.blur();
    input.current?.focus();
  }, [usesAppKeyboard]);

  return (
    <TextField
      ref={input}
      preset="ukrainian"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      inputMode={usesAppKeyboard ? 'none' : 'text'}
      {...IN_UKRAINIAN}
      {...props}
    >
      {editable && (
        <IconButton
          glyph={KeyboardIcon}
          color="action"
          label={usesAppKeyboard ? 'Use the system keyboard' : 'Use the Ukrainian keyboard'}
          onPress={() =>
            dispatch(settingsChanged({ keyboard: usesAppKeyboard ? 'system' : 'app' }))
          }
        />
      )}
    </TextField>
  );
}
