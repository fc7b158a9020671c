import { createSelector } from '@reduxjs/toolkit';
import { nanoid } from 'nanoid/non-secure';

import { problemWithName, withDistinctNames } from '../../utils/decks/names';
import type { ProgressRecord, RecordOf, Stamp } from '../../utils/progress/records';
import type { RootState, Thunk } from '../types';
import { saveEdit } from './saveEdit';

export interface Deck extends Pick<RecordOf<'deck'>, 'id' | 'name'> {
  /** The pack may no longer have them all. */
  wordIds: string[];
}

const selectDeckRecords = (state: RootState) => state.progress.edits.deck;

export const selectDecks = createSelector(
  [selectDeckRecords, (state: RootState) => state.progress.edits.deckWord],
  (records, members): Deck[] => {
    const decks = new Map<string, Deck>(
      withDistinctNames(Object.values(records).filter(deck => !deck.deleted)).map(
        ({ id, name }) => [id, { id, name, wordIds: [] }],
      ),
    );
    for (const { deckId, wordId, present } of Object.values(members)) {
      if (present) decks.get(deckId)?.wordIds.push(wordId);
    }
    return [...decks.values()];
  },
);

export const selectIsInDeck = (state: RootState, id: string, wordId: string): boolean =>
  selectDecks(state).some(deck => deck.id === id && deck.wordIds.includes(wordId));

function checkedName(state: RootState, id: string, typed: string): string {
  const others = selectDecks(state).filter(deck => deck.id !== id);
  const problem = problemWithName(
    typed,
    others.map(deck => deck.name),
  );
  if (problem) throw new Error(problem);
  return typed.trim();
}

const membership = (
  deckId: string,
  wordId: string,
  present: boolean,
  stamp: Stamp,
): ProgressRecord => ({ kind: 'deckWord', deckId, wordId, present, stamp });

/** Resolves with the new deck's id, or fails with what is wrong with its name. */
export const createDeck =
  (typed: string, wordIds: readonly string[] = []): Thunk<string> =>
  async (dispatch, getState) => {
    const id = nanoid();
    const name = checkedName(getState(), id, typed);
    const now = new Date().toISOString();
    await dispatch(
      saveEdit(({ stamp }) => [
        { kind: 'deck', id, name, createdAt: now, updatedAt: now, deleted: false, stamp },
        ...wordIds.map(wordId => membership(id, wordId, true, stamp)),
      ]),
    );
    return id;
  };

const changeDeck =
  (id: string, change: { name: string } | { deleted: true }): Thunk =>
  (dispatch, getState) =>
    dispatch(
      saveEdit(({ stamp }) => {
        const deck = selectDeckRecords(getState())[id];
        return deck ? [{ ...deck, ...change, updatedAt: new Date().toISOString(), stamp }] : [];
      }),
    );

export const renameDeck =
  (id: string, typed: string): Thunk =>
  async (dispatch, getState) =>
    dispatch(changeDeck(id, { name: checkedName(getState(), id, typed) }));

/** Its words keep their cards. */
export const deleteDeck = (id: string): Thunk => changeDeck(id, { deleted: true });

export const setInDeck = (deckId: string, wordId: string, present: boolean): Thunk =>
  saveEdit(({ stamp }) => [membership(deckId, wordId, present, stamp)]);
