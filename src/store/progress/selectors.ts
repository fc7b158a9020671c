import { createSelector } from '@reduxjs/toolkit';

import type { LocalDate } from '../../utils/calendar/localDate';
import { streakOn } from '../../utils/progress/streak';
import { lessonStates, nextLesson } from '../../utils/progress/unlocking';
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
    (state: RootState) => state.progress.digest.keptOpen,
    (state: RootState) => state.progress.digest.testedOut,
    // Empty once `moveKeptOpenToProgress` has run.
    (state: RootState) => state.account.keptOpen,
  ],
  (outline, lessons, keptOpen, testedOut, keptOnDevice) =>
    lessonStates(
      outline.lessons.map(({ id }) => id),
      {
        lessons,
        testedOut,
        keptOpen: { ...keptOpen, ...Object.fromEntries(keptOnDevice.map(id => [id, true])) },
      },
    ),
);

/** The lessons that are done only because they were tested out, each with the day of that test. */
export const selectTestedOut = createSelector(
  [
    (state: RootState) => state.progress.digest.testedOut,
    (state: RootState) => state.progress.digest.lessons,
  ],
  (testedOut, lessons): ReadonlyMap<string, LocalDate> =>
    new Map(Object.entries(testedOut).filter(([id]) => lessons[id] !== 'done')),
);

const selectFurthestLesson = createSelector(
  [selectOutline, selectLessonStates],
  ({ lessons }, states) => lessons.filter(({ id }) => states.get(id) !== 'locked').pop(),
);

export const selectNextLesson = createSelector(
  [selectOutline, selectLessonStates],
  ({ lessons }, states) => nextLesson(lessons, states),
);

/** The furthest unit reached. */
export const selectCurrentUnit = createSelector(
  [selectOutline, selectFurthestLesson],
  ({ units }, furthest) => units.find(({ id }) => id === furthest?.unitId),
);

/** The unit of the next lesson, or the last unit once every lesson is done. */
export const selectUnitToContinue = createSelector(
  [selectOutline, selectNextLesson, selectCurrentUnit],
  ({ units }, next, current) => units.find(({ id }) => id === next?.unitId) ?? current,
);

const TRANSLITERATED_UNITS = 3;

export const selectShowsTransliteration = (state: RootState): boolean =>
  state.settings.transliteration === 'auto'
    ? (selectCurrentUnit(state)?.order ?? 1) <= TRANSLITERATED_UNITS
    : state.settings.transliteration === 'on';
