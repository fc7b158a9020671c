import { publicApi } from '../../utils/api/publicApi';
import { UnreadableData } from '../../utils/storage/parseStored';
import { withLedger } from '../progress/ledger';
import { carryReports } from '../reports/outbox';
import type { Thunk } from '../types';
import { lockedProgressRemoved, lockedUsersFound, statusHeard } from './lockedSlice';
import { selectUserId } from './selectors';
import { signedOut } from './slice';

/** Erases the progress of a user who cannot open it, because their session has ended. */
export const eraseLocked =
  (userId: string): Thunk =>
  async (dispatch, getState, { ledgerOf }) => {
    if (getState().account.userId === userId) dispatch(signedOut());
    else await ledgerOf(userId).wipe();
    dispatch(lockedProgressRemoved(userId));
  };

/** Asks the server what became of an account, and erases its data here if it was deleted. */
export const checkAccount =
  (userId: string): Thunk =>
  async (dispatch, getState) => {
    const { status } = await publicApi.accountStatus(userId);
    const { account, locked } = getState();
    // The progress may have been erased or carried over during the request.
    if (userId !== account.userId && !locked[userId]) return;
    if (status === 'deleted') await dispatch(eraseLocked(userId));
    else dispatch(statusHeard({ userId, status }));
  };

/** Finds all the locked progress on this device, and checks its accounts. It says whether it could. */
export const checkLockedProgress =
  (): Thunk<boolean> =>
  async (dispatch, getState, { ledgerOwners }) => {
    try {
      const owners = await ledgerOwners();
      const inUse = selectUserId(getState()) ?? getState().account.erasing;
      const locked = owners.filter(userId => userId !== inUse);
      dispatch(lockedUsersFound(locked));
      for (const userId of locked) await dispatch(checkAccount(userId));
      return true;
    } catch {
      return false;
    }
  };

/**
 * Moves a lost account's progress and reports into the signed-in one. The originals go only after
 * they are copied. After a crash the move is offered again, and merging twice changes nothing.
 */
export const carryProgress =
  (lostUserId: string): Thunk =>
  async (dispatch, _getState, { ledgerOf }) => {
    const lost = ledgerOf(lostUserId);
    const records = await lost.readAll().catch(async (error: unknown) => {
      if (!(error instanceof UnreadableData)) throw error;
      await lost.repair();
      return lost.readAll();
    });
    await dispatch(withLedger(ledger => ledger.open()));
    await dispatch(withLedger(ledger => ledger.adopt(records)));
    await dispatch(carryReports(lostUserId));
    await dispatch(eraseLocked(lostUserId));
  };
