import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { SchemeContext } from '.';

/** Follows the system's light or dark setting, with one subscription for the whole app. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <SchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>{children}</SchemeContext>
  );
}
