import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const FLIP_MS = 260;
const PERSPECTIVE = 1200;

interface SideProps {
  angle: SharedValue<number>;
  /** The angle at which this side faces the learner. */
  facing: number;
  children: ReactNode;
}

function Side({ angle, facing, children }: SideProps): ReactElement {
  const turned = useAnimatedStyle(() => ({
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get() - facing}deg` }],
  }));
  return <Animated.View style={[styles.side, turned]}>{children}</Animated.View>;
}

interface Props {
  flipped: boolean;
  front: ReactNode;
  back: ReactNode;
}

/** Turns a card over, once. The back is not rendered before then. */
export function Flip({ flipped, front, back }: Props): ReactElement {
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
      {flipped && (
        <Side angle={angle} facing={180}>
          {back}
        </Side>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  side: { flexGrow: 1, backfaceVisibility: 'hidden' },
  behind: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
});
