import type { ComponentType, Ref } from 'react';
import { View, type AccessibilityProps, type ViewProps } from 'react-native';

export interface BoxProps
  extends AccessibilityProps, Pick<ViewProps, 'children' | 'collapsable' | 'style'> {
  ref?: Ref<View>;
  /** Keeps a browser's keyboard out of it. */
  inert?: boolean;
}

/** A View that is neither measured nor touched, which lets a browser draw it for much less. */
export const Box: ComponentType<BoxProps> = View;
