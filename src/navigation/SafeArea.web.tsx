import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaListener } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';

import { useAfterPaint } from '../components/useAfterPaint';

/** Few windows have an inset, so the first frame does not wait for it to be measured. */
export function SafeArea({ children }: { children: ReactNode }): ReactElement {
  const [insets, setInsets] = useState({ top: 0, right: 0, bottom: 0, left: 0 });
  const isDrawn = useAfterPaint(true, false);
  return (
    <>
      {isDrawn && (
        <SafeAreaListener
          style={StyleSheet.absoluteFill}
          onChange={measured => shallowEqual(measured.insets, insets) || setInsets(measured.insets)}
        />
      )}
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
