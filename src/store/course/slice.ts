import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Outline } from '../../utils/course/parts';
import type { RootState } from '../types';
import type { Slot } from './PackStore';

interface CourseState {
  /** The device has been searched for a stored pack. */
  searched: boolean;
  slot: Slot | null;
  outline: Outline;
  download: 'idle' | 'running' | 'unreachable' | 'refused';
}

const initialState: CourseState = {
  searched: false,
  slot: null,
  outline: {
    version: 0,
    units: [],
    lessons: [],
    seasons: [],
    seasonMotifs: [],
    episodes: [],
    twins: [],
  },
  download: 'idle',
};

export const courseSlice = createSlice({
  name: 'course',
  initialState,
  reducers: {
    courseOpened(state, { payload }: PayloadAction<{ slot: Slot; outline: Outline }>) {
      // Frozen at the top, so that Immer does not walk the whole course to freeze it.
      return {
        ...state,
        searched: true,
        slot: payload.slot,
        outline: Object.freeze(payload.outline),
      };
    },
    courseMissing: ({ download }) => ({ ...initialState, searched: true, download }),
    downloadChanged(state, { payload }: PayloadAction<CourseState['download']>) {
      state.download = payload;
    },
  },
});

export const { courseOpened, courseMissing, downloadChanged } = courseSlice.actions;

export const selectOutline = (state: RootState): Outline => state.course.outline;
