import { createSelector } from '@reduxjs/toolkit';
import { getTimeZone } from 'react-native-localize';

import { createAccountApi } from '../../utils/api/accountApi';
import { ApiError } from '../../utils/api/ApiError';
import { publicApi } from '../../utils/api/publicApi';
import { startSession } from '../../utils/api/session';
import type { ProfileChange } from '../../utils/contract/account';
import type { Session } from '../../utils/contract/auth';
import { PasskeyError } from '../../utils/platform/PasskeyError';
import { passkeys } from '../../utils/platform/passkeys';
import { saveChange } from '../saveChange';
import type { RootState, Thunk } from '../types';
import { carryProgress } from './locked';
import { selectLostUserId } from './lockedSlice';
import { selectPreferences } from './selectors';
import { leaveSession } from './signOuts';
import { signedIn, passkeyMade, type Offer, type SignUp } from './slice';

// Every thunk here rejects with an error whose message is fit to show.

/** The goals for a new account, if the learner gave them in onboarding or to an account that is lost. */
export const selectKnownGoals = createSelector(
  [
    ({ account }: RootState) => account.userId === null && account.onboarded,
    selectLostUserId,
    selectPreferences,
  ],
  (hasOnboarded, lostUserId, { goal, dailyGoalXp, reminderTime }): ProfileChange | undefined =>
    hasOnboarded || lostUserId ? { goal, dailyGoalXp, reminderTime } : undefined,
);

const withTimezone = (goals?: ProfileChange) => ({ ...goals, timezone: getTimeZone() });

const enter =
  (session: Session, { isNew, offer }: { isNew: boolean; offer?: Offer }): Thunk =>
  async (dispatch, getState) => {
    await dispatch(leaveSession());
    await startSession(session);

    // A failure from here on must not invite a second account, so the profile may follow later.
    const { userId } = session;
    const api = createAccountApi(userId, async () => undefined);
    const profile = await api.profile().catch(() => null);
    const lostUserId = selectLostUserId(getState());
    const arrival = userId === getState().account.userId ? 'returning' : isNew ? 'new' : 'newHere';
    await dispatch(saveChange(signedIn({ userId, profile, arrival, offer })));
    if (lostUserId && arrival === 'new') await dispatch(carryProgress(lostUserId));
  };

/** Prompts for one passkey if it is given an id, and otherwise for any. */
async function provePasskey(passkeyId?: string): Promise<Session> {
  const { ceremonyId, options } = await publicApi.beginCeremony('signIn');
  const only = passkeyId && { allowCredentials: [{ id: passkeyId, type: 'public-key' }] };
  const credential = options && (await passkeys.get({ ...options, ...only }));
  return publicApi.finishCeremony({ ceremonyId, credential, profile: withTimezone() });
}

/** The answer is on disk before it is sent, so that neither a lost reply nor a crash wastes the passkey. */
const beginSignUp =
  (goals: ProfileChange): Thunk<Session> =>
  async dispatch => {
    const { ceremonyId, options, userId } = await publicApi.beginCeremony('create');
    const credential = options && (await passkeys.create(options));
    const answer = { ceremonyId, credential, profile: withTimezone(goals) };
    if (userId) await dispatch(saveChange(passkeyMade({ userId, answer })));
    return publicApi.finishCeremony(answer);
  };

/**
 * Sends an answer again. The server takes it only once, so if it has made the account already, the
 * new passkey signs in. It gives nothing if the sign-up has to start again.
 */
async function resumeSignUp({ userId, answer }: SignUp): Promise<Session | undefined> {
  try {
    return await publicApi.finishCeremony(answer);
  } catch (error) {
    if (!(error instanceof ApiError && error.kind === 'rejected')) throw error;
  }
  if ((await publicApi.accountStatus(userId)).status !== 'active') return undefined;
  return provePasskey(answer.credential?.id).catch((error: unknown) => {
    if (error instanceof PasskeyError && error.kind === 'missing') return undefined;
    throw error;
  });
}

export const signUpWithPasskey =
  (goals: ProfileChange): Thunk =>
  async (dispatch, getState) => {
    const { signUp } = getState().account;
    const session =
      (signUp && (await resumeSignUp(signUp))) ?? (await dispatch(beginSignUp(goals)));
    await dispatch(enter(session, { isNew: true }));
  };

export const signInWithPasskey = (): Thunk => async dispatch =>
  dispatch(enter(await provePasskey(), { isNew: false }));

/** Takes a key that the server has offered. Sending it twice makes one account. */
export const signUpWithKey =
  (key: string, goals: ProfileChange): Thunk =>
  async dispatch => {
    const session = await publicApi.verifyKey({ key, profile: withTimezone(goals) });
    await dispatch(enter(session, { isNew: true, offer: null }));
  };

/** The goals count only if the key comes from a sign-up that was cut short. */
export const signInWithKey =
  (key: string): Thunk =>
  async (dispatch, getState) => {
    const profile = withTimezone(selectKnownGoals(getState()));
    const session = await publicApi.verifyKey({ key, profile });
    await dispatch(enter(session, { isNew: false, offer: 'passkey' }));
  };
