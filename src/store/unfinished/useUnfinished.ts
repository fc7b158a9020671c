import { useEffect, useMemo, useState } from 'react';
import * as z from 'zod';

import { parseStored } from '../../utils/storage/parseStored';
import { selectUserId } from '../account/selectors';
import { useAppDispatch } from '../hooks';
import type { Ledger } from '../ledger/Ledger';
import type { Thunk } from '../types';

const FORMAT = 1;

/** A disk that fails here must not stop a lesson: that shows when its result is saved. */
const tryOnLedger =
  <Result>(task: (ledger: Ledger) => Promise<Result>): Thunk<Result | undefined> =>
  async (_dispatch, getState, { ledgerOf }) => {
    const userId = selectUserId(getState());
    return userId ? task(ledgerOf(userId)).catch(() => undefined) : undefined;
  };

export interface Unfinished<Work> {
  /** What was on the disk when the screen opened. */
  kept: Work | undefined;
  keep: (work: Work) => void;
  discard: () => void;
}

/**
 * Keeps a half-done lesson or game on this device, through restarts and ended sessions. It is
 * undefined for the moment that it takes to read. To end the work together with its result, give
 * its name to the `finish` thunks. Key the component by `name`.
 */
export function useUnfinished<Work>(
  name: string,
  schema: z.ZodType<Work>,
): Unfinished<Work> | undefined {
  const dispatch = useAppDispatch();
  const [read, setRead] = useState<{ kept: Work | undefined }>();

  useEffect(() => {
    const stored = z.object({ format: z.literal(FORMAT), work: schema });
    void dispatch(tryOnLedger(ledger => ledger.readUnfinished(name))).then(text =>
      setRead({ kept: parseStored(stored, text)?.work }),
    );
  }, [dispatch, name, schema]);

  return useMemo(() => {
    const write = (text?: string) =>
      void dispatch(tryOnLedger(ledger => ledger.writeUnfinished(name, text)));
    return (
      read && {
        ...read,
        keep: work => write(JSON.stringify({ format: FORMAT, work })),
        discard: () => write(undefined),
      }
    );
  }, [dispatch, name, read]);
}
