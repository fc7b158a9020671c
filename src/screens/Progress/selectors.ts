import { createSelector } from '@reduxjs/toolkit';

import { selectOutline } from '../../store/course/slice';
import { selectToday } from '../../store/device';
import { selectLessonStates, selectXpByDay } from '../../store/progress/selectors';
import type { RootState } from '../../store/types';
import { monthOf } from '../../utils/calendar/month';
import { totalXp } from '../../utils/progress/digest';

export const selectTotalXp = createSelector([(state: RootState) => state.progress.digest], totalXp);

/** The month of the first active day, or this one. */
export const selectFirstMonth = createSelector([selectXpByDay, selectToday], (xpByDay, today) =>
  monthOf(Object.keys(xpByDay).reduce((first, date) => (date < first ? date : first), today)),
);

/** The words that done lessons teach, counted from the outline so that the lexicon stays unread. */
export const selectLearnedCount = createSelector(
  [selectOutline, selectLessonStates],
  ({ lessons }, states) =>
    new Set(lessons.flatMap(({ id, wordIds }) => (states.get(id) === 'done' ? wordIds : []))).size,
);
