import type { AppStore } from '../createStore';
import { selectOnline } from '../device';
import { selectPendingCount } from '../sync/slice';
import { sync } from '../sync/sync';
import type { RootState } from '../types';
import { onForeground, stopAll, watch, type Stop } from './watch';

/** Changes made within this time go in one request. */
const GATHER_MS = 300;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

const selectCanSync = (state: RootState) =>
  state.progress.status === 'complete' && selectOnline(state);

/** Syncs at launch, after each change, on reconnecting and on returning. It never gives up. */
export function keepSynced(store: AppStore): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let state: 'waiting' | 'running' | 'stopped' = 'waiting';

  function schedule(delayMs: number) {
    clearTimeout(timer);
    if (state === 'waiting' && selectCanSync(store.getState()))
      timer = setTimeout(() => void run(), delayMs);
  }

  async function run() {
    state = 'running';
    const succeeded = await store.dispatch(sync());
    if (state !== 'running') return;
    state = 'waiting';
    failures = succeeded ? 0 : failures + 1;
    if (succeeded) return sendChanges();
    // Randomised, so that devices do not all come back at once after an outage.
    schedule(
      Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.5 + Math.random() / 2),
    );
  }

  function sendChanges() {
    if (failures === 0 && selectPendingCount(store.getState()) > 0) schedule(GATHER_MS);
  }

  function startAfresh() {
    failures = 0;
    schedule(0);
  }

  return stopAll([
    () => {
      state = 'stopped';
      clearTimeout(timer);
    },
    watch(store, selectCanSync, startAfresh),
    watch(store, selectPendingCount, sendChanges),
    onForeground(startAfresh),
  ]);
}
