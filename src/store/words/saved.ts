import { createSelector } from '@reduxjs/toolkit';

import type { RootState, Thunk } from '../types';
import { saveEdit } from './saveEdit';

/** The pack may no longer have them all. */
export const selectSavedIds = createSelector(
  [(state: RootState) => state.progress.edits.savedWord],
  records => Object.values(records).flatMap(({ wordId, saved }) => (saved ? [wordId] : [])),
);

export const selectIsSaved = (state: RootState, wordId: string): boolean =>
  state.progress.edits.savedWord[wordId]?.saved === true;

export const setSaved = (wordId: string, saved: boolean): Thunk =>
  saveEdit(({ stamp }) => [
    { kind: 'savedWord', wordId, saved, savedAt: new Date().toISOString(), stamp },
  ]);
