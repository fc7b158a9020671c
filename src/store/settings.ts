import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import { signedOut } from './account/slice';
import type { RootState } from './types';

export const settingsSchema = z.object({
  autoplay: z.boolean(),
  /** `auto` shows it in the first units only. */
  transliteration: z.enum(['auto', 'on', 'off']),
  keyboard: z.enum(['app', 'system']),
});
export type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = { autoplay: true, transliteration: 'auto', keyboard: 'app' };

/** Choices that belong to this device. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { settingsChanged } = settingsSlice.actions;

export const selectUsesAppKeyboard = (state: RootState): boolean =>
  state.settings.keyboard === 'app';
