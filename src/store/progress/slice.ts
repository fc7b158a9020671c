import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_DIGEST, type Digest } from '../../utils/progress/digest';
import { EDIT_KINDS, recordId, type EditRecord, type RecordOf } from '../../utils/progress/records';
import type { LedgerUpdate } from '../ledger/Ledger';

/** Each kind's records by `recordId`, tombstones included. */
export type Edits = { [Kind in EditRecord['kind']]: Record<string, RecordOf<Kind>> };

interface ProgressState {
  /** `open` has the digest, which is enough for Home. `complete` has the edits too. */
  status: 'closed' | 'open' | 'complete' | 'unreadable';
  digest: Digest;
  edits: Edits;
  pending: number;
  refused: number;
  refusal?: string;
}

const initialState: ProgressState = {
  status: 'closed',
  digest: EMPTY_DIGEST,
  edits: Object.fromEntries(EDIT_KINDS.map(kind => [kind, {}])) as Edits,
  pending: 0,
  refused: 0,
};

function withEdits(edits: Edits, records: readonly EditRecord[]): Edits {
  if (records.length === 0) return edits;
  const next: Record<string, Record<string, EditRecord>> = { ...edits };
  for (const kind of new Set(records.map(record => record.kind))) {
    const changed = records
      .filter(record => record.kind === kind)
      .map(record => [recordId(record), record]);
    next[kind] = { ...edits[kind], ...Object.fromEntries(changed) };
  }
  return next as Edits;
}

/** Mirrors the ledger. Nothing changes here that is not already on disk. */
export const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    ledgerChanged(state, action: PayloadAction<LedgerUpdate & { status?: 'open' | 'complete' }>) {
      const { edits, ...summary } = action.payload;
      const before = original(state) ?? initialState;
      return { ...before, ...summary, edits: withEdits(before.edits, edits) };
    },
    ledgerUnreadable: () => ({ ...initialState, status: 'unreadable' as const }),
    ledgerClosed: () => initialState,
  },
});

export const { ledgerChanged, ledgerUnreadable, ledgerClosed } = progressSlice.actions;
