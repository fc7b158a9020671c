import { useEffect, type ReactElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { ThemeProvider } from '../components/theme/ThemeProvider';
import type { AppStore } from '../store/createStore';
import { carryOn } from '../store/lifecycle/carryOn';
import { Navigation } from './Navigation';

interface Props {
  store: AppStore;
  /** The safe area to draw in until it has been measured. */
  metrics?: Metrics | null;
}

/** All that is on screen, for a store that has been started. */
export function AppView({ store, metrics = initialWindowMetrics }: Props): ReactElement {
  useEffect(() => carryOn(store), [store]);
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={metrics}>
        <ThemeProvider>
          <ErrorBoundary>
            <Navigation />
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
