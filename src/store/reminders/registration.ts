import { ApiError } from '../../utils/api/ApiError';
import { push } from '../../utils/platform/push';
import { tabs } from '../../utils/platform/tabs';
import { withAccount } from '../account/api';
import { selectUserId } from '../account/selectors';
import type { Thunk } from '../types';
import { permissionRestored, remindersFailed, remindersRefused, remindersSynced } from './slice';

const register = (): Thunk => async dispatch => {
  if (!(await push.hasPermission())) return void dispatch(remindersRefused({ kind: 'permission' }));
  const token = await push.getToken();
  try {
    await dispatch(withAccount(api => api.registerPush(token)));
  } catch (error) {
    if (!(error instanceof ApiError && error.kind === 'rejected')) throw error;
    dispatch(remindersRefused({ kind: 'server', reason: error.message }));
  }
};

/** After a sign-out only the token can be deleted, and the server then finds it dead. */
const unregister = (): Thunk => async (dispatch, getState) => {
  if (selectUserId(getState())) await dispatch(withAccount(api => api.removePush()));
  await push.deleteToken();
};

/** Makes the server's registration of this device agree with the switch. It says whether it did. */
export const syncReminders = (): Thunk<boolean> => (dispatch, getState) =>
  tabs
    .exclusive('reminders', async () => {
      const { on, unsent, problem } = getState().reminders;
      if (on) await dispatch(register());
      else if (unsent > 0) await dispatch(unregister());
      dispatch(remindersSynced(unsent));
      if (problem?.kind === 'permission' && (await push.hasPermission()))
        dispatch(permissionRestored());
    })
    .then(
      () => true,
      () => {
        dispatch(remindersFailed());
        return false;
      },
    );
