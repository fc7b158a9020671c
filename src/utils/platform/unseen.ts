import type { ViewStyle } from 'react-native';

/** For a view that is laid out, but cannot be seen or touched. */
export const UNSEEN: ViewStyle = { opacity: 0, pointerEvents: 'none' };
