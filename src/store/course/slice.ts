import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ClipsOutcome } from '../../utils/api/clips';
import { EMPTY_OUTLINE, type Outline } from '../../utils/course/parts';
import type { RootState } from '../types';
import type { Slot } from './PackStore';

/**
 * `current`: the device has the course that the server serves. `unreachable`: the server did not say
 * which that is. `interrupted`: it, or audio that it replaces, did not arrive. `refused`: it arrived
 * damaged, or could not be stored.
 */
export type DownloadOutcome = 'current' | 'unreachable' | 'interrupted' | 'refused';

export interface AudioCount {
  stored: number;
  total: number;
}

interface CourseState {
  /** The device has been searched for a stored pack. */
  searched: boolean;
  slot: Slot | null;
  outline: Outline;
  /** A part of the stored pack could not be read. */
  isDamaged: boolean;
  /** How the last try at updating the course ended, and the last at storing its audio. */
  download?: DownloadOutcome;
  audio?: ClipsOutcome;
  /** How much of the audio is on the device, and how the last try at storing all of it ended. */
  audioCount?: AudioCount;
  allAudio?: ClipsOutcome;
  /** How many lessons, rounds and games are being played. */
  runningRounds: number;
}

const initialState: CourseState = {
  searched: false,
  slot: null,
  outline: EMPTY_OUTLINE,
  isDamaged: false,
  runningRounds: 0,
};

export const courseSlice = createSlice({
  name: 'course',
  initialState,
  reducers: {
    courseOpened: (
      { runningRounds },
      { payload }: PayloadAction<{ slot: Slot; outline: Outline }>,
    ) => ({
      ...initialState,
      runningRounds,
      searched: true,
      slot: payload.slot,
      // Frozen at the top, so that Immer does not walk the whole course to freeze it.
      outline: Object.freeze(payload.outline),
    }),
    courseMissing(state) {
      state.searched = true;
    },
    damageFound(state, { payload: slot }: PayloadAction<Slot>) {
      if (slot.id === state.slot?.id) state.isDamaged = true;
    },
    downloadEnded(state, { payload }: PayloadAction<DownloadOutcome>) {
      state.download = payload;
    },
    audioFetched(state, { payload }: PayloadAction<ClipsOutcome>) {
      state.audio = payload;
    },
    audioCounted(state, { payload }: PayloadAction<AudioCount>) {
      state.audioCount = payload;
    },
    allAudioStarted(state) {
      state.allAudio = undefined;
    },
    allAudioEnded(state, { payload }: PayloadAction<ClipsOutcome>) {
      state.allAudio = payload;
    },
    roundStarted(state) {
      state.runningRounds++;
    },
    roundEnded(state) {
      state.runningRounds--;
    },
  },
});

export const {
  courseOpened,
  courseMissing,
  damageFound,
  downloadEnded,
  audioFetched,
  audioCounted,
  allAudioStarted,
  allAudioEnded,
  roundStarted,
  roundEnded,
} = courseSlice.actions;

export const selectOutline = (state: RootState): Outline => state.course.outline;
