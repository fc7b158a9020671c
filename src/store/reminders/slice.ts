import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import { signedIn, signedOut } from '../account/slice';

/** Why reminders were switched off: no permission, no push token, or the server's refusal. */
export type ReminderProblem = { kind: 'permission' | 'token' } | { kind: 'server'; reason: string };

export const remindersSchema = z.object({
  on: z.boolean(),
  /** Changes that the server and Firebase have yet to hear of. It outlasts a sign-out. */
  unsent: z.int().min(0),
});
type RemindersState = z.infer<typeof remindersSchema> & {
  problem?: ReminderProblem;
  /** The last try to tell the server failed, and another will follow. */
  isFailing?: boolean;
};

const initialState: RemindersState = { on: false, unsent: 0 };

const withoutLearner = ({ on, unsent }: RemindersState): RemindersState => ({
  on: false,
  unsent: unsent + Number(on),
});

/** Whether this device gets reminders. Their time belongs to the account. */
export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    remindersSwitched: ({ unsent }, { payload: on }: PayloadAction<boolean>) => ({
      on,
      unsent: unsent + 1,
    }),
    remindersRefused: ({ unsent }, { payload: problem }: PayloadAction<ReminderProblem>) => ({
      on: false,
      unsent: unsent + 1,
      problem,
    }),
    permissionRestored(state) {
      delete state.problem;
    },
    pushTokenRefreshed(state) {
      state.unsent += 1;
    },
    remindersSynced(state, { payload: sent }: PayloadAction<number>) {
      state.unsent = Math.max(0, state.unsent - sent);
      delete state.isFailing;
    },
    remindersFailed(state) {
      state.isFailing = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, withoutLearner)
      .addCase(signedIn, (state, { payload }) =>
        payload.arrival === 'returning' ? state : withoutLearner(state),
      ),
});

export const {
  remindersSwitched,
  remindersRefused,
  permissionRestored,
  pushTokenRefreshed,
  remindersSynced,
  remindersFailed,
} = remindersSlice.actions;
