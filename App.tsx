import { useEffect, useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ThemeProvider } from './src/components/theme/ThemeProvider';
import { Navigation } from './src/navigation/Navigation';
import { createStore } from './src/store/createStore';
import { finishStarting } from './src/store/lifecycle/finishStarting';
import { start } from './src/store/lifecycle/start';

export function App(): ReactElement {
  const [store] = useState(createStore);
  useEffect(() => start(store), [store]);
  useEffect(() => finishStarting(store), [store]);
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <ErrorBoundary>
            <Navigation />
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
