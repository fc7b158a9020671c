import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import {
  profileChangeSchema,
  profileSchema,
  type ProfileChange,
  type UserProfile,
} from '../../utils/contract/account';

export const accountSchema = z.object({
  onboarded: z.boolean(),
  /** Null for a guest. */
  userId: z.string().nullable(),
  /** The server ended the session. The user's data waits, locked, for them to sign in again. */
  expired: z.boolean(),
  profile: profileSchema.nullable(),
  /** Changes to the profile that the server has not acknowledged. A guest's are their onboarding choices. */
  unsent: profileChangeSchema,
  /** Lessons that were open under an earlier pack. */
  keptOpen: z.array(z.string()),
});
export type AccountState = z.infer<typeof accountSchema>;

const initialState: AccountState = {
  onboarded: false,
  userId: null,
  expired: false,
  profile: null,
  unsent: {},
  keptOpen: [],
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    onboardingFinished(state, { payload }: PayloadAction<ProfileChange>) {
      state.onboarded = true;
      state.unsent = payload;
    },
    signedIn(state, action: PayloadAction<{ userId: string; profile: UserProfile | null }>) {
      const { userId, profile } = action.payload;
      const account = state.userId === userId ? state : initialState;
      return {
        ...account,
        onboarded: true,
        userId,
        expired: false,
        profile: profile ?? account.profile,
      };
    },
    sessionExpired(state, { payload: userId }: PayloadAction<string>) {
      if (state.userId === userId) state.expired = true;
    },
    signedOut: () => initialState,
    profileChanged(state, { payload }: PayloadAction<ProfileChange>) {
      Object.assign(state.unsent, payload);
    },
    profileSynced(state, action: PayloadAction<{ profile: UserProfile; sent: ProfileChange }>) {
      const { profile, sent } = action.payload;
      if (profile.id !== state.userId) return;
      state.profile = profile;
      state.unsent = Object.fromEntries(
        Object.entries(state.unsent).filter(
          ([field, value]) => sent[field as keyof ProfileChange] !== value,
        ),
      );
    },
    lessonsKeptOpen(state, { payload }: PayloadAction<string[]>) {
      state.keptOpen = payload;
    },
  },
});

export const {
  onboardingFinished,
  signedIn,
  sessionExpired,
  signedOut,
  profileChanged,
  profileSynced,
  lessonsKeptOpen,
} = accountSlice.actions;
