import { selectUserId } from '../account/selectors';
import { openCourse } from '../course/open';
import type { AppStore } from '../createStore';
import { completeLedger, openLedger } from '../progress/ledger';
import { ledgerClosed } from '../progress/slice';
import { selectStage } from '../stage';
import type { RootState } from '../types';
import { followDevice } from './followDevice';
import { followOtherTabs } from './followOtherTabs';
import { stopAll, watch, type Stop } from './watch';

const RETRY_MS = 5000;

const selectHasScreen = (state: RootState) => selectStage(state) !== 'starting';

const selectNeedsEdits = (state: RootState) =>
  selectHasScreen(state) && state.progress.status === 'open';

/** The first frame shows the screen, and leaves the thread free for a tap. */
const afterNextFrame = (task: () => void) =>
  requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(task)));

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

/** Starts everything that runs for as long as the app does, with what Home needs first. */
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
    watch(
      store,
      selectNeedsEdits,
      needed => needed && afterNextFrame(() => void dispatch(completeLedger())),
    ),
    startBackgroundLater(store),
  ]);
}
