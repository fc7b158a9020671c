import { createSelector } from '@reduxjs/toolkit';

import type { BetterWording } from '../../utils/course/pack';
import { buildTwins } from '../../utils/grading/grade';
import type { RootState } from '../types';
import { selectOutline } from './slice';

export const selectTwins = createSelector([selectOutline], ({ twins }) => buildTwins(twins));

export const selectBetter = (state: RootState): BetterWording[] => selectOutline(state).better;
