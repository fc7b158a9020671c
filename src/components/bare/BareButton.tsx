import { use, type ReactElement } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';

import type { BoxProps } from '../Box';
import { PressableContext } from '../sheet/PressableContext';

export interface BareButtonProps extends BoxProps {
  onPress?: (press: GestureResponderEvent) => void;
  disabled?: boolean;
  tabIndex?: 0 | -1;
}

/** Shows that it is pressed, and is only as large as its style says. Most buttons are `Tappable`. */
export function BareButton({ style, role = 'button', ...props }: BareButtonProps): ReactElement {
  const Base = use(PressableContext);
  return (
    <Base role={role} {...props} style={({ pressed }) => [style, pressed && styles.pressed]} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
