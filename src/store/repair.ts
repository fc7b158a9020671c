import { openLedger, withLedger } from './progress/ledger';
import type { Thunk } from './types';

/** Recovers from unreadable data. What could not be read is kept on the device, out of the way. */
export const repairStorage =
  (): Thunk =>
  async (dispatch, getState, { preferences }) => {
    if (getState().device.preferences === 'unreadable') return preferences.repair();
    await dispatch(withLedger(ledger => ledger.repair()));
    await dispatch(openLedger());
  };
