import { DeviceEventEmitter, Platform } from 'react-native';

import { files } from './files';
import { network } from './network';

interface NativeTrack {
  url: string;
  title?: string;
  artist?: string;
  pitchAlgorithm?: string;
}

const idle = () => ({
  state: 'none',
  track: undefined as NativeTrack | undefined,
  /** Every track that was added, those that have played included. */
  queue: [] as NativeTrack[],
  positionSec: 0,
  rate: 1,
  /** How long every track is. */
  durationSec: 600,
  /** Tracks whose address matches cannot be loaded. */
  broken: undefined as RegExp | undefined,
  /** While true, the network delivers nothing and reports no error. */
  stalled: false,
  holdsWakeLock: false,
  /** Each track that began to sound, in order. */
  played: [] as (NativeTrack & { rate: number; startSec: number })[],
  options: {} as { capabilities?: string[]; progressUpdateEventInterval?: number },
});

let playWhenReady = false;
let sounded: NativeTrack | undefined;

/** An event reaches JavaScript some time after the call that caused it has returned. */
async function emit(event: string, body?: object) {
  for (let turn = 0; turn < 20; turn++) await undefined;
  DeviceEventEmitter.emit(event, body);
}

async function enter(...states: string[]) {
  const events = states.flatMap(state => {
    if (state === player.state) return [];
    player.state = state;
    return emit('playback-state', { state });
  });
  await Promise.all(events);
}

const canLoad = ({ url }: NativeTrack) =>
  !player.broken?.test(url) &&
  (url.startsWith('file://') ? files.contents.has(url.replace('file://', '')) : network.isOnline());

/** Neither platform starts a track again that has ended, until it has been wound back. */
function proceed() {
  const { track, rate, positionSec } = player;
  if (!track || !playWhenReady) return;
  if (positionSec >= player.durationSec) return void enter('ended');
  if (!canLoad(track)) return void player.fail();
  if (player.stalled) return void enter('buffering');
  if (sounded !== track) player.played.push({ ...track, rate, startSec: positionSec });
  sounded = track;
  if (player.state !== 'playing') void enter('ready', 'playing');
}

/** Within a queue, Android goes on playing without a change of state. iOS loads each track anew. */
async function moveTo(index: number, isSeamless = false) {
  const track = player.queue[index];
  Object.assign(player, { track, positionSec: 0 });
  const heard = emit('playback-active-track-changed', track ? { track, index } : {});
  if (!isSeamless) void (track ? enter('loading', 'buffering') : enter('none'));
  proceed();
  await heard;
}

function replaceQueue(tracks: NativeTrack[]) {
  player.queue = tracks;
  void moveTo(0);
}

function skip(index: number) {
  if (!player.queue[index]) throw new Error('The track index is out of bounds');
  if (Platform.OS === 'ios') setPlayWhenReady(player.state === 'playing');
  void moveTo(index);
}

function seekTo(positionSec: number) {
  player.positionSec = Math.min(positionSec, player.durationSec);
  if (player.state === 'ended') proceed();
  else if (player.state === 'paused' && Platform.OS === 'android') void enter('buffering', 'ready');
}

function setPlayWhenReady(value: boolean) {
  if (value !== playWhenReady)
    void emit('playback-play-when-ready-changed', { playWhenReady: value });
  playWhenReady = value;
}

function halt(state: string) {
  setPlayWhenReady(false);
  if (player.track) void enter(state);
}

const command =
  <Args extends unknown[]>(action: (...args: Args) => unknown) =>
  async (...args: Args) => {
    if (!player.setUpWith)
      throw new Error('The player is not initialized. Call setupPlayer first.');
    return action(...args);
  };

/** The native half of react-native-track-player. Its JavaScript half runs as it is. */
export const nativePlayer = {
  getConstants: () => ({
    CAPABILITY_PLAY: 'play',
    CAPABILITY_PAUSE: 'pause',
    CAPABILITY_SEEK_TO: 'seek',
    CAPABILITY_JUMP_FORWARD: 'jumpForward',
    CAPABILITY_JUMP_BACKWARD: 'jumpBackward',
    CAPABILITY_SKIP_TO_NEXT: 'next',
    PITCH_ALGORITHM_VOICE: 'voice',
  }),
  addListener: () => undefined,
  removeListeners: () => undefined,
  async setupPlayer(options: object) {
    if (player.setUpWith) throw new Error('The player has already been initialized.');
    player.setUpWith = options;
  },
  updateOptions: command((options: object) => (player.options = options)),
  add: command(replaceQueue),
  setQueue: command(replaceQueue),
  skip: command(skip),
  reset: command(() => {
    halt('stopped');
    replaceQueue([]);
  }),
  play: command(() => {
    setPlayWhenReady(true);
    if (player.state !== 'playing') proceed();
  }),
  pause: command(() => halt('paused')),
  stop: command(() => halt('stopped')),
  acquireWakeLock: command(() => (player.holdsWakeLock = true)),
  abandonWakeLock: command(() => (player.holdsWakeLock = false)),
  seekTo: command(seekTo),
  setRate: command((rate: number) => (player.rate = rate)),
};

/** The asynchronous controls resolve once the app has heard of the change. */
export const player = {
  ...idle(),
  /** Like the app's own note of it, this lasts as long as the process. */
  setUpWith: undefined as { autoHandleInterruptions?: boolean } | undefined,
  async advance(seconds: number) {
    if (player.state !== 'playing') return;
    seekTo(player.positionSec + seconds);
    if (player.positionSec === player.durationSec) await player.end();
    else if (player.options.progressUpdateEventInterval) {
      await emit('playback-progress-updated', {
        position: player.positionSec,
        duration: player.durationSec,
      });
    }
  },
  /** Plays the track to its end, and goes on with the next if there is one. */
  async end() {
    const next = player.queue.findIndex(track => track === player.track) + 1;
    if (next < player.queue.length) return moveTo(next, Platform.OS === 'android');
    player.positionSec = player.durationSec;
    await enter('ended');
  },
  async fail() {
    await Promise.all([emit('playback-error', { message: 'Source error' }), enter('error')]);
  },
  async stall() {
    player.stalled = true;
    await enter('buffering');
  },
  /** A call on iOS. The system pauses the player, and the library reports both. */
  async startCall() {
    halt('paused');
    await emit('remote-duck', { paused: true });
  },
  async endCall({ mayResume = true } = {}) {
    if (mayResume && player.setUpWith?.autoHandleInterruptions) await nativePlayer.play();
    await emit('remote-duck', mayResume ? { paused: false } : { paused: true, permanent: true });
  },
  /** The system pauses it, as when the headphones are pulled out. */
  interrupt: () => halt('paused'),
  /** Sends any event of the library, such as "remote-pause" from the lock screen. */
  emit,
  reset() {
    Object.assign(player, idle());
    playWhenReady = false;
  },
};
