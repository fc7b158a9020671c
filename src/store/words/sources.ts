import { createSelector } from '@reduxjs/toolkit';

import type { Motif } from '../../utils/course/common';
import type { WordInBrief } from '../../utils/course/word';
import { SAVED_WORDS } from '../../utils/decks/names';
import { selectDecks } from './decks';
import { selectSavedIds } from './saved';
import { selectReachedUnits, selectWordsById, selectWordsByUnit } from './selectors';

/** A set of words that flashcards can be dealt from. */
export interface Source {
  kind: 'saved' | 'deck' | 'unit';
  /** The deck's or unit's. */
  id?: string;
  title: string;
  motif?: Motif;
  words: WordInBrief[];
}

/** The saved words, then each deck, then each reached unit with the latest first. */
export const selectSources = createSelector(
  [selectWordsById, selectWordsByUnit, selectSavedIds, selectDecks, selectReachedUnits],
  (byId, byUnit, savedIds, decks, units): Source[] => {
    const known = (ids: string[]) => ids.flatMap(id => byId.get(id) ?? []);
    return [
      { kind: 'saved', title: SAVED_WORDS, words: known(savedIds) },
      ...decks.map(({ id, name, wordIds }): Source => ({
        kind: 'deck',
        id,
        title: name,
        words: known(wordIds),
      })),
      ...units
        .map(({ id, title, motif }): Source => ({
          kind: 'unit',
          id,
          title,
          motif,
          words: byUnit.get(id) ?? [],
        }))
        .reverse(),
    ];
  },
);

export const findSource = (sources: Source[], kind: string, id?: string): Source | undefined =>
  sources.find(source => source.kind === kind && source.id === id);
