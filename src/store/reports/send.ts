import { ApiError } from '../../utils/api/ApiError';
import { withoutReport } from '../../utils/reports/outbox';
import { withAccount } from '../account/api';
import { selectOnline } from '../device';
import type { Thunk } from '../types';
import { withOutbox } from './outbox';

/** Counts the waiting reports, and sends them if it can. It says whether none of them is left. */
export const sendReports = (): Thunk<boolean> => (dispatch, getState) =>
  dispatch(
    withAccount(async (api, userId) => {
      const { waiting } = await dispatch(withOutbox(userId));
      if (!selectOnline(getState())) return waiting.length === 0;
      let areAllSent = true;
      for (const report of waiting) {
        try {
          await api.report(report);
          await dispatch(withOutbox(userId, outbox => withoutReport(outbox, report.id)));
        } catch (error) {
          // An older server may refuse one. It stays for a later try, and holds up no other.
          if (!(error instanceof ApiError && error.kind === 'rejected')) throw error;
          areAllSent = false;
        }
      }
      return areAllSent;
    }),
  ).catch(() => false);
