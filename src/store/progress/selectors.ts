import { createSelector } from '@reduxjs/toolkit';

import { streakOn } from '../../utils/progress/streak';
import { lessonStates } from '../../utils/progress/unlocking';
import { selectOutline } from '../course/slice';
import { selectToday } from '../device';
import type { RootState } from '../types';

export const selectXpByDay = (state: RootState) => state.progress.digest.xpByDay;

export const selectTodayXp = (state: RootState): number =>
  selectXpByDay(state)[selectToday(state)] ?? 0;

export const selectStreak = createSelector([selectToday, selectXpByDay], (today, xpByDay) =>
  streakOn(today, Object.keys(xpByDay)),
);

export const selectLessonStates = createSelector(
  [
    selectOutline,
    (state: RootState) => state.progress.digest.lessons,
    (state: RootState) => state.account.keptOpen,
  ],
  ({ lessons }, results, keptOpen) =>
    lessonStates(
      lessons.map(({ id }) => id),
      results,
      keptOpen,
    ),
);

/** The lesson to continue with, or undefined once the course is done. */
export const selectNextLesson = createSelector(
  [selectOutline, selectLessonStates],
  ({ lessons }, states) => lessons.find(({ id }) => states.get(id) === 'open'),
);

/** The unit of the next lesson, or the last unit once the course is done. */
export const selectCurrentUnit = createSelector(
  [selectOutline, selectNextLesson],
  ({ units }, next) => units.find(({ id }) => id === next?.unitId) ?? units[units.length - 1],
);

const TRANSLITERATED_UNITS = 3;

export const selectShowsTransliteration = (state: RootState): boolean =>
  state.settings.transliteration === 'auto'
    ? (selectCurrentUnit(state)?.order ?? 1) <= TRANSLITERATED_UNITS
    : state.settings.transliteration === 'on';
