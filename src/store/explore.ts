import { createSelector } from '@reduxjs/toolkit';

import { seasonsOn } from '../utils/culture/seasons';
import { onceKey } from '../utils/progress/digest';
import { selectOutline } from './course/slice';
import { selectToday } from './device';
import type { RootState } from './types';

export const selectSeasonsOn = createSelector([selectOutline, selectToday], ({ seasons }, today) =>
  seasonsOn(seasons, today),
);

/** Tells whether a grammar module or a season's quiz has been finished. */
export const selectIsDone = createSelector(
  [(state: RootState) => state.progress.digest.paid],
  paid => (source: 'grammar' | 'culture', id: string) => onceKey(source, id) in paid,
);
