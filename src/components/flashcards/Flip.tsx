import { memo, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { Standby } from '../Standby';
import { Turning } from './turning';

const FLIP_MS = 260;
const PERSPECTIVE = 1200;

interface SideProps {
  angle: SharedValue<number>;
  /** The angle at which it faces the learner. */
  facing: number;
  children: ReactNode;
}

const Side = memo(function Side({ angle, facing, children }: SideProps): ReactElement {
  const turned = useAnimatedStyle(() => ({
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get() - facing}deg` }],
  }));
  return <Animated.View style={[styles.side, turned]}>{children}</Animated.View>;
});

/** Turns a card over, once. */
export function Flip({ front, back }: { front: ReactNode; back: ReactNode }): ReactElement {
  const { flipped, expected } = use(Turning);
  const angle = useSharedValue(0);
  useEffect(() => {
    if (flipped) angle.set(withTiming(180, { duration: FLIP_MS }));
  }, [flipped, angle]);

  return (
    <View style={styles.card}>
      <View aria-hidden={flipped} collapsable={false} style={flipped ? styles.behind : styles.card}>
        <Side angle={angle} facing={0}>
          {front}
        </Side>
      </View>
      <Standby shown={flipped} expected={expected} style={styles.card}>
        <Side angle={angle} facing={180}>
          {back}
        </Side>
      </Standby>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  side: { flexGrow: 1, backfaceVisibility: 'hidden' },
  behind: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
});
