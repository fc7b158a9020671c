import { tabs } from '../../utils/platform/tabs';
import { UnreadableData } from '../../utils/storage/parseStored';
import { selectUserId } from '../account/selectors';
import type { Ledger, LedgerUpdate, MakeRecords } from '../ledger/Ledger';
import type { Thunk } from '../types';
import { ledgerChanged, ledgerUnreadable } from './slice';

/** Runs an operation on the signed-in user's ledger, and shows its outcome if they are still here. */
export const withLedger =
  (operate: (ledger: Ledger) => Promise<LedgerUpdate>, status?: 'open' | 'complete'): Thunk =>
  async (dispatch, getState, { ledgerOf }) => {
    const userId = selectUserId(getState());
    if (!userId) throw new Error('Please sign in again.');
    const isCurrent = () => selectUserId(getState()) === userId;
    try {
      const update = await operate(ledgerOf(userId));
      if (isCurrent()) dispatch(ledgerChanged(status ? { ...update, status } : update));
    } catch (error) {
      const unreadable = status !== undefined || error instanceof UnreadableData;
      if (unreadable && isCurrent()) dispatch(ledgerUnreadable());
      throw error;
    }
  };

/** Reads what Home needs first, and the rest behind it. A failure shows as the slice's status. */
export const openLedger = (): Thunk => async dispatch => {
  await dispatch(withLedger(ledger => ledger.open(), 'open'))
    .then(() => dispatch(withLedger(ledger => ledger.readEdits(), 'complete')))
    .catch(() => undefined);
};

/** The only way to change progress. It resolves once the records are on disk. */
export const commit =
  (makeRecords: MakeRecords): Thunk =>
  async dispatch => {
    await dispatch(withLedger(ledger => ledger.commit(makeRecords)));
    tabs.announce();
  };
