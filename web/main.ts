import './setUp';

import { createElement } from 'react';
import { createRoot } from 'react-dom/client';

import { AppView } from '../src/navigation/AppView';
import { createStore } from '../src/store/createStore';
import { afterNextFrame } from '../src/store/lifecycle/afterNextFrame';
import { start } from '../src/store/lifecycle/start';
import { watch } from '../src/store/lifecycle/watch';
import { selectHasScreen, selectStage } from '../src/store/stage';
import type { RootState } from '../src/store/types';
import { keepFocus } from './keepFocus';
import { answerKeys } from './keyboard';
import { keepForOffline } from './offline';
import { forgetStyles, keepStyles } from './styleCache';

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

// Signing out leaves nothing behind, not even a trace of which screens were opened.
const selectIsGuest = (state: RootState) => selectStage(state) === 'guest';
void drawn.then(() => selectIsGuest(store.getState()) || keepStyles());
watch(store, selectIsGuest, isGuest => isGuest && forgetStyles());

// Without the worker the app still runs, only not offline.
keepForOffline(drawn).catch(() => undefined);
