import { createAccountApi, type AccountApi } from '../../utils/api/accountApi';
import { ApiError } from '../../utils/api/ApiError';
import type { Thunk } from '../types';
import { checkAccount } from './locked';
import { selectUserId } from './selectors';
import { sessionExpired } from './slice';

/**
 * Runs a task against the signed-in user's routes. After a final 401 the device is erased if the
 * account was deleted. Otherwise its data is locked, and the user returns to Sign-in.
 */
export const withAccount =
  <Result>(task: (api: AccountApi, userId: string) => Promise<Result>): Thunk<Result> =>
  async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) throw new ApiError('unauthorized');
    const api = createAccountApi(userId, async () => {
      // If this fails, `checkLockedProgress` asks again.
      await dispatch(checkAccount(userId)).catch(() => undefined);
      if (getState().account.userId === userId) dispatch(sessionExpired());
    });
    return task(api, userId);
  };
