import type { AppStore } from '../createStore';
import type { SyncScope } from '../sync/sync';
import type { RootState, Thunk } from '../types';
import { onForeground, stopAll, watch, type Stop } from './watch';

/** Changes made within this time go in one request. */
const GATHER_MS = 300;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Randomised, so that devices do not all come back at once after an outage. */
const backoffMs = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);

export interface Errand {
  /** Whom it would be run for now, or null while it cannot run. */
  selectOwner: (state: RootState) => string | null;
  selectUnsent: (state: RootState) => number;
  /** Says whether it succeeded. */
  attempt: (scope: SyncScope) => Thunk<boolean>;
  /** How long it waits once it has become able to run. */
  delayMs?: number;
}

/** Runs an errand whenever it becomes able to, on returning to the app, and after each change. It never gives up. */
export function keepTrying(
  store: AppStore,
  { selectOwner, selectUnsent, attempt, delayMs = 0 }: Errand,
): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let state: 'waiting' | 'running' | 'stopped' = 'waiting';
  let failures = 0;
  let isDue = false;

  function plan() {
    clearTimeout(timer);
    if (state !== 'waiting' || selectOwner(store.getState()) === null) return;
    if (isDue) runIn(delayMs, 'everything');
    else if (failures > 0) runIn(backoffMs(failures), 'everything');
    else if (selectUnsent(store.getState()) > 0) runIn(GATHER_MS, 'changes');
  }

  function runIn(waitMs: number, scope: SyncScope) {
    timer = setTimeout(() => void run(scope), waitMs);
  }

  async function run(scope: SyncScope) {
    state = 'running';
    isDue = false;
    const succeeded = await store.dispatch(attempt(scope));
    if (state !== 'running') return;
    state = 'waiting';
    failures = succeeded ? 0 : failures + 1;
    plan();
  }

  function startAfresh() {
    failures = 0;
    isDue = true;
    plan();
  }

  return stopAll([
    () => {
      state = 'stopped';
      clearTimeout(timer);
    },
    watch(store, selectOwner, startAfresh),
    watch(store, selectUnsent, unsent => {
      if (failures === 0) plan();
      // Someone else has delivered it all, so the outage is over.
      else if (unsent === 0 && state === 'waiting') startAfresh();
    }),
    onForeground(startAfresh),
  ]);
}
