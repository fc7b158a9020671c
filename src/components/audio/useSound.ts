import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { audio } from '../../utils/platform/audio';
import type { Playback } from '../../utils/platform/types';

/** `released` means that another sound, or a recording, took its place. */
export type SoundEnding = 'ended' | 'failed' | 'released';

export interface Sound {
  status: 'idle' | 'playing' | 'failed';
  /** Plays an address, which may take a moment to find. */
  play: (
    address: string | Promise<string>,
    options?: { rate?: number; onOver?: (ending: SoundEnding) => void },
  ) => Promise<void>;
  stop: () => void;
}

/** Counts taps, so that a clip that was slow to find does not interrupt one asked for later. */
let latestRequest = 0;

/** A component's use of the app's one player. The sound stops when the component goes. */
export function useSound(): Sound {
  const [status, setStatus] = useState<Sound['status']>('idle');
  const mine = useRef<{ request: number; playback?: Playback }>({ request: 0 });

  const play = useCallback<Sound['play']>(async (address, { rate = 1, onOver } = {}) => {
    const request = (mine.current.request = ++latestRequest);
    const url = await address;
    if (request !== mine.current.request) return;
    if (request !== latestRequest) return onOver?.('released');
    mine.current.playback = audio.play({ url, rate }, ({ type }) => {
      if (type === 'ended' || type === 'failed' || type === 'released') onOver?.(type);
      if (type === 'failed') setStatus('failed');
      else if (type === 'loading' || type === 'playing') setStatus('playing');
      else if (type !== 'progress') setStatus(now => (now === 'failed' ? now : 'idle'));
    });
  }, []);

  const stop = useCallback(() => {
    mine.current.request = 0;
    mine.current.playback?.stop();
  }, []);
  useEffect(() => stop, [stop]);

  return useMemo(() => ({ status, play, stop }), [status, play, stop]);
}
