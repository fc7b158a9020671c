import { createSelector } from '@reduxjs/toolkit';

import { selectToday } from '../../store/device';
import { selectXpByDay } from '../../store/progress/selectors';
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
