import { createAccountApi, type AccountApi } from '../../utils/api/accountApi';
import { ApiError } from '../../utils/api/ApiError';
import type { Thunk } from '../types';
import { selectUserId } from './selectors';
import { sessionExpired, signedOut } from './slice';

/**
 * Runs a task against the signed-in user's routes. A final 401 returns them to Sign-in, or, if they
 * had asked to delete the account and heard no answer, is that answer.
 */
export const withAccount =
  <Result>(task: (api: AccountApi, userId: string) => Promise<Result>): Thunk<Result> =>
  async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) throw new ApiError('unauthorized');
    const api = createAccountApi(userId, () => {
      const { account } = getState();
      if (account.userId === userId)
        dispatch(account.deletionInDoubt ? signedOut() : sessionExpired());
    });
    return task(api, userId);
  };
