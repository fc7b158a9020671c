import { createSelector } from '@reduxjs/toolkit';

import type { LocalDate } from '../../utils/calendar/localDate';
import { dueWords, type Memory } from '../../utils/review/due';
import { strengthOf, type Strength } from '../../utils/review/stage';
import { selectToday } from '../device';
import { selectLearnedWords } from '../progress/learned';
import { selectTestedOut } from '../progress/selectors';
import type { RootState } from '../types';
import { selectCards } from '../words/cards';

/** The words of the lessons that are done, in the course's order. */
export const selectLearnedWordIds = createSelector([selectLearnedWords], words => [
  ...words.keys(),
]);

const selectTestedOutWords = createSelector(
  [selectLearnedWords, selectTestedOut],
  (words, testedOut): ReadonlyMap<string, LocalDate> =>
    new Map(
      [...words].flatMap(([wordId, lessonId]) => {
        const day = testedOut.get(lessonId);
        return day ? [[wordId, day] as const] : [];
      }),
    ),
);

export const selectLastReviewOn = (state: RootState) => state.progress.edits.review.daily?.date;

export const selectMemory = createSelector(
  [selectLearnedWordIds, selectCards, selectLastReviewOn, selectTestedOutWords],
  (learned, cards, lastReviewOn, testedOut): Memory => ({
    learned,
    cards,
    lastReviewOn,
    testedOut,
  }),
);

export const selectDueWords = createSelector([selectMemory, selectToday], dueWords);

/** One round is a day's work. Whatever it leaves waits for tomorrow, unless the learner asks. */
export const selectIsReviewDue = (state: RootState): boolean =>
  selectLastReviewOn(state) !== selectToday(state) && selectDueWords(state).limit > 0;

/** Known before the cards are read: some word is learned, and was not tested out only today. */
export function selectMayHaveReview(state: RootState): boolean {
  const testedOut = selectTestedOutWords(state);
  return selectLearnedWordIds(state).some(id => testedOut.get(id) !== selectToday(state));
}

/** How many of the learned words are strong, fading and due. */
export const selectStrengths = createSelector([selectMemory, selectToday], (memory, today) => {
  const counts: Record<Strength, number> = { strong: 0, fading: 0, due: 0 };
  for (const id of memory.learned) counts[strengthOf(memory.cards[id], today)]++;
  return counts;
});
