import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import { SPEEDS } from '../utils/podcasts/controls';
import { signedOut } from './account/slice';
import type { RootState } from './types';

export const settingsSchema = z.object({
  autoplay: z.boolean(),
  /** Off, every exercise is asked in writing. */
  listening: z.boolean().default(true),
  /** Whether lessons and conversations ask the learner to speak. */
  speaking: z.boolean().default(true),
  /** `auto` shows it in the first units only. */
  transliteration: z.enum(['auto', 'on', 'off']),
  keyboard: z.enum(['app', 'system']),
  /** The in-app keyboard's order. `standard` is ЙЦУКЕН. */
  keyboardLayout: z.enum(['alphabet', 'standard']).default('alphabet'),
  /** Whether a chime and a haptic mark each verdict. */
  chime: z.boolean().default(true),
  episodeSpeed: z.literal(SPEEDS).default(1),
  /** Whether our own podcast goes on from one episode to the next. */
  playOn: z.boolean().default(false),
  /** The language that a flashcard shows first. */
  cardFront: z.enum(['ukrainian', 'english']).default('ukrainian'),
  /** Whether the device keeps every clip of the course, and not only those needed next. */
  allAudio: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = {
  autoplay: true,
  listening: true,
  speaking: true,
  transliteration: 'auto',
  keyboard: 'app',
  keyboardLayout: 'alphabet',
  chime: true,
  episodeSpeed: 1,
  playOn: false,
  cardFront: 'ukrainian',
  allAudio: false,
};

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
