import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from '../account/slice';
import type { RootState } from '../types';

interface SyncState {
  status: 'idle' | 'running' | 'failed';
}

const initialState: SyncState = { status: 'idle' };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncChanged: (_state, { payload: status }: PayloadAction<SyncState['status']>) => ({ status }),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { syncChanged } = syncSlice.actions;

/** How many changes the server has yet to acknowledge. */
export const selectPendingCount = ({ progress, account }: RootState): number =>
  progress.pending + Object.keys(account.unsent).length;
