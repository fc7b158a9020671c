import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Rating } from '../../utils/cards/schedule';
import { Text } from '../Text';
import { radius, space, useColors } from '../theme';
import { RATING_LOOKS } from './RatingButtons';

/** A drag counts once it has gone this far, or would within a moment at its speed. */
const DECISIVE = 96;
const MOMENT_SEC = 0.08;
const SLOP = 12;
const DEGREES_PER_POINT = 0.04;
const BRIEF = { duration: 160 };

interface Props {
  /** How far the card is to the right of its place. */
  offset: SharedValue<number>;
  /** Until this is true, a swipe either way only flips the card. */
  rates: boolean;
  onFlip: () => void;
  onRate: (rating: Rating) => void;
  children: ReactNode;
}

/** Names the rating that letting go would give. */
function Stamp({ offset, rating }: Pick<Props, 'offset'> & { rating: Rating }): ReactElement {
  const colors = useColors();
  const { label, ink, fill } = RATING_LOOKS[rating];
  const side = rating === 'good' ? 1 : -1;
  const fading = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, (side * offset.get()) / DECISIVE)),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.stamp,
        side > 0 ? styles.left : styles.right,
        { borderColor: colors[ink], backgroundColor: colors[fill] },
        fading,
      ]}
    >
      <Text preset="title" color={ink}>
        {label}
      </Text>
    </Animated.View>
  );
}

/** Lets a card be thrown right for Good or left for Again. */
export function Swipe({ offset, rates, onFlip, onRate, children }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const tilt = useReducedMotion() ? 0 : DEGREES_PER_POINT;

  const pan = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, released) => {
      const side = Math.sign(translationX);
      const decided = released && side * (translationX + velocityX * MOMENT_SEC) > DECISIVE;
      if (decided && rates) {
        offset.set(
          withTiming(side * width, BRIEF, gone => {
            if (gone) scheduleOnRN(onRate, side > 0 ? 'good' : 'again');
          }),
        );
        return;
      }
      offset.set(withTiming(0, BRIEF));
      if (decided) scheduleOnRN(onFlip);
    });

  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { rotate: `${offset.get() * tilt}deg` }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[styles.card, following]}>
        {children}
        {rates && <Stamp offset={offset} rating="again" />}
        {rates && <Stamp offset={offset} rating="good" />}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  stamp: {
    position: 'absolute',
    top: space.xl,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  left: { left: space.xl },
  right: { right: space.xl },
});
