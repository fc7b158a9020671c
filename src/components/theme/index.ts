import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Colors } from './tokens';

export * from './tokens';

type Scheme = keyof typeof PALETTES;

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => use(SchemeContext);

export const useColors = (): Colors => PALETTES[useScheme()];

/** Declares styles that depend on the theme, and returns the hook that reads them. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const built: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (built[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  };
}

const variants = new Map<string, object>();

/**
 * A style that depends on a few props, made once for each `key`.
 * Browsers get a class for it, where an inline style would be worked out at every render.
 */
export function variant<Style extends object>(key: string, build: () => Style): Style {
  const style = variants.get(key) ?? StyleSheet.create({ style: build() }).style;
  variants.set(key, style);
  return style as Style;
}
