import {
  createContext,
  use,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { size } from './theme';

/** Lets a sheet swap in the Pressable that works inside its gestures. */
export const PressableContext = createContext<ComponentType<PressableProps>>(Pressable);

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Everything that can be tapped: large enough for a thumb, and visibly pressed. */
export function Tappable({ style, role = 'button', ...props }: TappableProps): ReactElement {
  const Base = use(PressableContext);
  return (
    <Base
      role={role}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
