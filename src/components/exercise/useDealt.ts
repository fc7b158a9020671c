import { useEffect, useEffectEvent, useState } from 'react';

import { useAppDispatch } from '../../store/hooks';
import type { Thunk } from '../../store/types';

/**
 * Deals a round, and is undefined until it has. A round with exercises stays as it is; an empty one
 * is dealt again whenever `source` changes.
 */
export function useDealt<Item>(deal: () => Thunk<Item[]>, source?: unknown): Item[] | undefined {
  const dispatch = useAppDispatch();
  const [dealt, setDealt] = useState<{ exercises?: Item[]; error?: unknown }>({});
  const hasBegun = Boolean(dealt.exercises?.length);
  const start = useEffectEvent(() => dispatch(deal()));

  useEffect(() => {
    if (hasBegun) return;
    let isCurrent = true;
    start().then(
      exercises => isCurrent && setDealt({ exercises }),
      (error: unknown) => isCurrent && setDealt({ error }),
    );
    return () => void (isCurrent = false);
  }, [hasBegun, source]);

  if (dealt.error) throw dealt.error;
  return dealt.exercises;
}
