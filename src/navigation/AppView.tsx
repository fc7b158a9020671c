import { useEffect, type ReactElement } from 'react';
import { Provider } from 'react-redux';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { ThemeProvider } from '../components/theme/ThemeProvider';
import type { AppStore } from '../store/createStore';
import { finishStarting } from '../store/lifecycle/finishStarting';
import { Navigation } from './Navigation';
import { SafeArea } from './SafeArea';

/** All that is on screen, for a store that has been started. */
export function AppView({ store }: { store: AppStore }): ReactElement {
  useEffect(() => finishStarting(store), [store]);
  return (
    <Provider store={store}>
      <SafeArea>
        <ThemeProvider>
          <ErrorBoundary>
            <Navigation />
          </ErrorBoundary>
        </ThemeProvider>
      </SafeArea>
    </Provider>
  );
}
