import { createSelector } from '@reduxjs/toolkit';

import type { Unit } from '../../utils/course/lesson';
import { selectOutline } from '../course/slice';
import { selectCurrentUnit, selectLessonStates } from '../progress/selectors';
import type { RootState } from '../types';

/** Someone who finds the first lessons too easy is still offered the test on Home. */
const LESSONS_WHILE_NEW = 3;

/**
 * Where a test can leave the learner: at their current unit, or at any up to the one that they aim
 * for. With no aim that is the last unit, so that there is always a lesson to go on with.
 */
export const selectPlaces = createSelector(
  [selectOutline, selectCurrentUnit, (_state: RootState, aimId: string | undefined) => aimId],
  ({ units }, current, aimId): Unit[] => {
    const end = aimId === undefined ? units.length : units.findIndex(({ id }) => id === aimId) + 1;
    return current ? units.slice(units.indexOf(current), end) : [];
  },
);

export const selectOffersPlacement = createSelector(
  [selectOutline, selectCurrentUnit, selectLessonStates],
  ({ units }, current, states) =>
    units.length > 1 &&
    current === units[0] &&
    [...states.values()].filter(state => state === 'done').length < LESSONS_WHILE_NEW,
);
