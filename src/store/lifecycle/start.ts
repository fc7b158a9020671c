import { selectUserId } from '../account/selectors';
import type { AppStore } from '../createStore';
import { openLedger } from '../progress/ledger';
import { ledgerClosed } from '../progress/slice';
import { followDevice } from './followDevice';
import { keepCourseFresh } from './keepCourseFresh';
import { stopAll, watch, type Stop } from './watch';

/** Starts everything that runs for as long as the app does. */
export const start = (store: AppStore): Stop =>
  stopAll([
    followDevice(store),
    keepCourseFresh(store),
    watch(store, selectUserId, userId => {
      store.dispatch(ledgerClosed());
      if (userId) void store.dispatch(openLedger());
    }),
  ]);
