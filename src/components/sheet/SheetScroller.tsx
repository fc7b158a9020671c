import type { ReactElement } from 'react';
import { Animated, Platform, type ScrollViewProps } from 'react-native';

/**
 * Modalize has a drag put the keyboard away. A browser takes any scroll for a drag, even the one
 * that brings a field into view, and would take the focus out of that field.
 */
export function SheetScroller({ keyboardDismissMode, ...props }: ScrollViewProps): ReactElement {
  return (
    <Animated.ScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : keyboardDismissMode}
    />
  );
}
