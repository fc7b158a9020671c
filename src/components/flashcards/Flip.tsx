import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const FLIP_MS = 260;
const PERSPECTIVE = 1200;

interface Props {
  flipped: boolean;
  front: ReactNode;
  /** Not rendered before the flip, so that a screen reader cannot give it away. */
  back: ReactNode;
}

/** Turns a card over, once. */
export function Flip({ flipped, front, back }: Props): ReactElement {
  const angle = useSharedValue(0);
  useEffect(() => {
    if (flipped) angle.set(withTiming(180, { duration: FLIP_MS }));
  }, [flipped, angle]);

  const frontStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get()}deg` }],
  }));
  const backStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get() - 180}deg` }],
  }));

  return (
    <View style={styles.card}>
      <Animated.View
        aria-hidden={flipped}
        style={[styles.face, flipped && styles.behind, frontStyle]}
      >
        {front}
      </Animated.View>
      {flipped && <Animated.View style={[styles.face, backStyle]}>{back}</Animated.View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  face: { flexGrow: 1, backfaceVisibility: 'hidden' },
  behind: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
