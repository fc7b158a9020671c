import { getTimeZone } from 'react-native-localize';

import { createAccountApi } from '../../utils/api/accountApi';
import { publicApi } from '../../utils/api/publicApi';
import { startSession } from '../../utils/api/session';
import type { CeremonyMode } from '../../utils/contract/auth';
import { passkeys } from '../../utils/platform/passkeys';
import { saveChange } from '../saveChange';
import type { Thunk } from '../types';
import { signedIn } from './slice';

/** Runs the passkey ceremony. It rejects with an error whose message is fit to show. */
export const signIn =
  (mode: CeremonyMode): Thunk =>
  async (dispatch, getState) => {
    const { ceremonyId, options } = await publicApi.beginCeremony(mode);
    const credential = options && (await passkeys[mode === 'create' ? 'create' : 'get'](options));
    const { userId: lockedUserId, unsent } = getState().account;
    const choices = { ...(lockedUserId === null && unsent), timezone: getTimeZone() };
    const session = await publicApi.finishCeremony({ ceremonyId, credential, profile: choices });
    await startSession(session);

    // A failure from here on must not invite a second account, so the profile may follow later.
    const { userId } = session;
    const api = createAccountApi(userId, () => undefined);
    const profile = await api.profile().catch(() => null);
    const arrival = userId === lockedUserId ? 'returning' : mode === 'create' ? 'new' : 'newHere';
    await dispatch(saveChange(signedIn({ userId, profile, arrival })));
  };
