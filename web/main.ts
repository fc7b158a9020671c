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

/** Few windows have an inset, and waiting to measure it would draw everything a pass later. */
const NO_INSETS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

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
    root.render(createElement(AppView, { store, metrics: NO_INSETS }));
    afterNextFrame(resolve);
  }
});
void drawn.then(keepStyles);

// Without the worker the app still runs, only not offline.
keepForOffline(drawn).catch(() => undefined);
