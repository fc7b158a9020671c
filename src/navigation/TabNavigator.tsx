import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { usePreloadedScreens } from './usePreloadedScreens';

const Tab = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  usePreloadedScreens();
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(TABS).map(([name, { title, screen }]) => (
        <Tab.Screen key={name} name={name} component={screen} options={{ title }} />
      ))}
    </Tab.Navigator>
  );
}
