import { createSelector } from '@reduxjs/toolkit';

import { selectOutline } from '../../store/course/slice';
import { selectToday } from '../../store/device';
import { selectLessonStates, selectXpByDay } from '../../store/progress/selectors';
import type { RootState } from '../../store/types';
import { addMonths, monthOf } from '../../utils/calendar/month';
import { totalXp } from '../../utils/progress/digest';

export const selectTotalXp = createSelector([(state: RootState) => state.progress.digest], totalXp);

/** How far back the calendar turns: to the first active day, and always to last month. */
export const selectFirstMonth = createSelector([selectXpByDay, selectToday], (xpByDay, today) =>
  Object.keys(xpByDay)
    .map(monthOf)
    .reduce((first, month) => (month < first ? month : first), addMonths(monthOf(today), -1)),
);

/** The words that done lessons teach, counted from the outline so that the lexicon stays unread. */
export const selectLearnedCount = createSelector(
  [selectOutline, selectLessonStates],
  ({ lessons }, states) =>
    new Set(lessons.flatMap(({ id, wordIds }) => (states.get(id) === 'done' ? wordIds : []))).size,
);
