import { lastSeekableSec } from '../podcasts/controls';
import { failingOnStall } from './audioStalls';
import * as player from './trackPlayer';
import type { AudioPlayer, Playback, PlaybackEvent, Track } from './types';

/** The track that has the app's one player. */
interface Holder extends Playback {
  hear(event: player.PlayerEvent): void;
  obey(command: player.RemoteCommand): void;
  release(): void;
}

/** iOS may report the pause that a call causes up to this long before the call itself. */
const INTERRUPTION_LAG_MS = 1000;

let holder: Holder | undefined;
let takeBackAudio: (() => Promise<void>) | undefined;
let commands: Promise<unknown> = Promise.resolve();

/** Native calls run one at a time. */
function enqueue(action: () => unknown, onFailure = (): void => undefined): void {
  commands = commands.then(action).catch(onFailure);
}

/** On iOS a recorder that stops switches the audio session off, so the player waits for it. */
function endLoan(): void {
  if (takeBackAudio) enqueue(takeBackAudio);
  takeBackAudio = undefined;
}

const setUp = () =>
  player.setUp(
    event => holder?.hear(event),
    command => holder?.obey(command),
  );

function hold(track: Track, listener: (event: PlaybackEvent) => void): Holder {
  let { rate, startSec: positionSec = 0 } = track;
  let durationSec: number | null = null;
  const queue = [track, ...(track.followedBy ?? [])];
  /** The current track of the queue, and the one that the native player's own queue begins with. */
  let [index, firstLoaded] = [0, 0];
  /** Unloaded before it starts and once it has ended or failed: events are then about another track. */
  let status: 'unloaded' | 'running' | 'paused' = 'unloaded';
  let pausedAt = -Infinity;
  /** False once the learner has paused it. A pause by the system leaves it true. */
  let wantsToPlay = true;
  let resumesAfterInterruption = false;

  const whileHeld = (action: () => unknown) =>
    enqueue(
      () => holder === self && action(),
      () => holder === self && finish('failed'),
    );

  function finish(type: 'ended' | 'failed') {
    status = 'unloaded';
    if (type === 'ended') positionSec = 0;
    enqueue(() => holder === self && status === 'unloaded' && player.unload());
    listener({ type });
  }

  function advance(to: number) {
    if (to <= index) return;
    [index, positionSec, durationSec] = [to, 0, null];
    listener({ type: 'advanced', index });
  }

  function load() {
    firstLoaded = index;
    const [current, ...followedBy] = queue.slice(index);
    return player.load({ ...track, ...current, followedBy, rate, startSec: positionSec });
  }

  /** Only a track that a call has silenced goes on after it. */
  function followInterruption({ phase }: player.Interruption) {
    if (phase === 'began') {
      const wasSounding = status === 'running' || Date.now() - pausedAt < INTERRUPTION_LAG_MS;
      resumesAfterInterruption ||= wantsToPlay && wasSounding;
      return;
    }
    if (phase === 'ended' && resumesAfterInterruption) self.resume();
    resumesAfterInterruption = false;
  }

  /** As in the app, a seek to the very end pauses just before it. */
  function seekRemotely(seconds: number) {
    const lastSec = lastSeekableSec(durationSec);
    if (seconds >= lastSec) self.pause();
    self.seekTo(Math.min(seconds, lastSec));
  }

  const self: Holder = {
    resume() {
      wantsToPlay = true;
      if (holder === self && status === 'unloaded') listener({ type: 'loading' });
      whileHeld(async () => {
        if (status === 'unloaded') {
          await setUp();
          await load();
          if (holder !== self) return;
        }
        status = 'running';
        await player.play();
      });
    },

    pause() {
      wantsToPlay = false;
      resumesAfterInterruption = false;
      whileHeld(() => status === 'running' && player.pause());
    },

    seekTo: seconds =>
      whileHeld(() => {
        positionSec = Math.min(Math.max(seconds, 0), durationSec ?? Infinity);
        // Android reports no progress while paused.
        listener({ type: 'progress', positionSec, durationSec });
        return status !== 'unloaded' && player.seekTo(positionSec);
      }),

    skipTo(to) {
      whileHeld(() => {
        if (to <= index) return;
        advance(to);
        return status !== 'unloaded' && player.skip(to - firstLoaded);
      });
      // iOS pauses at a skip that comes while it is loading.
      self.resume();
    },

    setRate: speed =>
      whileHeld(() => {
        rate = speed;
        return status !== 'unloaded' && player.setRate(rate);
      }),

    stop() {
      if (holder !== self) return;
      enqueue(player.unload);
      self.release();
    },

    release() {
      holder = undefined;
      listener({ type: 'released' });
    },

    hear(event) {
      if (status === 'unloaded') return;
      if (event.type === 'interruption') return followInterruption(event);
      if (event.type === 'advanced') return advance(firstLoaded + event.index);
      if (event.type === 'paused' && status === 'running') pausedAt = Date.now();
      if (event.type === 'ended' || event.type === 'failed') return finish(event.type);
      // After a seek while paused, Android buffers and never says that it is paused again.
      if (event.type === 'loading' && status === 'paused') return;
      if (event.type === 'progress') ({ positionSec, durationSec } = event);
      else status = event.type === 'paused' ? 'paused' : 'running';
      listener(event);
    },

    obey(command) {
      // A press on the headphones must not replay a clip that is long over.
      if (!track.nowPlaying) return;
      if (command.type === 'seekTo') seekRemotely(command.seconds);
      else if (command.type === 'seekBy') seekRemotely(positionSec + command.seconds);
      else if (command.type === 'next') track.onNext?.();
      else if (command.type === 'toggle') self[status === 'running' ? 'pause' : 'resume']();
      else self[command.type]();
    },
  };
  return self;
}

export const audio: AudioPlayer = failingOnStall({
  play(track, listener) {
    endLoan();
    holder?.release();
    const playback = hold(track, listener);
    holder = playback;
    playback.resume();
    return playback;
  },

  async lend(takeBack) {
    endLoan();
    holder?.stop();
    takeBackAudio = takeBack;
    await commands;
  },
});
