import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { memo, type ReactElement } from 'react';

import { IconButton } from '../IconButton';

export interface KeyboardChoice {
  /** Whether the screen is showing a `CyrillicKeyboard`. */
  usesAppKeyboard: boolean;
  onSwitch: (usesAppKeyboard: boolean) => void;
}

export const KeyboardSwitch = memo(function KeyboardSwitch({
  usesAppKeyboard,
  onSwitch,
}: KeyboardChoice): ReactElement {
  return (
    <IconButton
      glyph={KeyboardIcon}
      color="action"
      label={usesAppKeyboard ? 'Use the system keyboard' : 'Use the Ukrainian keyboard'}
      onPress={() => onSwitch(!usesAppKeyboard)}
    />
  );
});
