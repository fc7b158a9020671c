/** Everything that knows react-native-track-player, and what its two native halves get wrong. */

import { Platform } from 'react-native';
import TrackPlayer, {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  IOSCategory,
  IOSCategoryMode,
  PitchAlgorithm,
  State,
} from 'react-native-track-player';

import { SKIP_SECONDS } from '../podcasts/controls';
import type { PlaybackEvent, Track } from './types';

export type PlayerEvent = Exclude<PlaybackEvent, { type: 'released' }>;

/** A press on the lock screen or the headphones. */
export type RemoteCommand =
  { type: 'resume' | 'pause' | 'toggle' } | { type: 'seekTo' | 'seekBy'; seconds: number };

const SET_UP = {
  autoHandleInterruptions: true,
  // This category sounds with the mute switch on, and behind the lock screen.
  iosCategory: IOSCategory.Playback,
  iosCategoryMode: IOSCategoryMode.SpokenAudio,
  androidAudioContentType: AndroidAudioContentType.Speech,
  // Missing from the library's types. It keeps Wi-Fi awake for a stream while the screen is off.
  androidWakeMode: 2,
};

const EPISODE_CONTROLS = [
  Capability.Play,
  Capability.Pause,
  Capability.SeekTo,
  Capability.JumpBackward,
  Capability.JumpForward,
];

/** Not `Paused`: iOS passes through that state while loading. */
const STATES: Partial<Record<State, Exclude<PlayerEvent['type'], 'progress'>>> = {
  [State.Loading]: 'loading',
  [State.Buffering]: 'loading',
  [State.Playing]: 'playing',
  [State.Ended]: 'ended',
  [State.Error]: 'failed',
};

let isSetUp = false;

export async function setUp(
  onEvent: (event: PlayerEvent) => void,
  onRemote: (command: RemoteCommand) => void,
): Promise<void> {
  if (isSetUp) return;
  await TrackPlayer.setupPlayer(SET_UP);
  isSetUp = true;

  const on = TrackPlayer.addEventListener;
  on(Event.PlaybackError, () => onEvent({ type: 'failed' }));
  on(Event.PlaybackState, ({ state }) => STATES[state] && onEvent({ type: STATES[state] }));
  on(Event.PlaybackPlayWhenReadyChanged, ({ playWhenReady }) => {
    if (!playWhenReady) onEvent({ type: 'paused' });
  });
  on(Event.PlaybackProgressUpdated, ({ position, duration }) => {
    // iOS says 0 of 0 until a track has loaded, wherever it is to start.
    if (position > 0 || duration > 0)
      onEvent({ type: 'progress', positionSec: position, durationSec: duration || null });
  });

  on(Event.RemotePlay, () => onRemote({ type: 'resume' }));
  on(Event.RemotePause, () => onRemote({ type: 'pause' }));
  on(Event.RemoteStop, () => onRemote({ type: 'pause' }));
  on(Event.RemotePlayPause, () => onRemote({ type: 'toggle' }));
  on(Event.RemoteSeek, ({ position }) => onRemote({ type: 'seekTo', seconds: position }));
  on(Event.RemoteJumpBackward, () => onRemote({ type: 'seekBy', seconds: -SKIP_SECONDS }));
  on(Event.RemoteJumpForward, () => onRemote({ type: 'seekBy', seconds: SKIP_SECONDS }));
}

/** Only an empty player gives up Android's notification and iOS's audio session. */
export async function unload(): Promise<void> {
  if (!isSetUp) return;
  if (Platform.OS !== 'android') return TrackPlayer.reset();
  // Android's `reset` does the same, but sleeps for 300 ms in between, and so would every clip.
  await TrackPlayer.stop();
  await TrackPlayer.setQueue([]);
}

export async function load({ url, rate, startSec = 0, nowPlaying }: Track): Promise<void> {
  await unload();
  await TrackPlayer.updateOptions({
    capabilities: nowPlaying ? EPISODE_CONTROLS : [],
    backwardJumpInterval: SKIP_SECONDS,
    forwardJumpInterval: SKIP_SECONDS,
    progressUpdateEventInterval: nowPlaying ? 0.5 : 0,
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
  });
  await TrackPlayer.add({
    url,
    title: 'Stezhka',
    pitchAlgorithm: PitchAlgorithm.Voice,
    ...nowPlaying,
  });
  await TrackPlayer.setRate(rate);
  // Even to 0: iOS keeps the start of a track that never loaded, and applies it to the next.
  await TrackPlayer.seekTo(startSec);
}

export const { play, pause, seekTo, setRate } = TrackPlayer;

/** Android's playback service starts a task by this library's name, and warns if there is none. */
export const registerPlaybackService = (): void =>
  TrackPlayer.registerPlaybackService(() => async () => undefined);
