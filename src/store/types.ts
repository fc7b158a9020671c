import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { PackStore } from './course/PackStore';
import type { Ledger } from './ledger/Ledger';
import type { EpisodeSession } from './podcasts/playback';
import type { Preferences } from './preferences';
import type { rootReducer } from './reducer';

export type RootState = ReturnType<typeof rootReducer>;

/** What thunks use to reach the disk and the player. */
export interface Services {
  packs: PackStore;
  episodeSession: EpisodeSession;
  ledgerOf: (userId: string) => Ledger;
  ledgerOwners: () => Promise<string[]>;
  preferences: Preferences;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Promise<Result>, RootState, Services, UnknownAction>;
