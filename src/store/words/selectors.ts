import { createSelector } from '@reduxjs/toolkit';

import type { WordsInBrief } from '../../utils/course/parts';
import type { WordInBrief } from '../../utils/course/word';
import { selectOutline } from '../course/slice';
import { selectLessonStates } from '../progress/selectors';
import type { RootState } from '../types';

const wordsIn = (_state: RootState, list: WordsInBrief) => list.words;

const teachingLesson = ({ lessonIds: [id = ''] }: WordInBrief) => id;

export const selectWordsById = createSelector(
  [wordsIn],
  words => new Map(words.map(word => [word.id, word])),
);

/** The words whose lesson is open or done, in course order. */
export const selectReachedWords = createSelector([wordsIn, selectLessonStates], (words, states) =>
  words.filter(word => (states.get(teachingLesson(word)) ?? 'locked') !== 'locked'),
);

export const selectReachedUnits = createSelector(
  [selectOutline, selectLessonStates],
  ({ units }, states) =>
    units.filter(unit => unit.lessonIds.some(id => states.get(id) !== 'locked')),
);

/** The reached words that each reached unit teaches, by its id. */
export const selectWordsByUnit = createSelector(
  [selectReachedWords, selectReachedUnits],
  (words, units) =>
    new Map(
      units.map(({ id, lessonIds }) => [
        id,
        words.filter(word => lessonIds.includes(teachingLesson(word))),
      ]),
    ),
);
