import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { Icon } from '../components/Icon';
import { fonts, radius, space, themed, useColors } from '../components/theme';
import { Stack } from '../components/Stack';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { usePreloadedScreens } from './usePreloadedScreens';

const Tab = createBottomTabNavigator();

const BAR_HEIGHT = 60;

export function TabNavigator(): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  usePreloadedScreens();

  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.action,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: space.xxs },
      }}
    >
      {Object.entries(TABS).map(([name, { title, icon, screen }]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screen}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Stack
                align="center"
                justify="center"
                style={[styles.icon, focused && styles.current]}
              >
                <Icon glyph={icon} color={focused ? 'action' : 'muted'} />
              </Stack>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = themed(colors => ({
  label: { fontFamily: fonts.strong, fontWeight: 'normal', fontSize: 12, lineHeight: 18 },
  icon: { width: 52, height: 28, borderRadius: radius.md },
  current: { backgroundColor: colors.actionSoft },
}));
