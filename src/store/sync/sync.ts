import { getTimeZone } from 'react-native-localize';

import { ApiError } from '../../utils/api/ApiError';
import type { ProfileRequest } from '../../utils/contract/account';
import { SYNC_PAGE_SIZE } from '../../utils/contract/sync';
import { tabs } from '../../utils/platform/tabs';
import { withAccount } from '../account/api';
import { selectUserId } from '../account/selectors';
import { caughtUp, profileSynced, type AccountState } from '../account/slice';
import { withLedger } from '../progress/ledger';
import type { Thunk } from '../types';
import { syncEnded } from './slice';

/** `changes` leaves the profile alone unless it has changed here, which saves a request. */
export type SyncScope = 'everything' | 'changes';

const NOT_STORED = 'This device could not store what it received. It may be out of space.';

const exchangeRecords =
  (): Thunk =>
  (dispatch, _getState, { ledgerOf }) =>
    dispatch(
      withAccount(async (api, userId) => {
        const ledger = ledgerOf(userId);
        let request = await ledger.outgoing(SYNC_PAGE_SIZE);
        for (let more = true; more;) {
          const reply = await api.sync(request);
          await dispatch(withLedger(() => ledger.settle(request.records, reply), { userId }));
          if (request.records.length + reply.records.length > 0) tabs.announce();
          request = await ledger.outgoing(SYNC_PAGE_SIZE);
          more = reply.more || request.records.length > 0 || request.cursor !== reply.cursor;
        }
        dispatch(caughtUp(userId));
      }),
    );

/** The unsent changes, each with how long it has waited, so that it cannot replace a later one. */
function profileRequestOf({ unsent, editedAt }: AccountState): ProfileRequest {
  const waited = Object.entries(editedAt)
    .filter(([field]) => field in unsent)
    .map(([field, { time, ...rest }]) => [field, { ms: Date.now() - time, ...rest }]);
  return { ...unsent, waited: Object.fromEntries(waited) };
}

const exchangeProfile =
  (scope: SyncScope): Thunk =>
  (dispatch, getState) =>
    dispatch(
      withAccount(async api => {
        const { account } = getState();
        const sent = account.unsent;
        const hasChanged = Object.keys(sent).length > 0;
        if (!hasChanged && scope === 'changes') return;
        const profile = await (hasChanged
          ? api.changeProfile(profileRequestOf(account))
          : api.profile());
        dispatch(profileSynced({ profile, sent }));

        // Sent by itself, so that a zone which the server does not know holds nothing else up.
        const timezone = getTimeZone();
        if (profile.timezone === timezone) return;
        await api.changeProfile({ timezone }).catch((error: unknown) => {
          if (!(error instanceof ApiError && error.kind === 'rejected')) throw error;
        });
      }),
    );

/** Sends what is pending and fetches what is new, one sync at a time. It says whether all went well. */
export const sync =
  (scope: SyncScope): Thunk<boolean> =>
  (dispatch, getState) =>
    tabs.exclusive('sync', async () => {
      const userId = selectUserId(getState());
      let problem: string | null = null;
      // One after the other, so that a 401 costs one refresh, and neither is stopped by the other's failure.
      for (const exchange of [exchangeProfile(scope), exchangeRecords()]) {
        await dispatch(exchange).catch((error: unknown) => {
          problem = error instanceof ApiError ? error.message : NOT_STORED;
        });
      }
      if (selectUserId(getState()) === userId) dispatch(syncEnded(problem));
      return problem === null;
    });

/** A sync that the learner asked for, which also offers the refused records again. */
export const syncNow = (): Thunk<boolean> => async dispatch => {
  await dispatch(withLedger(ledger => ledger.retryRefused()));
  return dispatch(sync('everything'));
};
