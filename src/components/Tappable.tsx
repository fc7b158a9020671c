import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Pressable, type PressableProps } from './Pressable';
import { size } from './theme';

/** A button that is large enough for a thumb. */
export function Tappable({ style, ...props }: PressableProps): ReactElement {
  return <Pressable {...props} style={[styles.target, style]} />;
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
});
