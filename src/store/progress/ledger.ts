import { tabs } from '../../utils/platform/tabs';
import { UnreadableData } from '../../utils/storage/parseStored';
import { selectUserId } from '../account/selectors';
import type { Ledger, LedgerUpdate, MakeRecords } from '../ledger/Ledger';
import type { Thunk } from '../types';
import { ledgerChanged, ledgerUnreadable } from './slice';

interface Options {
  /** Whose ledger, if the task began earlier. By default, the signed-in user's. */
  userId?: string;
  /** What the slice holds once this read has succeeded. */
  status?: 'open' | 'complete';
}

/** Runs an operation on a user's ledger, and shows its outcome if they are still signed in. */
export const withLedger =
  (operate: (ledger: Ledger) => Promise<LedgerUpdate>, options: Options = {}): Thunk =>
  async (dispatch, getState, { ledgerOf }) => {
    const { userId = selectUserId(getState()), status } = options;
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

/** Reads what Home needs. Here and in `completeLedger`, a failure shows as the slice's status. */
export const openLedger = (): Thunk => dispatch =>
  dispatch(withLedger(ledger => ledger.open(), { status: 'open' })).catch(() => undefined);

export const completeLedger = (): Thunk => dispatch =>
  dispatch(withLedger(ledger => ledger.readEdits(), { status: 'complete' })).catch(() => undefined);

/** The only way to change progress. It resolves once the records are on disk. */
export const commit =
  (makeRecords: MakeRecords, finished?: string): Thunk =>
  async dispatch => {
    await dispatch(withLedger(ledger => ledger.commit(makeRecords, finished)));
    tabs.announce();
  };
