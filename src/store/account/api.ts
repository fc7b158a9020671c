import { createAccountApi, type AccountApi } from '../../utils/api/accountApi';
import { ApiError } from '../../utils/api/ApiError';
import type { Thunk } from '../types';
import { selectUserId } from './selectors';
import { sessionExpired } from './slice';

/** Runs a task against the signed-in user's routes. A final 401 returns them to Sign-in. */
export const withAccount =
  <Result>(task: (api: AccountApi, userId: string) => Promise<Result>): Thunk<Result> =>
  async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) throw new ApiError('unauthorized');
    return task(
      createAccountApi(userId, () => dispatch(sessionExpired(userId))),
      userId,
    );
  };
