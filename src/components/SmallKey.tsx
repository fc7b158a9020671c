import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Tappable } from './Tappable';

export interface SmallKeyProps {
  'aria-label'?: string;
  tabIndex?: 0 | -1;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that comes by the dozen, and is only as large as its style says. */
export function SmallKey({ style, ...props }: SmallKeyProps): ReactElement {
  return <Tappable {...props} style={[styles.key, style]} />;
}

const styles = StyleSheet.create({ key: { minWidth: 0, minHeight: 0 } });
