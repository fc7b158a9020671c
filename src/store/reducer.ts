import { combineSlices } from '@reduxjs/toolkit';

import { lockedSlice } from './account/lockedSlice';
import { signOutsSlice } from './account/signOutsSlice';
import { accountSlice } from './account/slice';
import { courseSlice } from './course/slice';
import { deviceSlice } from './device';
import { playerSlice } from './podcasts/slice';
import { progressSlice } from './progress/slice';
import { remindersSlice } from './reminders/slice';
import { reportsSlice } from './reports/slice';
import { settingsSlice } from './settings';
import { syncSlice } from './sync/slice';

export const rootReducer = combineSlices(
  accountSlice,
  courseSlice,
  deviceSlice,
  lockedSlice,
  playerSlice,
  progressSlice,
  remindersSlice,
  reportsSlice,
  settingsSlice,
  signOutsSlice,
  syncSlice,
);
