import type { MakeRecords } from '../ledger/Ledger';
import { commit } from '../progress/ledger';
import type { Thunk } from '../types';

const NOT_SAVED =
  'This device would not save that. If it is out of space, free some and try again.';

/** A `commit` that fails in words that a learner can act on. */
export const saveEdit =
  (makeRecords: MakeRecords, finished?: string): Thunk =>
  dispatch =>
    dispatch(commit(makeRecords, finished)).catch((cause: unknown) => {
      throw new Error(NOT_SAVED, { cause });
    });
