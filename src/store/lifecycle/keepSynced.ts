import { push } from '../../utils/platform/push';
import { checkLockedProgress } from '../account/locked';
import { selectUserId } from '../account/selectors';
import { sendSignOuts } from '../account/signOuts';
import type { AppStore } from '../createStore';
import { syncReminders } from '../reminders/registration';
import { pushTokenRefreshed } from '../reminders/slice';
import { sendReports } from '../reports/send';
import { selectWaitingReports } from '../reports/slice';
import { selectPendingCount } from '../sync/slice';
import { sync } from '../sync/sync';
import { keepTrying, type Errand } from './keepTrying';
import { stopAll, watch, type Stop } from './watch';

const PROGRESS: Errand = {
  selectOwner: state =>
    state.device.online && state.progress.status === 'complete' ? selectUserId(state) : null,
  selectUnsent: selectPendingCount,
  attempt: sync,
};

/** Apart from progress, so that a phone which cannot reach Firebase still syncs at once. */
const REMINDERS: Errand = {
  selectOwner: ({ device, account }) =>
    device.online && !account.expired ? (account.userId ?? 'guest') : null,
  selectUnsent: state => state.reminders.unsent,
  attempt: syncReminders,
};

/** Apart from progress, so that neither holds up the other. It runs offline too, to count them. */
const REPORTS: Errand = {
  selectOwner: state =>
    state.progress.status === 'complete' ? [selectUserId(state), state.device.online].join() : null,
  selectUnsent: selectWaitingReports,
  attempt: sendReports,
};

const SIGN_OUTS: Errand = {
  selectOwner: ({ device }) => (device.online ? 'device' : null),
  selectUnsent: state => state.signOuts.sessionIds.length,
  attempt: sendSignOuts,
};

/** Runs offline too, to list the locked progress, and again whenever the user or the connection changes. */
const LOCKED_PROGRESS: Errand = {
  selectOwner: ({ account, device }) =>
    account.erasing ? null : [account.userId, account.expired, device.online].join(),
  selectUnsent: () => 0,
  attempt: checkLockedProgress,
};

/** Listens only while reminders are on, as listening loads Firebase. */
function followPushToken(store: AppStore): Stop {
  let stopListening: Stop | undefined;
  const listen = (on: boolean) => {
    stopListening?.();
    stopListening = on
      ? push.onTokenRefresh(() => store.dispatch(pushTokenRefreshed()))
      : undefined;
  };
  return stopAll([watch(store, state => state.reminders.on, listen), () => listen(false)]);
}

/** Keeps the device and the server agreed on progress, the profile, reminders, reports and sessions. */
export const keepSynced = (store: AppStore): Stop =>
  stopAll([
    keepTrying(store, PROGRESS),
    keepTrying(store, REMINDERS),
    keepTrying(store, REPORTS),
    keepTrying(store, SIGN_OUTS),
    keepTrying(store, LOCKED_PROGRESS),
    followPushToken(store),
  ]);
