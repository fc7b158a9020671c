import type { Thunk } from '../types';
import { courseMissing, courseOpened } from './slice';

/** Opens the pack that is on the device. One that cannot be read counts as missing, unless another is open. */
export const openCourse =
  (): Thunk =>
  async (dispatch, getState, { packs }) => {
    try {
      const slot = await packs.current();
      if (!slot) dispatch(courseMissing());
      else if (slot.id !== getState().course.slot?.id) {
        const isSketch = !getState().course.searched && 'sketch' in slot.entries;
        const outline = await packs.read(slot, isSketch ? 'sketch' : 'outline');
        dispatch(courseOpened({ slot, outline, isSketch }));
      }
    } catch {
      if (!getState().course.slot) dispatch(courseMissing());
    }
  };

/** Replaces the sketch with the whole outline, unless another pack has been opened meanwhile. */
export const completeCourse =
  (): Thunk =>
  async (dispatch, getState, { packs }) => {
    const { slot } = getState().course;
    if (!slot) return;
    const outline = await packs.read(slot, 'outline').catch(() => undefined);
    if (getState().course.slot !== slot) return;
    if (outline) dispatch(courseOpened({ slot, outline }));
    else dispatch(courseMissing());
  };
