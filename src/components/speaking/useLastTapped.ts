import { useEffect, useState } from 'react';

let setLastOne: ((isLast: boolean) => void) | undefined;

/**
 * Whether this phrase is the last that the learner tapped, and a function to call when they tap it.
 * Only that phrase offers `SayIt`, so a list has one microphone and not one on each row.
 */
export function useLastTapped(atFirst = false): [isLast: boolean, noteTap: () => void] {
  const [isLast, setLast] = useState(atFirst);
  useEffect(() => {
    if (!isLast || setLastOne === setLast) return;
    setLastOne?.(false);
    setLastOne = setLast;
  }, [isLast]);
  return [isLast, () => setLast(true)];
}
