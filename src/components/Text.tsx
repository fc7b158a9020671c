import { Children, type ReactElement, type ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { hasCyrillic, splitByLanguage } from '../utils/text/script';
import {
  fonts,
  maxScale,
  type,
  useColors,
  variant,
  type ColorName,
  type TypePreset,
} from './theme';

/** VoiceOver reads a control in one voice, and ignores the language of any text inside it. */
export const UKRAINIAN_VOICE = { accessibilityLanguage: 'uk' };

/** Tells screen readers to change voice, on iOS and in browsers. Android has no such prop. */
export const IN_UKRAINIAN = { ...UKRAINIAN_VOICE, lang: 'uk' };

export interface TextProps extends NativeTextProps {
  preset?: TypePreset;
  color?: ColorName;
  center?: boolean;
  /** Makes it a heading of this level. */
  heading?: 1 | 2 | 3;
}

/** Tags the Ukrainian inside prose, and sets it in Noto Sans, which places stress marks rightly. */
export const tagUkrainian = (children: ReactNode, inSerif = false): ReactNode =>
  Children.map(children, child =>
    typeof child === 'string' && hasCyrillic(child)
      ? splitByLanguage(child).map(({ text, ukrainian }, index) =>
          ukrainian ? (
            <NativeText key={index} {...IN_UKRAINIAN} style={inSerif && styles.sans}>
              {text}
            </NativeText>
          ) : (
            text
          ),
        )
      : child,
  );

export function Text({
  preset = 'body',
  color = 'ink',
  center,
  heading,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const ink = useColors()[color];
  const look = variant(`text ${preset} ${ink} ${center}`, (): TextStyle => ({
    ...type[preset],
    color: ink,
    textAlign: center ? 'center' : undefined,
  }));
  const isUkrainian = preset.startsWith('ukrainian');
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...(isUkrainian && IN_UKRAINIAN)}
      maxFontSizeMultiplier={maxScale[preset]}
      {...props}
      style={[look, style]}
    >
      {isUkrainian ? children : tagUkrainian(children, type[preset].fontFamily === fonts.serif)}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  sans: { fontFamily: fonts.strong },
});
