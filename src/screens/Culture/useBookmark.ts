import { useState } from 'react';
import * as z from 'zod';

import { selectIsDone } from '../../store/explore';
import { useAppSelector } from '../../store/hooks';
import { useUnfinished } from '../../store/unfinished/useUnfinished';

const keptSchema = z.object({ page: z.int().min(0), wasDone: z.boolean() });

export interface Bookmark {
  /** The cover is page 0. */
  page: number;
  turnTo: (page: number) => void;
  /** Makes the next visit start at the cover. */
  remove: () => void;
}

/**
 * The page that the learner has reached in a season, or undefined while it is being loaded.
 * A page from before the quiz was finished, on any device, is forgotten.
 */
export function useBookmark(seasonId: string): Bookmark | undefined {
  const isDone = useAppSelector(selectIsDone)('culture', seasonId);
  const unfinished = useUnfinished(`season/${seasonId}`, keptSchema);
  const [page, setPage] = useState<number>();
  if (!unfinished) return undefined;

  const { kept, keep, discard } = unfinished;
  if (page === undefined) {
    setPage(kept?.wasDone === isDone ? kept.page : 0);
    return undefined;
  }
  return {
    page,
    turnTo(next) {
      setPage(next);
      keep({ page: next, wasDone: isDone });
    },
    remove: discard,
  };
}
