import { createSelector } from '@reduxjs/toolkit';

import type { UserProfile } from '../../utils/contract/account';
import type { RootState } from '../types';

/** The signed-in user, or null for a guest and while a session has expired. */
export const selectUserId = ({ account }: RootState): string | null =>
  account.expired ? null : account.userId;

type Preferences = Pick<UserProfile, 'goal' | 'dailyGoalXp' | 'reminderTime'> & {
  timezone?: string;
};

const DEFAULTS: Preferences = { goal: 'curiosity', dailyGoalXp: 20, reminderTime: null };

/** The profile as the learner last left it, whether or not the server knows yet. */
export const selectPreferences = createSelector(
  [(state: RootState) => state.account.profile, (state: RootState) => state.account.unsent],
  (profile, unsent): Preferences => ({ ...DEFAULTS, ...profile, ...unsent }),
);
