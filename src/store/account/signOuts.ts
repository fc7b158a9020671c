import { publicApi } from '../../utils/api/publicApi';
import { clearSession, readSessionId } from '../../utils/api/session';
import { saveChange } from '../saveChange';
import type { Thunk } from '../types';
import { sessionLeft, signOutSent } from './signOutsSlice';

/** Has the server end the sessions that this device has left. It says whether it did. */
export const sendSignOuts = (): Thunk<boolean> => async (dispatch, getState) => {
  try {
    for (const sessionId of getState().signOuts.sessionIds) {
      await publicApi.signOut(sessionId);
      dispatch(signOutSent(sessionId));
    }
    return true;
  } catch {
    return false;
  }
};

/** Forgets the tokens at once. The session's id, which opens nothing, stays until the server has heard. */
export const leaveSession = (): Thunk => async dispatch => {
  const sessionId = await readSessionId();
  if (sessionId) await dispatch(saveChange(sessionLeft(sessionId)));
  await clearSession();
  void dispatch(sendSignOuts());
};
