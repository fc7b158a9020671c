import { useEffect, useState, type ReactElement } from 'react';

import { AppView } from './src/navigation/AppView';
import { createStore } from './src/store/createStore';
import { start } from './src/store/lifecycle/start';

/** The app on a phone. A browser has its own way in, `web/main.ts`. */
export function App(): ReactElement {
  const [store] = useState(createStore);
  useEffect(() => start(store), [store]);
  return <AppView store={store} />;
}
