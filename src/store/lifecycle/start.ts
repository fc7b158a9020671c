import { selectUserId } from '../account/selectors';
import { openCourse } from '../course/open';
import type { AppStore } from '../createStore';
import { openLedger } from '../progress/ledger';
import { ledgerClosed } from '../progress/slice';
import { followDevice } from './followDevice';
import { followOtherTabs } from './followOtherTabs';
import { stopAll, watch, type Stop } from './watch';

/** Reads what the first screen needs, and keeps that true for as long as the app runs. */
export function start(store: AppStore): Stop {
  const { dispatch } = store;
  void dispatch(openCourse());
  return stopAll([
    followDevice(store),
    followOtherTabs(store),
    watch(store, selectUserId, userId => {
      dispatch(ledgerClosed());
      if (userId) void dispatch(openLedger());
    }),
  ]);
}
