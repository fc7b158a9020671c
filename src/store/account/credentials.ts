import { passkeys } from '../../utils/platform/passkeys';
import type { Thunk } from '../types';
import { withAccount } from './api';
import { offerClosed } from './slice';

// Every thunk here rejects with an error whose message is fit to show.

export const addPasskey = (): Thunk => async dispatch => {
  await dispatch(
    withAccount(async api => {
      const { ceremonyId, options } = await api.beginAddingPasskey();
      await api.addPasskey({ ceremonyId, credential: options && (await passkeys.create(options)) });
    }),
  );
  dispatch(offerClosed('passkey'));
};

export const hasRecoveryKey = (): Thunk<boolean> => async dispatch => {
  const { exists } = await dispatch(withAccount(api => api.keyStatus()));
  if (exists) dispatch(offerClosed('recoveryKey'));
  return exists;
};

/** The old key goes on working until `keepRecoveryKey`. */
export const makeRecoveryKey = (): Thunk<string> =>
  withAccount(async api => (await api.makeKey()).key);

export const keepRecoveryKey =
  (key: string): Thunk =>
  async dispatch => {
    await dispatch(withAccount(api => api.keepKey(key)));
    dispatch(offerClosed('recoveryKey'));
  };
