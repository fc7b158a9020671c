import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';

import { locateClip } from '../../utils/api/clips';
import { useAutoplay } from './useAutoplay';
import { useSound, type Sound, type SoundEnding } from './useSound';

const SLOW_RATE = 0.65;

export interface Clip {
  status: Sound['status'];
  play: () => void;
  playSlowly: () => void;
}

export interface ClipOptions {
  /** Plays it on arrival, if the learner has that on. */
  autoplay?: boolean;
  /** Plays it now, and is then told whether it was heard to its end. */
  cue?: (heard: boolean) => void;
  /** What `autoplay` or `cue` starts is played slowly. */
  slowly?: boolean;
}

export function useClip(
  audioKey: string | null,
  { autoplay, cue, slowly }: ClipOptions = {},
): Clip {
  const playsUnasked = (useAutoplay() && autoplay === true) || cue !== undefined;
  const { status, play, stop } = useSound();

  const playAt = useCallback(
    (rate: number, onOver?: (ending: SoundEnding) => void) => {
      if (audioKey) void play(locateClip(audioKey), { rate, onOver });
    },
    [audioKey, play],
  );

  const onOver = useEffectEvent((ending: SoundEnding) => cue?.(ending === 'ended'));
  useEffect(() => {
    if (!playsUnasked) return;
    let isReplaced = false;
    playAt(slowly ? SLOW_RATE : 1, ending => {
      isReplaced = ending === 'released';
      onOver(ending);
    });
    // A tap on a line that is cued ends the cue, and what that tap began must play on.
    return () => void (isReplaced || stop());
  }, [playAt, playsUnasked, slowly, stop]);
  useEffect(() => stop, [audioKey, stop]);

  return useMemo(
    () => ({ status, play: () => playAt(1), playSlowly: () => playAt(SLOW_RATE) }),
    [status, playAt],
  );
}
