import { openLedger, withLedger } from './progress/ledger';
import type { Thunk } from './types';

/** Recovers from unreadable data. What could not be read is kept on the device, out of the way. */
export const repairStorage =
  (): Thunk =>
  async (dispatch, getState, { resetPreferences }) => {
    if (getState().device.preferences === 'unreadable') return resetPreferences();
    await dispatch(withLedger(ledger => ledger.repair()));
    await dispatch(openLedger());
  };
