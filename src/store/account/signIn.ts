import { getTimeZone } from 'react-native-localize';

import { createAccountApi } from '../../utils/api/accountApi';
import { publicApi } from '../../utils/api/publicApi';
import { startSession } from '../../utils/api/session';
import type { CeremonyMode } from '../../utils/contract/auth';
import { passkeys } from '../../utils/platform/passkeys';
import type { Thunk } from '../types';
import { selectPreferences } from './selectors';
import { signedIn } from './slice';

/** Runs the passkey ceremony. It rejects with an error whose message is fit to show. */
export const signIn =
  (mode: CeremonyMode): Thunk =>
  async (dispatch, getState, { flush }) => {
    const { ceremonyId, options } = await publicApi.beginCeremony(mode);
    const credential = options && (await passkeys[mode === 'create' ? 'create' : 'get'](options));
    const { goal, dailyGoalXp } = selectPreferences(getState());
    const profile = { goal, dailyGoalXp, timezone: getTimeZone() };
    const session = await publicApi.finishCeremony({ ceremonyId, credential, profile });
    await startSession(session);

    // A failure from here on must not invite a second account, so the profile may follow later.
    const api = createAccountApi(session.userId, () => undefined);
    dispatch(signedIn({ userId: session.userId, profile: await api.profile().catch(() => null) }));
    await flush();
  };
