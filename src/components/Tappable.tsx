import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BareButton, type BareButtonProps } from './bare/BareButton';
import { size } from './theme';

/** A button that is large enough for a thumb. */
export function Tappable({ style, ...props }: BareButtonProps): ReactElement {
  return <BareButton {...props} style={[styles.target, style]} />;
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
});
