import { selectUserId } from '../account/selectors';
import type { AppStore } from '../createStore';
import { openLedger } from '../progress/ledger';
import { ledgerClosed } from '../progress/slice';
import { followDevice } from './followDevice';
import { followListener } from './followListener';
import { followOtherTabs } from './followOtherTabs';
import { keepCourseFresh } from './keepCourseFresh';
import { keepSynced } from './keepSynced';
import { stopAll, watch, type Stop } from './watch';

/** Starts everything that runs for as long as the app does. */
export const start = (store: AppStore): Stop =>
  stopAll([
    followDevice(store),
    followListener(store),
    followOtherTabs(store),
    keepCourseFresh(store),
    keepSynced(store),
    watch(store, selectUserId, userId => {
      store.dispatch(ledgerClosed());
      if (userId) void store.dispatch(openLedger());
    }),
  ]);
