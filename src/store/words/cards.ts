import { createSelector } from '@reduxjs/toolkit';

import { localDateAt } from '../../utils/calendar/clock';
import {
  newSchedule,
  reschedule,
  scheduleOf,
  type Rating,
  type Schedule,
} from '../../utils/cards/schedule';
import type { RootState, Thunk } from '../types';
import { saveEdit } from './saveEdit';

/** The cards of the words that have a rating, by the word's id. */
export const selectCards = createSelector(
  [(state: RootState) => state.progress.edits.card],
  cards => Object.fromEntries(Object.entries(cards).filter(([, card]) => !card.unrated)),
);

export const rateCard =
  (wordId: string, rating: Rating): Thunk =>
  (dispatch, getState) => {
    const schedule = reschedule(selectCards(getState())[wordId], rating, localDateAt(new Date()));
    return dispatch(saveEdit(({ stamp }) => [{ kind: 'card', wordId, ...schedule, stamp }]));
  };

/** Undoes a rating, given the schedule from before it. A word that had none is unrated again. */
export function restoreCard(wordId: string, before: Schedule | undefined): Thunk {
  const schedule = before
    ? scheduleOf(before)
    : { ...newSchedule(localDateAt(new Date())), unrated: true };
  return saveEdit(({ stamp }) => [{ kind: 'card', wordId, ...schedule, stamp }]);
}
