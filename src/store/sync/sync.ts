import { getTimeZone } from 'react-native-localize';

import { SYNC_PAGE_SIZE } from '../../utils/contract/sync';
import { tabs } from '../../utils/platform/tabs';
import { withAccount } from '../account/api';
import { profileSynced } from '../account/slice';
import { withLedger } from '../progress/ledger';
import type { Thunk } from '../types';
import { syncChanged } from './slice';

const exchangeRecords =
  (): Thunk =>
  (dispatch, getState, { ledgerOf }) =>
    dispatch(
      withAccount(async (api, userId) => {
        const ledger = ledgerOf(userId);
        for (let more = true; more;) {
          const request = await ledger.outgoing(SYNC_PAGE_SIZE);
          const reply = await api.sync(request);
          await dispatch(withLedger(() => ledger.settle(request.records, reply), { userId }));
          if (request.records.length + reply.records.length > 0) tabs.announce();
          more = reply.more || getState().progress.pending > 0;
        }
      }),
    );

const exchangeProfile = (): Thunk => (dispatch, getState) =>
  dispatch(
    withAccount(async api => {
      const sent = getState().account.unsent;
      const profile = await (Object.keys(sent).length > 0
        ? api.changeProfile(sent)
        : api.profile());
      dispatch(profileSynced({ profile, sent }));

      // Sent by itself, so that a zone which the server does not know holds nothing else up.
      const timezone = getTimeZone();
      if (profile.timezone !== timezone)
        await api.changeProfile({ timezone }).catch(() => undefined);
    }),
  );

/** Sends what is pending and fetches what is new, one sync at a time. It says whether all went well. */
export const sync = (): Thunk<boolean> => dispatch =>
  tabs.exclusive('sync', async () => {
    dispatch(syncChanged('running'));
    const outcomes = await Promise.allSettled([
      dispatch(exchangeRecords()),
      dispatch(exchangeProfile()),
    ]);
    const succeeded = outcomes.every(({ status }) => status === 'fulfilled');
    dispatch(syncChanged(succeeded ? 'idle' : 'failed'));
    return succeeded;
  });
