import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { SheetHost } from '../components/sheet/SheetHost';
import { useColors, useScheme } from '../components/theme';
import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

const documentTitle = {
  formatter: (options?: { title?: string }) =>
    options?.title ? `${options.title} · Stezhka` : 'Stezhka',
};

export function Navigation(): ReactElement {
  const dark = useScheme() === 'dark';
  const { action, ground, surface, ink, line, viburnum } = useColors();
  const theme = useMemo(
    (): Theme => ({
      dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: action,
        background: ground,
        card: surface,
        text: ink,
        border: line,
        notification: viburnum,
      },
    }),
    [dark, action, ground, surface, ink, line, viburnum],
  );

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={documentTitle}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <SheetHost>
        <RootNavigator />
      </SheetHost>
    </NavigationContainer>
  );
}
