import type { Config } from '../config';

/** Deleted decks count too, since their tombstones stay. */
export const MAX_DECKS = 2000;

/** An account that takes no new records still has this share of its bytes for edits that grow. */
const EDIT_ALLOWANCE = 0.1;

export interface Usage {
  records: number;
  bytes: number;
  decks: number;
}

export type Limits = Pick<Config, 'maxRecords' | 'maxAccountMegabytes'>;

/** Why an account that uses this much cannot take this much more, or undefined if it can. */
export function reasonToRefuse(used: Usage, added: Usage, limits: Limits): string | undefined {
  const { maxRecords, maxAccountMegabytes } = limits;
  const maxBytes = maxAccountMegabytes * 1e6 * (added.records > 0 ? 1 : 1 + EDIT_ALLOWANCE);
  const exceeds = (measure: keyof Usage, limit: number) =>
    added[measure] > 0 && used[measure] + added[measure] > limit;
  if (exceeds('records', maxRecords)) return `An account holds ${maxRecords} records at most`;
  if (exceeds('decks', MAX_DECKS))
    return `An account holds ${MAX_DECKS} decks at most, deleted ones included`;
  if (exceeds('bytes', maxBytes)) return `An account holds ${maxAccountMegabytes} MB at most`;
  return undefined;
}
