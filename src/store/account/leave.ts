import { ApiError } from '../../utils/api/ApiError';
import { tabs } from '../../utils/platform/tabs';
import { pauseEpisode } from '../podcasts/playback';
import { syncReminders } from '../reminders/registration';
import { remindersSwitched } from '../reminders/slice';
import { sendReports } from '../reports/send';
import { selectWaitingReports } from '../reports/slice';
import { saveChange } from '../saveChange';
import { selectUnsyncedCount } from '../sync/slice';
import { syncNow } from '../sync/sync';
import type { Thunk } from '../types';
import { withAccount } from './api';
import { selectUserId } from './selectors';
import { deletionDoubted, signedOut } from './slice';

/** A server that does not answer holds up each step of a sign-out for this long. */
const PATIENCE_MS = 8000;

function withPatience(work: Promise<unknown>): Promise<unknown> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const giveUp = new Promise(resolve => (timer = setTimeout(resolve, PATIENCE_MS)));
  return Promise.race([work, giveUp]).finally(() => clearTimeout(timer));
}

/** Signs out, and loses whatever the server does not have. */
export const signOutAnyway = (): Thunk => async (dispatch, getState) => {
  if (getState().reminders.on) dispatch(remindersSwitched(false));
  await withPatience(dispatch(syncReminders()));
  dispatch(signedOut());
};

/** Syncs, and signs out if nothing would be lost. It says whether it did. */
export const signOut = (): Thunk<boolean> => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  dispatch(pauseEpisode());
  await withPatience(Promise.all([dispatch(syncNow()), dispatch(sendReports())]));
  const unsent = selectUnsyncedCount(getState()) + selectWaitingReports(getState());
  // A session that has just expired hides its unsynced changes.
  if (selectUserId(getState()) !== userId || unsent > 0) return false;
  await dispatch(signOutAnyway());
  return true;
};

/** A 5xx is no refusal: a proxy may have sent it while the server went on with the request. */
const wasRefused = (error: unknown) => !(error instanceof ApiError) || error.kind === 'rejected';

/**
 * Deletes the account, and only then the device's data. If the answer is lost, to the network or to
 * a crash, the doubt stays on disk until the next sync shows whether the account still exists.
 */
export const deleteAccount = (): Thunk => dispatch =>
  tabs.exclusive('sync', () =>
    dispatch(
      withAccount(async api => {
        // A server that is out of reach fails this request, and leaves nothing in doubt.
        await api.profile();
        try {
          await dispatch(saveChange(deletionDoubted(true)));
          await api.deleteAccount();
        } catch (error) {
          if (wasRefused(error)) dispatch(deletionDoubted(false));
          throw error;
        }
        dispatch(signedOut());
      }),
    ),
  );
