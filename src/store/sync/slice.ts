import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { ledgerClosed } from '../progress/slice';
import type { RootState } from '../types';

interface SyncState {
  /** Why the last sync failed, in words for the learner. It stays while the next one runs. */
  problem: string | null;
}

const initialState: SyncState = { problem: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncEnded(state, { payload }: PayloadAction<SyncState['problem']>) {
      state.problem = payload;
    },
  },
  extraReducers: builder => builder.addCase(ledgerClosed, () => initialState),
});

export const { syncEnded } = syncSlice.actions;

/** How many changes the server has yet to acknowledge. */
export const selectPendingCount = ({ progress, account }: RootState): number =>
  progress.pending + Object.keys(account.unsent).length;

/** How many changes exist on this device alone. */
export const selectUnsyncedCount = (state: RootState): number =>
  selectPendingCount(state) + state.progress.refused;
