import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { Loading } from '../components/Loading';
import { useAppSelector } from '../store/hooks';
import { selectStage } from '../store/stage';
import { lazyScreen } from './lazyScreen';
import { GUEST_ROUTES, LEARNER_ROUTES } from './screens';
import { TabNavigator } from './TabNavigator';

const Root = createNativeStackNavigator();

const CourseDownload = lazyScreen(
  async () => (await import('../screens/CourseDownload')).CourseDownload,
);
const Recovery = lazyScreen(async () => (await import('../screens/Recovery')).Recovery);
const SigningOut = lazyScreen(async () => (await import('../screens/SigningOut')).SigningOut);

export function RootNavigator(): ReactElement {
  const stage = useAppSelector(selectStage);
  const onboarded = useAppSelector(state => state.account.onboarded);

  if (stage === 'starting') return <Loading />;
  if (stage === 'unreadable') return <Recovery />;
  if (stage === 'signing-out') return <SigningOut />;
  if (stage === 'no-course') return <CourseDownload />;

  const isGuest = stage === 'guest';
  return (
    <Root.Navigator
      // A navigator reads its first route only once, and a session may end at any time.
      key={stage}
      initialRouteName={isGuest ? (onboarded ? 'SignIn' : 'Onboarding') : 'Tabs'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children, navigation }) => (
        <ErrorBoundary onLeave={navigation.canGoBack() ? navigation.goBack : undefined}>
          {children}
        </ErrorBoundary>
      )}
    >
      {!isGuest && <Root.Screen name="Tabs" component={TabNavigator} />}
      {Object.entries(isGuest ? GUEST_ROUTES : LEARNER_ROUTES).map(
        ([name, { title, screen, immersive }]) => (
          <Root.Screen
            key={name}
            name={name}
            component={screen as ComponentType}
            options={{ title, gestureEnabled: !immersive }}
          />
        ),
      )}
    </Root.Navigator>
  );
}
