import { use, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  type PressableProps as NativeProps,
  type View,
  type ViewProps,
} from 'react-native';

import { PressableContext } from './sheet/PressableContext';

export interface PressableProps
  extends Omit<NativeProps, 'children' | 'style'>, Pick<ViewProps, 'children' | 'style'> {
  ref?: Ref<View>;
}

/** Shows that it is pressed, and is only as large as its style says. Most buttons are `Tappable`. */
export function Pressable({ style, role = 'button', ...props }: PressableProps): ReactElement {
  const Base = use(PressableContext);
  return (
    <Base
      role={role}
      delayPressIn={0}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
