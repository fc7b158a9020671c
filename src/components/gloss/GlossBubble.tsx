import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Gloss } from '../../utils/diagnosis/gloss';
import { radius, space, themed } from '../theme';
import type { Tap } from './context';
import { GlossLines } from './GlossLines';

const MAX_WIDTH = 320;
/** From the finger to the bubble, which leaves the tapped line in sight. */
const CLEARANCE = 28;

interface Props {
  locate: Tap['locate'];
  gloss: Gloss;
  children?: ReactNode;
}

/** A word's meaning, over the place that was tapped, or under it where there is no room. */
export function GlossBubble({ locate, gloss, children }: Props): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [{ x, y, width, height }, setLayout] = useState({ x: 0, y: 0, width: 0, height: 0 });

  const [start, end] = [insets.left + space.sm, window.width - insets.right - space.sm];
  const above = y - CLEARANCE - height;
  const below = Math.min(y + CLEARANCE, window.height - insets.bottom - height);
  const place = {
    top: above >= insets.top ? above : Math.max(insets.top, below),
    left: Math.max(start, Math.min(x - width / 2, end - width)),
  };
  return (
    <View
      role="status"
      aria-label="Meaning"
      onLayout={({ nativeEvent }) => setLayout({ ...nativeEvent.layout, ...locate() })}
      // Moved by a transform, so that its place has no say in its width.
      style={[
        styles.bubble,
        {
          maxWidth: Math.min(MAX_WIDTH, end - start),
          opacity: height > 0 ? 1 : 0,
          transform: [{ translateX: place.left }, { translateY: place.top }],
        },
        !children && styles.untouchable,
      ]}
    >
      <GlossLines {...gloss} />
      {children}
    </View>
  );
}

const useStyles = themed(colors => ({
  bubble: {
    position: 'absolute',
    top: 0,
    left: 0,
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.action,
    backgroundColor: colors.actionSoft,
  },
  untouchable: { pointerEvents: 'none' },
}));
