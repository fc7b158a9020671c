import './setUp';

import { createElement } from 'react';
import { createRoot } from 'react-dom/client';

import { AppView } from '../src/navigation/AppView';
import { createStore } from '../src/store/createStore';
import { afterNextFrame } from '../src/store/lifecycle/afterNextFrame';
import { start } from '../src/store/lifecycle/start';
import { selectHasScreen } from '../src/store/stage';
import { keepFocus } from './keepFocus';
import { answerKeys } from './keyboard';
import { keepForOffline } from './offline';
import { keepStyles } from './styleCache';

/** Drawing a waiting screen would only delay the real one, unless the disk is this slow. */
const PATIENCE_MS = 500;

const store = createStore();
start(store);
answerKeys();
keepFocus();

const root = createRoot(document.getElementById('root') as HTMLElement);
const drawn = new Promise<void>(resolve => {
  const stopWaiting = store.subscribe(() => selectHasScreen(store.getState()) && show());
  const timer = setTimeout(show, PATIENCE_MS);

  function show() {
    stopWaiting();
    clearTimeout(timer);
    root.render(createElement(AppView, { store }));
    afterNextFrame(resolve);
  }
});
void drawn.then(keepStyles);

// Without the worker the app still runs, only not offline.
keepForOffline(drawn).catch(() => undefined);
