import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Speed } from '../../utils/podcasts/controls';
import type { PlayableEpisode } from '../../utils/podcasts/listing';

/** It keeps its own copy of the episode, whatever pack arrives meanwhile. */
export interface NowPlaying extends PlayableEpisode {
  status: 'loading' | 'playing' | 'paused' | 'failed';
  positionSec: number;
}

interface PlayerState {
  now: NowPlaying | null;
  speed: Speed;
  saveFailed: boolean;
}

const initialState: PlayerState = { now: null, speed: 1, saveFailed: false };

export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    episodeOpened(state, { payload }: PayloadAction<NowPlaying>) {
      state.now = payload;
    },
    playbackChanged(state, { payload }: PayloadAction<Partial<NowPlaying>>) {
      if (state.now) Object.assign(state.now, payload);
    },
    episodeClosed(state) {
      state.now = null;
    },
    speedChanged(state, { payload }: PayloadAction<Speed>) {
      state.speed = payload;
    },
    placeSaved(state, { payload: succeeded }: PayloadAction<boolean>) {
      state.saveFailed = !succeeded;
    },
    playerReset: () => initialState,
  },
});

export const {
  episodeOpened,
  playbackChanged,
  episodeClosed,
  speedChanged,
  placeSaved,
  playerReset,
} = playerSlice.actions;
