import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AccountStatus } from '../../utils/contract/auth';
import type { RootState } from '../types';

type LockedStatus = Exclude<AccountStatus, 'deleted'>;

const initialState: Record<string, LockedStatus> = {};

/** The users whose progress is on this device while they are not signed in, by their id. */
export const lockedSlice = createSlice({
  name: 'locked',
  initialState,
  reducers: {
    /** An account counts as active until the server says otherwise. */
    lockedUsersFound: (state, { payload: userIds }: PayloadAction<string[]>) =>
      Object.fromEntries(userIds.map(userId => [userId, state[userId] ?? 'active'])),
    statusHeard(state, { payload }: PayloadAction<{ userId: string; status: LockedStatus }>) {
      state[payload.userId] = payload.status;
    },
    lockedProgressRemoved: (state, { payload: userId }: PayloadAction<string>) => {
      const { [userId]: removed, ...rest } = state;
      return rest;
    },
  },
});

export const { lockedUsersFound, statusHeard, lockedProgressRemoved } = lockedSlice.actions;

/** The user whose session has ended here, if the server has lost their account. */
export const selectLostUserId = ({ account, locked }: RootState): string | null =>
  account.expired && account.userId && locked[account.userId] === 'lost' ? account.userId : null;

/** Those who used this device before the present user or guest, and left progress on it. */
export const selectEarlierUsers = createSelector(
  [(state: RootState) => state.locked, (state: RootState) => state.account.userId],
  (locked, current) =>
    Object.entries(locked)
      .filter(([userId]) => userId !== current)
      .map(([userId, status]) => ({ userId, isLost: status === 'lost' })),
);
