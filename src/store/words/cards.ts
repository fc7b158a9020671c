import { createSelector } from '@reduxjs/toolkit';

import { localDateAt } from '../../utils/calendar/clock';
import { isDue, reschedule, type Rating } from '../../utils/cards/schedule';
import { selectToday } from '../device';
import type { RootState, Thunk } from '../types';
import { saveEdit } from './saveEdit';

export const selectCards = (state: RootState) => state.progress.edits.card;

/** The words whose cards are due, longest overdue first. The pack may no longer have them all. */
export const selectDueCardIds = createSelector([selectCards, selectToday], (cards, today) =>
  Object.values(cards)
    .filter(card => isDue(card, today))
    .sort((a, b) => Date.parse(a.dueDate) - Date.parse(b.dueDate))
    .map(card => card.wordId),
);

export const rateCard =
  (wordId: string, rating: Rating): Thunk =>
  (dispatch, getState) => {
    const schedule = reschedule(selectCards(getState())[wordId], rating, localDateAt(new Date()));
    return dispatch(saveEdit(({ stamp }) => [{ kind: 'card', wordId, ...schedule, stamp }]));
  };
