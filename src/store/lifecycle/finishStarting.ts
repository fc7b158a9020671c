import type { AppStore } from '../createStore';
import { completeLedger } from '../progress/ledger';
import { selectHasScreen } from '../stage';
import type { RootState } from '../types';
import { afterNextFrame } from './afterNextFrame';
import { stopAll, watch, type Stop } from './watch';

const RETRY_MS = 5000;

const selectNeedsEdits = (state: RootState) =>
  selectHasScreen(state) && state.progress.status === 'open';

/** Loads the network's code and starts its work, once the first screen has been drawn. */
function startBackgroundLater(store: AppStore): Stop {
  let state: 'waiting' | 'loading' | 'stopped' = 'waiting';
  let stop: Stop | undefined;

  const load = () =>
    void import('./background').then(
      ({ startBackground }) => state === 'loading' && (stop = startBackground(store)),
      () => state === 'loading' && setTimeout(load, RETRY_MS),
    );

  return stopAll([
    watch(store, selectHasScreen, hasScreen => {
      if (!hasScreen || state !== 'waiting') return;
      state = 'loading';
      afterNextFrame(load);
    }),
    () => {
      state = 'stopped';
      stop?.();
    },
  ]);
}

/** Starts all that the first screen does not wait for, once that has been drawn. */
export const finishStarting = (store: AppStore): Stop =>
  stopAll([
    watch(
      store,
      selectNeedsEdits,
      needed => needed && afterNextFrame(() => void store.dispatch(completeLedger())),
    ),
    startBackgroundLater(store),
  ]);
