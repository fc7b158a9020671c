import type { LinkingOptions } from '@react-navigation/native';

import type { RootParams } from './routes';
import { GUEST_ROUTES, LEARNER_ROUTES } from './screens';
import { TABS } from './tabs';

const pathsOf = (routes: Record<string, { path: string }>) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

export const linking: LinkingOptions<RootParams> = {
  prefixes: [],
  config: {
    // A link into the app still has somewhere to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: pathsOf(TABS) },
      ...pathsOf(GUEST_ROUTES),
      ...pathsOf(LEARNER_ROUTES),
    },
  },
};
