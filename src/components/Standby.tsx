import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { UNSEEN } from '../utils/platform/unseen';
import { useAfterPaint } from './useAfterPaint';

interface Props {
  shown: boolean;
  /** It will probably be shown soon. */
  expected: boolean;
  style?: StyleProp<ViewStyle>;
  /** Should be memoised, so that showing them does not draw them again. */
  children: ReactNode;
}

/**
 * Builds what a tap will bring up while the learner is still thinking, so that the tap only has to
 * uncover it. Until then it takes no room, and neither eyes, keys nor screen readers can find it.
 */
export function Standby({ shown, expected, style, children }: Props): ReactElement | null {
  const isBuilt = useAfterPaint(expected, false);
  if (!shown && !isBuilt) return null;
  return (
    <View aria-hidden={!shown} collapsable={false} style={[style, !shown && styles.waiting]}>
      {children}
    </View>
  );
}

// Held by its foot, so that a tall one adds nothing to scroll to.
const styles = StyleSheet.create({
  waiting: { position: 'absolute', right: 0, bottom: 0, left: 0, ...UNSEEN },
});
