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
        dispatch(courseOpened({ slot, outline: await packs.read(slot, 'outline') }));
      }
    } catch {
      dispatch(courseMissing());
    }
  };
