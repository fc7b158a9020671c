import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

/**
 * Counts the time for which the app is in front and `running` holds. It returns a way to read the
 * whole seconds, and never causes a render.
 */
export function useStopwatch(running: boolean): () => number {
  const watch = useRef<{ bankedMs: number; since?: number }>({ bankedMs: 0 });
  const read = useCallback(() => {
    const { bankedMs, since } = watch.current;
    return bankedMs + (since === undefined ? 0 : performance.now() - since);
  }, []);

  useEffect(() => {
    if (!running) return;
    const count = (counts: boolean) => {
      watch.current = { bankedMs: read(), since: counts ? performance.now() : undefined };
    };
    count(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', state => count(state === 'active'));
    return () => {
      subscription.remove();
      count(false);
    };
  }, [running, read]);

  return useCallback(() => Math.floor(read() / 1000), [read]);
}
