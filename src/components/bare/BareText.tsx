import type { ComponentType } from 'react';
import { Text, type AccessibilityProps, type TextProps } from 'react-native';

export type BareTextProps = AccessibilityProps &
  Pick<
    TextProps,
    | 'allowFontScaling'
    | 'children'
    | 'maxFontSizeMultiplier'
    | 'numberOfLines'
    | 'selectable'
    | 'style'
  >;

/** Text that is neither measured nor touched, and has no look of its own. Screens use `Text`. */
export const BareText: ComponentType<BareTextProps> = Text;
