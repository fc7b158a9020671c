import { nanoid } from 'nanoid/non-secure';

import type { Outline } from '../../utils/course/parts';
import { lessonsToKeepOpen } from '../../utils/progress/unlocking';
import { lessonsKeptOpen } from '../account/slice';
import { commit } from '../progress/ledger';
import { selectLessonStates } from '../progress/selectors';
import { saveChange } from '../saveChange';
import type { Thunk } from '../types';

/** Records each lesson that is open now and would be locked in `next`. Records reach every device. */
export const keepLessonsOpen =
  (next: Outline): Thunk =>
  async (dispatch, getState) => {
    const state = getState();
    const open = [...selectLessonStates(state)].flatMap(([id, is]) => (is === 'open' ? id : []));
    const nextIds = next.lessons.map(({ id }) => id);
    const kept = lessonsToKeepOpen(open, nextIds, state.progress.digest);
    if (kept.length === 0) return;
    const at = new Date().toISOString();
    await dispatch(
      commit(() => kept.map(lessonId => ({ kind: 'keptOpen', id: nanoid(), lessonId, at }))),
    );
  };

/** Release 1.0.0 kept these lessons in the account's state, which stays on one device. */
export const moveKeptOpenToProgress = (): Thunk => async (dispatch, getState) => {
  await dispatch(keepLessonsOpen(getState().course.outline));
  await dispatch(saveChange(lessonsKeptOpen([])));
};
