import { StyleSheet, useColorScheme } from 'react-native';

import { PALETTES, type Colors } from './tokens';

export * from './tokens';

export const useScheme = (): keyof typeof PALETTES =>
  useColorScheme() === 'dark' ? 'dark' : 'light';

export const useColors = (): Colors => PALETTES[useScheme()];

/** Declares styles that depend on the theme, and returns the hook that reads them. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const built: Partial<Record<keyof typeof PALETTES, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (built[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  };
}
