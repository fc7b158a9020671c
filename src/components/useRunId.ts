import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';

/** Identifies one go at a lesson or game. Use it as a `key`, and `restart` begins another. */
export function useRunId(): { runId: string; restart: () => void } {
  const [runId, setRunId] = useState(() => nanoid());
  return { runId, restart: () => setRunId(nanoid()) };
}
