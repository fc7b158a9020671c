import { createSelector } from '@reduxjs/toolkit';

import type { Sentence } from '../../utils/course/sentence';
import { selectOutline } from '../course/slice';
import { selectLessonStates } from './selectors';

/** Each learned word, with the done lesson that teaches it or, failing that, used to. */
export const selectLearnedWords = createSelector(
  [selectOutline, selectLessonStates],
  ({ lessons }, states): ReadonlyMap<string, string> => {
    const learned = new Map<string, string>();
    for (const { id, wordIds, formerWordIds = [] } of lessons) {
      if (states.get(id) !== 'done') continue;
      for (const word of [...wordIds, ...formerWordIds])
        if (!learned.has(word)) learned.set(word, id);
    }
    return learned;
  },
);

/** The lessons that are done, and those whose words from other lessons pass this test. */
const selectDoneOr = (test: (areLearned: boolean[]) => boolean) =>
  createSelector(
    [selectOutline, selectLessonStates, selectLearnedWords],
    ({ lessons }, states, learned): ReadonlySet<string> => {
      const moved = new Set(lessons.flatMap(({ formerWordIds = [] }) => formerWordIds));
      const counted = lessons.filter(({ id, wordIds }) => {
        const areLearned = wordIds.filter(word => moved.has(word)).map(word => learned.has(word));
        return states.get(id) === 'done' || (areLearned.length > 0 && test(areLearned));
      });
      return new Set(counted.map(({ id }) => id));
    },
  );

/** The lessons that are done, or that took words from others and the learner has learned them all. */
export const selectCoveredLessons = selectDoneOr(areLearned => areLearned.every(Boolean));

/** The lessons that may have a sentence for the learner. */
export const selectLessonsToReview = selectDoneOr(areLearned => areLearned.some(Boolean));

/** A word that has moved has its sentences in its new lesson, which the learner may not have done. */
export const selectKnowsSentence = createSelector(
  [selectLessonStates, selectLessonsToReview, selectLearnedWords],
  (states, toReview, learned) =>
    ({ lessonId, words }: Sentence): boolean =>
      states.get(lessonId) === 'done' ||
      (toReview.has(lessonId) && words.every(({ id }) => learned.has(id))),
);
