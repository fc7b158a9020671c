import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { useAppSelector } from '../../store/hooks';
import { locateClip } from '../../utils/api/clips';
import { audio } from '../../utils/platform/audio';
import type { Playback } from '../../utils/platform/types';

const SLOW_RATE = 0.65;

export interface Clip {
  status: 'idle' | 'playing' | 'failed';
  play: () => void;
  playSlowly: () => void;
}

/** Counts taps, so that a clip that was slow to find does not interrupt one asked for later. */
let latestRequest = 0;

export interface ClipOptions {
  /** Plays it on arrival, if the learner has that on. */
  autoplay?: boolean;
  /** Plays it now, and is then told whether it was heard to its end. */
  cue?: (heard: boolean) => void;
}

export function useClip(audioKey: string | null, { autoplay, cue }: ClipOptions = {}): Clip {
  const playsUnasked = useAppSelector(
    state => cue !== undefined || (autoplay === true && state.settings.autoplay),
  );
  const [status, setStatus] = useState<Clip['status']>('idle');
  const mine = useRef<{ request: number; playback?: Playback }>({ request: 0 });

  const playAt = useCallback(
    async (rate: number, onOver?: (heard: boolean) => void) => {
      if (!audioKey) return;
      const request = (mine.current.request = ++latestRequest);
      const url = await locateClip(audioKey);
      if (request !== mine.current.request) return;
      if (request !== latestRequest) return onOver?.(false);
      mine.current.playback = audio.play({ url, rate }, ({ type }) => {
        if (type === 'ended' || type === 'failed' || type === 'released')
          onOver?.(type === 'ended');
        if (type === 'failed') setStatus('failed');
        else if (type === 'loading' || type === 'playing') setStatus('playing');
        else if (type !== 'progress') setStatus(now => (now === 'failed' ? now : 'idle'));
      });
    },
    [audioKey],
  );

  const onOver = useEffectEvent((heard: boolean) => cue?.(heard));
  useEffect(() => {
    const own = mine.current;
    if (playsUnasked) void playAt(1, heard => onOver(heard));
    return () => {
      own.request = 0;
      own.playback?.stop();
    };
  }, [playAt, playsUnasked]);

  return useMemo(
    () => ({ status, play: () => void playAt(1), playSlowly: () => void playAt(SLOW_RATE) }),
    [status, playAt],
  );
}
