import { nanoid } from 'nanoid/non-secure';

import { reportSchema, type Report } from '../../utils/contract/reports';
import { tabs } from '../../utils/platform/tabs';
import {
  EMPTY_OUTBOX,
  outboxSchema,
  withReport,
  withReportsOf,
  type Outbox,
} from '../../utils/reports/outbox';
import { parseStored } from '../../utils/storage/parseStored';
import { selectUserId } from '../account/selectors';
import type { Ledger } from '../ledger/Ledger';
import type { Thunk } from '../types';
import { reportsCounted } from './slice';

/** It is kept with the user's unfinished work, so it is locked and erased with their progress. */
const NAME = 'reports';
const NOT_SAVED = 'This device could not save the report. If it is out of space, free some.';

function notSaved(cause: unknown): never {
  throw new Error(NOT_SAVED, { cause });
}

async function read(ledger: Ledger): Promise<Outbox> {
  const text = await ledger.readUnfinished(NAME);
  const outbox = parseStored(outboxSchema, text);
  if (text && !outbox) {
    await ledger.writeUnfinished(`damaged/${Date.now()}/${NAME}`, text);
    await ledger.writeUnfinished(NAME, undefined);
  }
  return outbox ?? EMPTY_OUTBOX;
}

/** Reads a user's outbox, and stores any change to it before another tab can. */
export const withOutbox =
  (userId: string, change = (outbox: Outbox) => outbox): Thunk<Outbox> =>
  (dispatch, getState, { ledgerOf }) =>
    tabs.exclusive(NAME, async () => {
      const ledger = ledgerOf(userId);
      const before = await read(ledger).catch(notSaved);
      const after = change(before);
      if (after !== before)
        await ledger.writeUnfinished(NAME, JSON.stringify(after)).catch(notSaved);
      if (selectUserId(getState()) === userId) dispatch(reportsCounted(after.waiting.length));
      return after;
    });

/** Resolves once the report is on disk, or fails with what to tell the learner. */
export const fileReport =
  (draft: Omit<Report, 'id'>): Thunk =>
  async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) throw new Error('Please sign in again.');
    const { data: report, error } = reportSchema.safeParse({ ...draft, id: nanoid() });
    if (!report) throw new Error(error.issues[0]?.message);
    await dispatch(withOutbox(userId, outbox => withReport(outbox, report, Date.now())));
  };

/** Copies a lost account's unsent reports to the signed-in one. */
export const carryReports =
  (lostUserId: string): Thunk =>
  async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const lost = await dispatch(withOutbox(lostUserId));
    if (userId && lost.waiting.length > 0)
      await dispatch(withOutbox(userId, outbox => withReportsOf(outbox, lost)));
  };
