import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardEvent } from './keyboard/useKeyboardEvent';
import { size, space, useColors, type ColorName } from './theme';

interface Props {
  children: ReactNode;
  header?: ReactNode;
  /** Stays within thumb reach, above the keyboard and the home bar. */
  footer?: ReactNode;
  footerColor?: ColorName;
  /** Lets the body scroll itself, as a long list does. It then sets its own margins. */
  fixed?: boolean;
  /** Centres a short body between the header and the footer. */
  centered?: boolean;
  /** Scrolls to the end of the body when the keyboard opens, which iOS does not do by itself. */
  endsInField?: boolean;
}

/** Handles insets, the keyboard, scrolling and line length for every screen. */
export function Screen({
  children,
  header,
  footer,
  footerColor = 'ground',
  fixed,
  centered,
  endsInField,
}: Props): ReactElement {
  const colors = useColors();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const [heights, setHeights] = useState({ frame: Infinity, body: 0 });
  const runsUnderFooter = heights.body > heights.frame + space.xl;
  const homeBar = use(BottomTabBarHeightContext) === undefined ? bottom : 0;
  const scroller = useRef<ScrollView>(null);
  useKeyboardEvent('keyboardDidShow', () => endsInField && scroller.current?.scrollToEnd());

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.ground }]}
    >
      <View
        role="main"
        style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        <View style={styles.column}>{header}</View>
        {fixed ? (
          <View style={[styles.fill, styles.column]}>{children}</View>
        ) : (
          <ScrollView
            ref={scroller}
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
        {Boolean(footer) && (
          <View
            style={{
              backgroundColor: colors[footerColor],
              borderTopWidth: 1,
              borderColor: colors[runsUnderFooter ? 'line' : footerColor],
              paddingBottom: Math.max(homeBar, space.lg),
            }}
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
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  body: { flexGrow: 1, gap: space.xl, paddingHorizontal: size.gutter, paddingTop: space.sm },
  centered: { justifyContent: 'center' },
  footer: { gap: space.md, paddingHorizontal: size.gutter, paddingTop: space.md },
});
