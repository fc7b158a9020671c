import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REHYDRATE, type RehydrateAction } from 'redux-persist';

import type { LocalDate } from '../utils/calendar/localDate';
import type { RootState } from './types';

interface DeviceState {
  today: LocalDate;
  online: boolean;
  /** Whether the account and settings have come back from the disk. */
  preferences: 'loading' | 'ready' | 'unreadable';
}

const initialState: DeviceState = { today: '1970-01-01', online: true, preferences: 'loading' };

const isRehydration = (action: { type: string }): action is RehydrateAction =>
  action.type === REHYDRATE;

/** What the app knows of the device that it runs on. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    dateRead(state, { payload }: PayloadAction<LocalDate>) {
      state.today = payload;
    },
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isRehydration, (state, { err }) => {
      state.preferences = err ? 'unreadable' : 'ready';
    }),
});

export const { dateRead, connectionChanged } = deviceSlice.actions;

export const selectToday = (state: RootState): LocalDate => state.device.today;
export const selectOnline = (state: RootState): boolean => state.device.online;
