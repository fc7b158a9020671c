import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { audio } from '../../utils/platform/audio';
import { BACKEND_URL } from '../../utils/platform/backend';
import type { Playback, PlaybackEvent, QueuedTrack } from '../../utils/platform/types';
import { isSaveDue, lastSeekableSec, type Speed } from '../../utils/podcasts/controls';
import { episodesAfter, type PlayableEpisode } from '../../utils/podcasts/listing';
import { commit } from '../progress/ledger';
import { settingsChanged } from '../settings';
import type { RootState, Services, Thunk } from '../types';
import { findAudio } from './findAudio';
import {
  isRunning,
  selectDuration,
  selectKnownDuration,
  selectPosition,
  selectSavedPosition,
  selectStatus,
} from './selectors';
import { episodeClosed, episodeOpened, placeSaved, playbackChanged, playerReset } from './slice';

/** What playing an episode needs outside Redux. */
export interface EpisodeSession {
  /** Absent while the episode does not have the app's one player, which a word clip may take. */
  playback?: Playback;
  /** The latest search for the episode's address. The answer to any other comes too late. */
  lookup?: Promise<unknown>;
  /** Whether `playback` has played at all. */
  hasPlayed?: boolean;
  /** The place that was last sent to the disk. */
  savedSec: number;
  /** How many saves have not finished. */
  saving: number;
}

type Command = ThunkAction<void, RootState, Services, UnknownAction>;

const save =
  (
    { id: episodeId, inFeed, durationSec }: PlayableEpisode,
    positionSec: number,
    finished = false,
  ): Command =>
  (dispatch, _getState, { episodeSession }) => {
    const length = inFeed && durationSec ? { durationSec } : {};
    episodeSession.savedSec = positionSec;
    episodeSession.saving++;
    void dispatch(
      commit(({ stamp }) => [
        { kind: 'episode', episodeId, positionSec, ...length, finished, stamp },
      ]),
    )
      .then(
        () => dispatch(placeSaved(true)),
        () => dispatch(placeSaved(false)),
      )
      .finally(() => episodeSession.saving--);
  };

/** An unchanged place is not saved again: its new stamp would beat another device's listening. */
const savePlace =
  (): Command =>
  (dispatch, getState, { episodeSession }) => {
    const { now, saveFailed } = getState().player;
    if (now && (saveFailed || now.positionSec !== episodeSession.savedSec)) {
      dispatch(save(now, now.positionSec));
    }
  };

const release =
  (): Command =>
  (_dispatch, _getState, { episodeSession }) => {
    const { playback } = episodeSession;
    episodeSession.playback = undefined;
    episodeSession.lookup = undefined;
    playback?.stop();
  };

const halt =
  (status: 'paused' | 'failed'): Command =>
  dispatch => {
    dispatch(playbackChanged({ status }));
    dispatch(savePlace());
  };

const finish =
  (episode: PlayableEpisode): Command =>
  dispatch => {
    dispatch(release());
    dispatch(episodeClosed());
    dispatch(save(episode, 0, true));
  };

/** The player has gone on by itself from the end of one episode to the start of the next. */
const playOn =
  (ended: PlayableEpisode, next: PlayableEpisode): Command =>
  (dispatch, getState, { episodeSession }) => {
    dispatch(save(ended, 0, true));
    const positionSec = selectSavedPosition(getState(), next.id);
    episodeSession.savedSec = positionSec;
    dispatch(episodeOpened({ ...next, status: 'playing', positionSec }));
    if (positionSec > 0) episodeSession.playback?.seekTo(positionSec);
  };

const follow =
  (event: PlaybackEvent, queue: PlayableEpisode[]): Command =>
  (dispatch, getState, { episodeSession }) => {
    const {
      player: { now },
      settings,
    } = getState();
    if (!now || !episodeSession.playback) return;
    switch (event.type) {
      case 'progress': {
        // A track that is loading may report 0 before it has wound to its place.
        const positionSec =
          now.status === 'loading' ? now.positionSec : Math.floor(event.positionSec);
        const durationSec = event.durationSec ? Math.ceil(event.durationSec) : now.durationSec;
        if (positionSec === now.positionSec && durationSec === now.durationSec) return;
        dispatch(playbackChanged({ positionSec, durationSec }));
        if (
          now.status === 'paused' ||
          isSaveDue(episodeSession.savedSec, positionSec, settings.episodeSpeed)
        ) {
          dispatch(savePlace());
        }
        return;
      }
      case 'advanced': {
        const next = queue[event.index];
        return next && dispatch(playOn(now, next));
      }
      case 'loading':
        // Seeking while paused buffers too.
        if (isRunning(now.status)) dispatch(playbackChanged({ status: 'loading' }));
        return;
      case 'playing':
        episodeSession.hasPlayed = true;
        return dispatch(playbackChanged({ status: 'playing' }));
      case 'paused':
        return dispatch(halt('paused'));
      case 'released':
      case 'failed':
        dispatch(release());
        return dispatch(halt(event.type === 'failed' ? 'failed' : 'paused'));
      case 'ended':
        if (episodeSession.hasPlayed) return dispatch(finish(now));
        // It was started beyond its end, since its feed overstates its length.
        dispatch(release());
        dispatch(
          playbackChanged({
            positionSec: lastSeekableSec(Math.min(now.positionSec, now.durationSec ?? Infinity)),
          }),
        );
        return dispatch(halt('paused'));
    }
  };

export const closeEpisode = (): Command => dispatch => {
  dispatch(savePlace());
  dispatch(release());
  dispatch(episodeClosed());
};

/** Makes an episode the one in progress, paused at the learner's place, unless it already is. */
const open =
  (episode: PlayableEpisode): Command =>
  (dispatch, getState, { episodeSession }) => {
    if (getState().player.now?.id === episode.id) return;
    dispatch(closeEpisode());
    const positionSec = selectSavedPosition(getState(), episode.id);
    episodeSession.savedSec = positionSec;
    const durationSec = selectKnownDuration(getState(), episode);
    dispatch(episodeOpened({ ...episode, status: 'paused', positionSec, durationSec }));
  };

function trackOf({ title, showTitle, audioUrl }: PlayableEpisode): QueuedTrack {
  const url = audioUrl?.startsWith('/') ? BACKEND_URL + audioUrl : audioUrl;
  return { url: url ?? '', nowPlaying: { title, artist: showTitle } };
}

/** Gives the player the episode in progress, unless it has been paused while it was looked up. */
const start =
  (): Command =>
  (dispatch, getState, { episodeSession }) => {
    const { player, settings, course } = getState();
    const { now } = player;
    if (now?.status !== 'loading') return;
    const later = settings.playOn ? episodesAfter(now, course.outline.episodes) : [];
    const track = {
      ...trackOf(now),
      rate: settings.episodeSpeed,
      startSec: now.positionSec,
      followedBy: later.map(trackOf),
    };
    episodeSession.hasPlayed = false;
    episodeSession.playback = audio.play(track, event => dispatch(follow(event, [now, ...later])));
  };

/** Has the server find the episode's audio in its show's feed, and then plays it. */
const lookUp =
  (id: string, afresh: boolean): Thunk =>
  async (dispatch, getState, { episodeSession }) => {
    const lookup = dispatch(findAudio(id, afresh));
    episodeSession.lookup = lookup;
    const found = await lookup;
    const { now } = getState().player;
    if (episodeSession.lookup !== lookup || !now) return;
    if (!found) return dispatch(halt('failed'));
    dispatch(playbackChanged({ ...found, durationSec: now.durationSec ?? found.durationSec }));
    dispatch(start());
  };

/** Plays an episode from the learner's place in it. It also resumes, and retries. */
export const playEpisode =
  (episode: PlayableEpisode): Command =>
  (dispatch, getState, { episodeSession }) => {
    const { id, inFeed } = episode;
    const status = selectStatus(getState(), id);
    if (isRunning(status)) return;
    dispatch(open(episode));
    const found = status === 'failed' ? null : getState().player.now?.audioUrl;
    const audioUrl = inFeed ? (found ?? null) : episode.audioUrl;
    dispatch(playbackChanged({ status: 'loading', audioUrl }));
    if (episodeSession.playback) return episodeSession.playback.resume();
    episodeSession.lookup = undefined;
    if (audioUrl) dispatch(start());
    else void dispatch(lookUp(id, status === 'failed'));
  };

export const pauseEpisode =
  (): Command =>
  (dispatch, _getState, { episodeSession }) => {
    episodeSession.playback?.pause();
    dispatch(halt('paused'));
  };

/** A seek to the very end pauses just before it, so that a slip cannot finish the episode. */
export const seekEpisode =
  (episode: PlayableEpisode, targetSec: number): Command =>
  (dispatch, getState, { episodeSession }) => {
    dispatch(open(episode));
    const lastSec = lastSeekableSec(selectDuration(getState(), episode));
    const positionSec = Math.min(Math.max(0, Math.round(targetSec)), lastSec);
    dispatch(playbackChanged({ positionSec }));
    dispatch(positionSec === lastSec ? pauseEpisode() : savePlace());
    episodeSession.playback?.seekTo(positionSec);
  };

export const skipEpisode =
  (episode: PlayableEpisode, offsetSec: number): Command =>
  (dispatch, getState) =>
    dispatch(seekEpisode(episode, selectPosition(getState(), episode.id) + offsetSec));

export const changeSpeed =
  (speed: Speed): Command =>
  (dispatch, _getState, { episodeSession }) => {
    dispatch(settingsChanged({ episodeSpeed: speed }));
    episodeSession.playback?.setRate(speed);
  };

/** The player's queue is set when an episode starts, so one that is sounding starts again at its place. */
export const changePlayOn =
  (isOn: boolean): Command =>
  (dispatch, getState) => {
    dispatch(settingsChanged({ playOn: isOn }));
    const { now } = getState().player;
    if (!now?.synthetic) return;
    dispatch(release());
    if (!isRunning(now.status)) return;
    dispatch(halt('paused'));
    dispatch(playEpisode(now));
  };

/** A paused episode takes the place that another device or tab has saved since. */
export const adoptSavedPlace =
  (): Command =>
  (dispatch, getState, { episodeSession }) => {
    const { now, saveFailed } = getState().player;
    if (!now || isRunning(now.status) || episodeSession.saving > 0 || saveFailed) return;
    const positionSec = selectSavedPosition(getState(), now.id);
    if (positionSec === episodeSession.savedSec) return;
    episodeSession.savedSec = positionSec;
    dispatch(release());
    dispatch(playbackChanged({ positionSec }));
  };

/** Saves nothing, as the learner whose place it was has gone. */
export const resetPlayer = (): Command => dispatch => {
  dispatch(release());
  dispatch(playerReset());
};
