import { createSelector } from '@reduxjs/toolkit';

import { dealRound } from '../utils/cards/round';
import type { Exercise } from '../utils/course/lesson';
import type { Word } from '../utils/course/word';
import { countOf } from '../utils/text/count';
import { selectOutline } from './course/slice';
import { readPart } from './course/usePart';
import { selectToday } from './device';
import type { RootState, Thunk } from './types';
import { selectCards, selectDueCardIds } from './words/cards';

/** With a round of cards, a review stays about as long as a lesson. */
export const MAX_EXERCISES = 8;

const selectCourseWordIds = createSelector(
  [selectOutline],
  ({ lessons }) => new Set(lessons.flatMap(({ wordIds }) => wordIds)),
);

/** The due cards whose words the course still has. */
const selectDueWordIds = createSelector([selectDueCardIds, selectCourseWordIds], (due, known) =>
  due.filter(id => known.has(id)),
);

/** The course's lesson exercises that were last answered wrongly, the longest ago first. */
const selectMissed = createSelector(
  [selectOutline, (state: RootState) => state.progress.edits.attempt],
  ({ lessons }, attempts) =>
    lessons
      .flatMap(({ unitId, exerciseIds }) =>
        exerciseIds
          .filter(id => attempts[id]?.correct === false)
          .map(id => ({ id, unitId, at: Date.parse(attempts[id]?.at ?? '') })),
      )
      .sort((a, b) => a.at - b.at),
);

export interface Backlog {
  cards: number;
  exercises: number;
}

/** What waits to be reviewed, or undefined if nothing does. It needs only the outline. */
export const selectBacklog = createSelector(
  [selectDueWordIds, selectMissed],
  ({ length: cards }, { length: exercises }): Backlog | undefined =>
    cards + exercises > 0 ? { cards, exercises } : undefined,
);

export interface ReviewRound {
  words: Word[];
  exercises: Exercise[];
}

/** The next round of the backlog. It reads only the parts of the course that it needs. */
export const dealReview = (): Thunk<ReviewRound> => async (dispatch, getState) => {
  const state = getState();
  const due = new Set(selectDueWordIds(state));
  const lexicon = due.size > 0 ? await dispatch(readPart('lexicon')) : undefined;
  const dueWords = lexicon?.words.filter(({ id }) => due.has(id)) ?? [];

  const found = await Promise.all(
    selectMissed(state)
      .slice(0, MAX_EXERCISES)
      .map(async ({ id, unitId }) => {
        const lessons = await dispatch(readPart(`unit/${unitId}`));
        return lessons?.flatMap(({ exercises }) => exercises).find(each => each.id === id) ?? [];
      }),
  );
  return {
    words: dealRound(dueWords, selectCards(state), selectToday(state), Math.random),
    exercises: found.flat(),
  };
};

/** "3 cards and 1 mistake". */
export const describeBacklog = ({ cards, exercises }: Backlog): string =>
  [cards > 0 && countOf(cards, 'card'), exercises > 0 && countOf(exercises, 'mistake')]
    .filter(Boolean)
    .join(' and ');
