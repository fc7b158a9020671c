import { createSelector } from '@reduxjs/toolkit';

import type { RootState, Thunk } from '../types';
import { saveEdit } from '../words/saveEdit';

/** The pack may no longer have them all. */
export const selectStarredIds = createSelector(
  [(state: RootState) => state.progress.edits.starredPhrase],
  (records): ReadonlySet<string> =>
    new Set(Object.values(records).flatMap(({ phraseId, starred }) => (starred ? phraseId : []))),
);

export const setStarred = (phraseId: string, starred: boolean): Thunk =>
  saveEdit(({ stamp }) => [{ kind: 'starredPhrase', phraseId, starred, stamp }]);
