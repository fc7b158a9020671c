import { createSelector } from '@reduxjs/toolkit';

import type { Exercise, Lesson } from '../utils/course/lesson';
import type { CourseLevel } from '../utils/course/level';
import { chooseExercises } from '../utils/levels/check';
import { selectOutline } from './course/slice';
import { readPart } from './course/usePart';
import { selectLessonStates } from './progress/selectors';
import { fitToClips } from './review/deal';
import type { Thunk } from './types';

export interface ListedLevel extends CourseLevel {
  lastLessonId: string | undefined;
  /** Its check opens when its last lesson is done. No lesson waits for the check. */
  isFinished: boolean;
}

export const selectLevels = createSelector(
  [selectOutline, selectLessonStates],
  ({ levels, units }, states) =>
    levels.map((level): ListedLevel => {
      const lastLessonId = units
        .filter(unit => unit.level === level.level)
        .at(-1)
        ?.lessonIds.at(-1);
      return { ...level, lastLessonId, isFinished: states.get(lastLessonId ?? '') === 'done' };
    }),
);

export const dealCheck =
  ({ abilities }: CourseLevel): Thunk<Exercise[]> =>
  async (dispatch, getState) => {
    const wanted = new Set(abilities.flatMap(({ lessonIds }) => lessonIds));
    const outlines = selectOutline(getState()).lessons.filter(({ id }) => wanted.has(id));
    const lessons: Lesson[] = [];
    for (const unitId of new Set(outlines.map(lesson => lesson.unitId))) {
      lessons.push(...((await dispatch(readPart(`unit/${unitId}`))) ?? []));
    }
    const exercises = chooseExercises(abilities, lessons, Math.random);
    return Promise.all(exercises.map(each => dispatch(fitToClips(each))));
  };
