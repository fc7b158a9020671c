import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { ledgerClosed } from '../progress/slice';
import type { RootState } from '../types';

const initialState = { waiting: 0 };

/** Mirrors how many reports wait on the disk. */
export const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    reportsCounted(state, { payload }: PayloadAction<number>) {
      state.waiting = payload;
    },
  },
  extraReducers: builder => builder.addCase(ledgerClosed, () => initialState),
});

export const { reportsCounted } = reportsSlice.actions;

export const selectWaitingReports = (state: RootState): number => state.reports.waiting;
