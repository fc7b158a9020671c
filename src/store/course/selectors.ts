import { createSelector } from '@reduxjs/toolkit';

import { buildTwins } from '../../utils/grading/grade';
import { selectOutline } from './slice';

export const selectTwins = createSelector([selectOutline], ({ twins }) => buildTwins(twins));
