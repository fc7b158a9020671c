import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

export const signOutsSchema = z.object({ sessionIds: z.array(z.string()) });

const initialState: z.infer<typeof signOutsSchema> = { sessionIds: [] };

/** The sessions that this device has left, and that the server has yet to end. */
export const signOutsSlice = createSlice({
  name: 'signOuts',
  initialState,
  reducers: {
    sessionLeft(state, { payload: sessionId }: PayloadAction<string>) {
      if (!state.sessionIds.includes(sessionId)) state.sessionIds.push(sessionId);
    },
    signOutSent(state, { payload: sessionId }: PayloadAction<string>) {
      state.sessionIds = state.sessionIds.filter(id => id !== sessionId);
    },
  },
});

export const { sessionLeft, signOutSent } = signOutsSlice.actions;
