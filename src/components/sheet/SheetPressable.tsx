import type { ComponentType, ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';
import { Pressable as GesturePressable } from 'react-native-gesture-handler';

const AndroidPressable = GesturePressable as ComponentType<PressableProps>;

/**
 * On Android, React Native's own Pressable gets no taps inside Modalize. Gesture Handler's does,
 * but tells TalkBack nothing of `aria-` props or of being disabled.
 */
export function SheetPressable(props: PressableProps): ReactElement {
  if (Platform.OS !== 'android') return <Pressable {...props} />;
  return (
    <AndroidPressable
      {...props}
      accessibilityLabel={props['aria-label']}
      accessibilityState={{
        busy: props['aria-busy'],
        checked: props['aria-checked'],
        disabled: props.disabled === true,
        ...props.accessibilityState,
      }}
    />
  );
}
