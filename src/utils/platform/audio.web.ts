import { failingOnStall } from './audioStalls';
import type { AudioPlayer, PlaybackEvent, QueuedTrack } from './types';

/** One element for everything: Safari lets an element play unprompted only after a tap has played it. */
const element = new Audio();
/** Stops the track or the recording that has the audio. */
let release: (() => unknown) | undefined;

const EVENTS = {
  waiting: 'loading',
  playing: 'playing',
  error: 'failed',
} as const;

export const audio: AudioPlayer = failingOnStall({
  play(track, listener) {
    const queue = [track, ...(track.followedBy ?? [])];
    let index = 0;
    release?.();
    const lifetime = new AbortController();
    const { signal } = lifetime;
    const whileHeld =
      <Args extends unknown[]>(action: (...args: Args) => void) =>
      (...args: Args) => {
        if (!signal.aborted) action(...args);
      };
    const emit = whileHeld((event: PlaybackEvent) => listener(event));
    const on = (name: string, handler: () => void) =>
      element.addEventListener(name, handler, { signal });

    for (const [name, type] of Object.entries(EVENTS)) on(name, () => emit({ type }));
    on('ended', () => (index + 1 < queue.length ? skipTo(index + 1) : emit({ type: 'ended' })));
    on('pause', () => {
      if (element.paused && !element.ended) emit({ type: 'paused' });
    });
    on('timeupdate', () => {
      if (element.readyState === element.HAVE_NOTHING) return;
      const durationSec = Number.isFinite(element.duration) ? element.duration : null;
      emit({ type: 'progress', positionSec: element.currentTime, durationSec });
    });

    const setRate = (speed: number) => {
      element.defaultPlaybackRate = speed;
      element.playbackRate = speed;
    };
    // A broken track raises the error event. A refusal to play before the first tap raises none.
    const resume = () =>
      void element.play().catch((error: Error) => {
        if (error.name === 'NotAllowedError') emit({ type: 'paused' });
      });
    const stop = whileHeld(() => {
      lifetime.abort();
      element.pause();
      listener({ type: 'released' });
    });
    release = stop;

    function load({ url, nowPlaying }: QueuedTrack) {
      element.src = url;
      if (!('mediaSession' in navigator)) return;
      navigator.mediaSession.metadata = nowPlaying ? new MediaMetadata(nowPlaying) : null;
      navigator.mediaSession.setActionHandler(
        'nexttrack',
        track.onNext ? whileHeld(track.onNext) : null,
      );
    }

    function skipTo(to: number) {
      const next = queue[to];
      if (!next) return;
      index = to;
      load(next);
      resume();
      emit({ type: 'advanced', index });
    }

    load(track);
    element.currentTime = track.startSec ?? 0;
    setRate(track.rate);
    emit({ type: 'loading' });
    resume();

    return {
      pause: whileHeld(() => element.pause()),
      resume: whileHeld(resume),
      seekTo: whileHeld((positionSec: number) => (element.currentTime = positionSec)),
      skipTo: whileHeld(skipTo),
      setRate: whileHeld(setRate),
      stop,
    };
  },

  async lend(takeBack) {
    release?.();
    release = takeBack;
  },
});
