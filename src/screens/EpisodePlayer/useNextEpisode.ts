import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppSelector } from '../../store/hooks';

/** Calls back when the player goes straight from this episode to another. */
export function useNextEpisode(id: string, onNext: (nextId: string) => void): void {
  const playingId = useAppSelector(state => state.player.now?.id);
  const lastId = useRef(playingId);
  const follow = useEffectEvent((nextId: string) => lastId.current === id && onNext(nextId));
  useEffect(() => {
    if (playingId && playingId !== lastId.current) follow(playingId);
    lastId.current = playingId;
  }, [playingId]);
}
