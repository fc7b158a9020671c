import { createSelector } from '@reduxjs/toolkit';

import type { EpisodeListing } from '../../utils/podcasts/listing';
import { suggestEpisodes } from '../../utils/podcasts/suggestions';
import { selectOutline } from '../course/slice';
import { selectOnline } from '../device';
import { selectCurrentUnit, selectLessonStates } from '../progress/selectors';
import type { RootState } from '../types';
import type { NowPlaying } from './slice';

/** Until the saved places have been read, playing would start from 0 and overwrite one. */
export const selectKnowsPlaces = (state: RootState): boolean =>
  state.progress.status === 'complete';

const selectPlaces = (state: RootState) => state.progress.edits.episode;

export const selectHasEpisode = (state: RootState): boolean => state.player.now !== null;

function selectNow({ player: { now } }: RootState, id: string): NowPlaying | undefined {
  return now?.id === id ? now : undefined;
}

export const selectStatus = (state: RootState, id: string): NowPlaying['status'] =>
  selectNow(state, id)?.status ?? 'paused';

export const isRunning = (status: NowPlaying['status']): boolean =>
  status === 'playing' || status === 'loading';

/** Offline, only an episode that is still sounding can be paused or moved through. */
export const selectCanControl = (state: RootState, id: string): boolean =>
  isRunning(selectStatus(state, id)) || (selectOnline(state) && selectKnowsPlaces(state));

/** It was looked up and did not play, though the device is online. */
export const selectIsUnavailable = (state: RootState, id: string): boolean =>
  selectOnline(state) &&
  selectStatus(state, id) === 'failed' &&
  selectNow(state, id)?.inFeed === true;

export const selectSavedPosition = (state: RootState, id: string): number =>
  selectPlaces(state)[id]?.positionSec ?? 0;

export const selectPosition = (state: RootState, id: string): number =>
  selectNow(state, id)?.positionSec ?? selectSavedPosition(state, id);

/** An episode that is looked up has no length in the pack, so its saved place has one. */
export const selectKnownDuration = (state: RootState, episode: EpisodeListing): number | null =>
  episode.durationSec ?? selectPlaces(state)[episode.id]?.durationSec ?? null;

/** As the player measured it, if it has: a feed may leave it out, or leave advertisements out of it. */
export function selectDuration(state: RootState, episode: EpisodeListing): number | null {
  const durationSec =
    selectNow(state, episode.id)?.durationSec ?? selectKnownDuration(state, episode);
  return durationSec && Math.max(durationSec, selectPosition(state, episode.id) + 1);
}

export const selectIsFinished = (state: RootState, id: string): boolean =>
  selectPlaces(state)[id]?.finished === true;

/** Leaves out the episodes that are started, which have a list of their own. */
export const selectSuggestions = createSelector(
  [selectOutline, selectCurrentUnit, selectLessonStates, selectPlaces],
  ({ episodes, units }, unit, lessonStates, places) =>
    suggestEpisodes(episodes, {
      units,
      currentUnitId: unit?.id,
      isLessonDone: id => lessonStates.get(id) === 'done',
      isFinished: id => places[id]?.finished === true,
    }).filter(({ id }) => !places[id]?.positionSec),
);

/** The episodes that the learner is part-way through, the one heard last first. */
export const selectStartedEpisodes = createSelector(
  [selectOutline, selectPlaces],
  ({ episodes }, places) => {
    const heardAt = ({ id }: EpisodeListing) => places[id]?.stamp.time ?? 0;
    return episodes
      .filter(({ id }) => places[id]?.positionSec)
      .sort((a, b) => heardAt(b) - heardAt(a));
  },
);
