import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAfterPaint } from './useAfterPaint';

interface Props {
  shown: boolean;
  /** It will probably be shown soon. */
  expected: boolean;
  /** What has the place until then. */
  meanwhile?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Like `meanwhile`, should be memoised, so that the change does not draw them again. */
  children: ReactNode;
}

/**
 * Builds what a tap will bring up while the learner is still thinking, so that the tap only has to
 * uncover it. Until then it takes no room, and neither eyes, keys nor screen readers can find it.
 */
export function Standby({ shown, expected, meanwhile, style, children }: Props): ReactElement {
  const isBuilt = useAfterPaint(expected, false) || shown;
  const isSettled = useAfterPaint(shown);
  return (
    <>
      {isBuilt && (
        <View
          aria-hidden={!shown}
          collapsable={false}
          style={[style, shown ? styles.shown : styles.waiting]}
        >
          {children}
        </View>
      )}
      {meanwhile !== undefined && !isSettled && (
        <View style={[style, shown && styles.gone]}>{meanwhile}</View>
      )}
    </>
  );
}

// A browser's styles here are not inherited, so it does not have to restyle what is inside.
const styles = StyleSheet.create({
  waiting: {
    position: 'absolute',
    right: 0,
    left: 0,
    opacity: 0,
    transform: [{ scale: 0 }],
    ...(Platform.OS !== 'web' && { pointerEvents: 'none' }),
  },
  shown: { transform: [{ scale: 1 }] },
  gone: { display: 'none' },
});
