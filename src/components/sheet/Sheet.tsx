import X from 'lucide-react-native/icons/x';
import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Modalize } from 'react-native-modalize';
import { Portal } from 'react-native-portalize';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { focus } from '../../utils/platform/focus';
import { IconButton } from '../IconButton';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { radius, size, space, themed } from '../theme';
import { noteSheet } from './openSheets';
import { PressableContext } from './PressableContext';
import { OpenSheetsContext } from './SheetHost';
import { SheetPressable } from './SheetPressable';
import { SheetScroller } from './SheetScroller';

interface Props {
  title: string;
  onClose: () => void;
  /** Keep the state of a text field inside these: the portal passes props on a frame late. */
  children: ReactNode;
}

function OpenSheet({ title, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const motion = { timing: { duration: useReducedMotion() ? 0 : 200 } };
  const setOpenSheets = use(OpenSheetsContext);
  const modal = useRef<Modalize>(null);
  const dialog = useRef<View>(null);

  useEffect(() => {
    Keyboard.dismiss();
    const restoreFocus = focus.moveTo(dialog.current);
    setOpenSheets(count => count + 1);
    modal.current?.open();
    return () => {
      setOpenSheets(count => count - 1);
      restoreFocus();
    };
  }, [setOpenSheets]);

  useEffect(() => noteSheet(() => modal.current?.close()), []);

  const header = (
    <Stack row style={styles.header}>
      <Text preset="title" heading={1} style={styles.title}>
        {title}
      </Text>
      <IconButton glyph={X} label="Close" onPress={() => modal.current?.close()} />
    </Stack>
  );

  const body = (
    <SheetScroller>
      <View style={[styles.body, { paddingBottom: insets.bottom + space.xl }]}>{children}</View>
    </SheetScroller>
  );

  return (
    <View
      ref={dialog}
      // A phone would drop a view that draws nothing, and with it the focus and VoiceOver's escape.
      collapsable={false}
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <GestureHandlerRootView>
        <PressableContext value={SheetPressable}>
          <Modalize
            ref={modal}
            adjustToContentHeight
            // Drawn from edge to edge, Android no longer shrinks the window for its keyboard.
            avoidKeyboardLikeIOS
            disableScrollIfPossible={false}
            tapGestureEnabled={false}
            handlePosition="inside"
            useNativeDriver={Platform.OS !== 'web'}
            modalTopOffset={insets.top + space.xl}
            openAnimationConfig={motion}
            closeAnimationConfig={motion}
            modalStyle={styles.sheet}
            handleStyle={styles.handle}
            overlayStyle={styles.overlay}
            HeaderComponent={header}
            customRenderer={body}
            onClosed={onClose}
          />
        </PressableContext>
      </GestureHandlerRootView>
    </View>
  );
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet(props: Props): ReactElement {
  return (
    <Portal>
      <OpenSheet {...props} />
    </Portal>
  );
}

const useStyles = themed(colors => ({
  sheet: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    backgroundColor: colors.ground,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  handle: { backgroundColor: colors.line },
  overlay: { backgroundColor: colors.scrim },
  header: {
    paddingTop: space.lg,
    paddingBottom: space.xs,
    paddingLeft: size.gutter,
    paddingRight: space.sm,
  },
  title: { flex: 1 },
  body: { gap: space.lg, paddingHorizontal: size.gutter },
}));
