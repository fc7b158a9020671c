import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PlayableEpisode } from '../../utils/podcasts/listing';

/** A copy of the episode, so that a course update cannot change it while it plays. */
export type NowPlaying = PlayableEpisode & {
  status: 'loading' | 'playing' | 'paused' | 'failed';
  positionSec: number;
};

type Changing = 'status' | 'positionSec' | 'audioUrl' | 'durationSec';

interface PlayerState {
  now: NowPlaying | null;
  saveFailed: boolean;
}

const initialState: PlayerState = { now: null, saveFailed: false };

export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    episodeOpened(state, { payload }: PayloadAction<NowPlaying>) {
      state.now = payload;
    },
    playbackChanged(state, { payload }: PayloadAction<Partial<Pick<NowPlaying, Changing>>>) {
      if (state.now) Object.assign(state.now, payload);
    },
    episodeClosed(state) {
      state.now = null;
    },
    placeSaved(state, { payload: succeeded }: PayloadAction<boolean>) {
      state.saveFailed = !succeeded;
    },
    playerReset: () => initialState,
  },
});

export const { episodeOpened, playbackChanged, episodeClosed, placeSaved, playerReset } =
  playerSlice.actions;
