import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_OUTLINE, type Outline } from '../../utils/course/parts';
import type { RootState } from '../types';
import type { Slot } from './PackStore';

interface CourseState {
  /** The device has been searched for a stored pack. */
  searched: boolean;
  slot: Slot | null;
  outline: Outline;
  /** For a moment after launch, the outline is only the pack's sketch. */
  isSketch: boolean;
  download: 'idle' | 'running' | 'unreachable' | 'refused';
}

const initialState: CourseState = {
  searched: false,
  slot: null,
  outline: EMPTY_OUTLINE,
  isSketch: false,
  download: 'idle',
};

export const courseSlice = createSlice({
  name: 'course',
  initialState,
  reducers: {
    courseOpened(
      state,
      { payload }: PayloadAction<{ slot: Slot; outline: Outline; isSketch?: boolean }>,
    ) {
      // Frozen at the top, so that Immer does not walk the whole course to freeze it.
      return {
        ...state,
        searched: true,
        slot: payload.slot,
        outline: Object.freeze(payload.outline),
        isSketch: payload.isSketch ?? false,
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
