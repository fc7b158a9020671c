import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import {
  profileChangeSchema,
  profileSchema,
  type ProfileChange,
  type UserProfile,
} from '../../utils/contract/account';
import { ceremonyAnswerSchema } from '../../utils/contract/auth';

const signUpSchema = z.object({ userId: z.string(), answer: ceremonyAnswerSchema });
export type SignUp = z.infer<typeof signUpSchema>;

const offerSchema = z.enum(['recoveryKey', 'passkey']).nullable();
export type Offer = z.infer<typeof offerSchema>;

export const accountSchema = z.object({
  onboarded: z.boolean(),
  /** Null for a guest. */
  userId: z.string().nullable(),
  /** The server ended the session. The user's data waits, locked, for them to sign in again. */
  expired: z.boolean(),
  /** The user's earlier progress has not all reached this device yet. */
  restoring: z.boolean(),
  /** The server was asked to delete the account, and has not been heard from since. */
  deletionInDoubt: z.boolean(),
  /** A user who has signed out, and whose data has yet to be erased. */
  erasing: z.string().nullable(),
  /** A sign-up that has made its passkey, and has not yet been given a session. */
  signUp: signUpSchema.nullable(),
  /** The second way into the account that Home may still offer. */
  offer: offerSchema,
  profile: profileSchema.nullable(),
  /** Changes to the profile that the server has not acknowledged. A guest's are their onboarding choices. */
  unsent: profileChangeSchema,
  /** When each field was last changed here, its `changedAt` then, and a random name for this device. */
  editedAt: z.record(
    z.string(),
    z.object({ time: z.number(), replaces: z.number(), device: z.string() }),
  ),
  /** Lessons that were open under an earlier pack. */
  keptOpen: z.array(z.string()),
});
export type AccountState = z.infer<typeof accountSchema>;

const initialState: AccountState = {
  onboarded: false,
  userId: null,
  expired: false,
  restoring: false,
  deletionInDoubt: false,
  erasing: null,
  signUp: null,
  offer: 'recoveryKey',
  profile: null,
  unsent: {},
  editedAt: {},
  keptOpen: [],
};

interface SignIn {
  userId: string;
  profile: UserProfile | null;
  /** A new account, an old one that is new to this device, or the one whose data waited here. */
  arrival: 'new' | 'newHere' | 'returning';
  offer?: Offer;
}

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    onboardingFinished(state, { payload }: PayloadAction<ProfileChange>) {
      state.onboarded = true;
      state.unsent = payload;
    },
    passkeyMade(state, { payload }: PayloadAction<SignUp>) {
      state.signUp = payload;
    },
    signedIn(state, { payload }: PayloadAction<SignIn>) {
      const { userId, profile, arrival, offer = initialState.offer } = payload;
      const account =
        arrival === 'returning' ? state : { ...initialState, restoring: arrival === 'newHere' };
      return {
        ...account,
        onboarded: true,
        userId,
        expired: false,
        signUp: null,
        offer,
        profile: profile ?? account.profile,
      };
    },
    offerClosed(state, { payload }: PayloadAction<Offer>) {
      if (state.offer === payload) state.offer = null;
    },
    caughtUp(state, { payload: userId }: PayloadAction<string>) {
      if (state.userId !== userId) return;
      state.restoring = false;
      state.deletionInDoubt = false;
    },
    sessionExpired(state) {
      state.expired = true;
    },
    deletionDoubted(state, { payload }: PayloadAction<boolean>) {
      state.deletionInDoubt = payload;
    },
    signedOut: ({ userId, erasing }) => ({ ...initialState, erasing: userId ?? erasing }),
    erased: () => initialState,
    profileChanged: {
      prepare: (change: ProfileChange) => ({
        payload: change,
        meta: { time: Date.now(), id: nanoid(12) },
      }),
      reducer(
        state,
        { payload, meta }: PayloadAction<ProfileChange, string, { time: number; id: string }>,
      ) {
        Object.assign(state.unsent, payload);
        for (const field of Object.keys(payload))
          state.editedAt[field] = {
            time: meta.time,
            replaces: state.profile?.changedAt?.[field] ?? 0,
            device: state.editedAt[field]?.device ?? meta.id,
          };
      },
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
  passkeyMade,
  signedIn,
  offerClosed,
  caughtUp,
  sessionExpired,
  deletionDoubted,
  signedOut,
  erased,
  profileChanged,
  profileSynced,
  lessonsKeptOpen,
} = accountSlice.actions;
