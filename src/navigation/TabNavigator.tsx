import type { ReactElement } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { AboveTabsContext } from '../components/Screen';
import { Tab } from './navigators';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { usePreloadedScreens } from './usePreloadedScreens';

export function TabNavigator(): ReactElement {
  usePreloadedScreens();
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={({ children }) => (
        <AboveTabsContext value>
          <ErrorBoundary>{children}</ErrorBoundary>
        </AboveTabsContext>
      )}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(TABS).map(([name, { title, screen }]) => (
        <Tab.Screen key={name} name={name} component={screen} options={{ title }} />
      ))}
    </Tab.Navigator>
  );
}
