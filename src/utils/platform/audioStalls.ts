import type { AudioPlayer, PlaybackEvent } from './types';

export const STALL_MS = 20_000;

/** Fails a track that has been loading for too long. No platform's player does so by itself. */
export const failingOnStall = (player: AudioPlayer): AudioPlayer => ({
  ...player,
  play(track, listener) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let latest: PlaybackEvent['type'] = 'loading';
    let positionSec: number | undefined;

    function stopWaiting() {
      clearTimeout(timer);
      timer = undefined;
    }

    function wait() {
      timer ??= setTimeout(() => {
        listener({ type: 'failed' });
        playback.stop();
      }, STALL_MS);
    }

    const playback = player.play(track, event => {
      if (event.type === 'advanced') return listener(event);
      if (event.type !== 'progress') {
        latest = event.type;
        if (event.type === 'loading') wait();
        else stopWaiting();
      } else if (event.positionSec !== positionSec) {
        // A player repeats its position while it is stalled, so only a new one restarts the wait.
        positionSec = event.positionSec;
        if (timer !== undefined) {
          stopWaiting();
          wait();
        }
      }
      listener(event);
    });

    return {
      ...playback,
      pause() {
        stopWaiting();
        playback.pause();
      },
      resume() {
        // A track that was paused while it was stalled does not report loading again.
        if (latest !== 'playing' && latest !== 'released') wait();
        playback.resume();
      },
    };
  },
});
