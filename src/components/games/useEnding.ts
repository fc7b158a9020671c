import { useEffect, useEffectEvent } from 'react';

/** Long enough to see the finished board, and to hear its last word. */
const LINGER_MS = 900;

/** Calls back a moment after a game is won. */
export function useEnding(isWon: boolean, onEnd: () => void): void {
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    if (!isWon) return;
    const timer = setTimeout(() => end(), LINGER_MS);
    return () => clearTimeout(timer);
  }, [isWon]);
}
