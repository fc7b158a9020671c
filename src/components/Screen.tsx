import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardEvent } from './keyboard/useKeyboardEvent';
import { isSideways } from './windowSize';
import { size, space, useColors, type ColorName } from './theme';

interface Props {
  children: ReactNode;
  header?: ReactNode;
  /** Stays within thumb reach, above the keyboard and the home bar. */
  footer?: ReactNode;
  footerColor?: ColorName;
  /** Stands the footer beside the body in a window that is wide and low. */
  tallFooter?: boolean;
  /** Lets the body scroll itself, as a long list does. It then sets its own margins. */
  fixed?: boolean;
  /** Centres a short body between the header and the footer. */
  centered?: boolean;
  /** Keeps the end of the body in sight above either keyboard, which iOS does not do by itself. */
  endsInField?: boolean;
}

/** Handles insets, the keyboard, scrolling and line length for every screen. */
export function Screen({
  children,
  header,
  footer,
  footerColor = 'ground',
  tallFooter,
  fixed,
  centered,
  endsInField,
}: Props): ReactElement {
  const colors = useColors();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const [heights, setHeights] = useState({ frame: Infinity, body: 0 });
  const runsUnderFooter = heights.body > heights.frame + space.xl;
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const homeBar = isAboveTabs ? 0 : bottom;
  const scroller = useRef<ScrollView>(null);
  useKeyboardEvent('keyboardDidShow', () => endsInField && scroller.current?.scrollToEnd());
  useEffect(() => {
    if (endsInField && runsUnderFooter) scroller.current?.scrollToEnd({ animated: false });
  }, [endsInField, runsUnderFooter, heights.frame]);
  const isSplit = isSideways(useWindowDimensions()) && tallFooter;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.ground }]}
    >
      <View
        role="main"
        style={[
          styles.fill,
          isSplit && styles.split,
          { paddingTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        <View style={styles.fill}>
          <View style={styles.column}>{header}</View>
          {fixed ? (
            <View style={[styles.fill, styles.column]}>{children}</View>
          ) : (
            <ScrollView
              ref={scroller}
              // A keyboard can scroll only what it can focus.
              tabIndex={heights.body > heights.frame + 1 ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              onLayout={({ nativeEvent: { layout } }) =>
                setHeights(now => ({ ...now, frame: layout.height }))
              }
              onContentSizeChange={(_width, body) => setHeights(now => ({ ...now, body }))}
              contentContainerStyle={[
                styles.column,
                styles.body,
                centered && styles.centered,
                { paddingBottom: space.xl + (footer ? 0 : homeBar) },
              ]}
            >
              {children}
            </ScrollView>
          )}
        </View>
        {Boolean(footer) && (
          <View
            style={[
              isSplit && styles.side,
              {
                backgroundColor: colors[footerColor],
                borderTopWidth: 1,
                borderColor: colors[runsUnderFooter && !isSplit ? 'line' : footerColor],
                paddingBottom: Math.max(homeBar, space.lg),
              },
            ]}
          >
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { flexDirection: 'row' },
  side: { width: '50%', justifyContent: 'flex-end' },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  body: { flexGrow: 1, gap: space.xl, paddingHorizontal: size.gutter, paddingTop: space.sm },
  centered: { justifyContent: 'center' },
  footer: { gap: space.md, paddingHorizontal: size.gutter, paddingTop: space.md },
});
