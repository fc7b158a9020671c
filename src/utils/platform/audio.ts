import * as player from './trackPlayer';
import type { AudioPlayer, Playback, PlaybackEvent, Track } from './types';

interface Holder extends Playback {
  hear(event: player.PlayerEvent): void;
  obey(command: player.RemoteCommand): void;
  release(): void;
}

let holder: Holder | undefined;
let commands: Promise<unknown> = Promise.resolve();

/** Native calls run one at a time. */
function enqueue(action: () => unknown, onFailure = (): void => undefined): void {
  commands = commands.then(action).catch(onFailure);
}

const setUp = () =>
  player.setUp(
    event => holder?.hear(event),
    command => holder?.obey(command),
  );

function hold(track: Track, listener: (event: PlaybackEvent) => void): Holder {
  let { rate, startSec: positionSec = 0 } = track;
  let durationSec: number | null = null;
  /** Unloaded before it starts and once it has ended or failed: events are then about another track. */
  let status: 'unloaded' | 'running' | 'paused' = 'unloaded';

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

  const self: Holder = {
    resume() {
      if (holder === self && status === 'unloaded') listener({ type: 'loading' });
      whileHeld(async () => {
        if (status === 'unloaded') {
          await setUp();
          await player.load({ ...track, rate, startSec: positionSec });
          if (holder !== self) return;
        }
        status = 'running';
        await player.play();
      });
    },

    pause: () => whileHeld(() => status === 'running' && player.pause()),

    seekTo: seconds =>
      whileHeld(() => {
        positionSec = Math.min(Math.max(seconds, 0), durationSec ?? Infinity);
        // Android reports no progress while paused.
        listener({ type: 'progress', positionSec, durationSec });
        return status !== 'unloaded' && player.seekTo(positionSec);
      }),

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
      if (command.type === 'seekTo') self.seekTo(command.seconds);
      else if (command.type === 'seekBy') self.seekTo(positionSec + command.seconds);
      else if (command.type === 'toggle') self[status === 'running' ? 'pause' : 'resume']();
      else self[command.type]();
    },
  };
  return self;
}

export const audio: AudioPlayer = {
  play(track, listener) {
    holder?.release();
    const playback = hold(track, listener);
    holder = playback;
    playback.resume();
    return playback;
  },
};
