import * as z from 'zod';

import { passes } from './awards';
import type { HistoryRecord, RecordOf } from './records';

/** Everything the screens need from the history, so that they never have to read it. */
export const digestSchema = z.object({
  /** Has an entry for every active day. */
  xpByDay: z.record(z.string(), z.number()),
  lessons: z.record(z.string(), z.enum(['tried', 'done'])),
  /** The lessons that stay open whatever a pack puts before them. */
  keptOpen: z.record(z.string(), z.literal(true)).default({}),
  /** The day on which each lesson was first tested out. It says nothing of runs, which `lessons` has. */
  testedOut: z.record(z.string(), z.string()).default({}),
  /** The award that counts for each thing that pays once, by `onceKey`. */
  paid: z.record(z.string(), z.object({ localDate: z.string(), amount: z.number() })),
});
export type Digest = z.infer<typeof digestSchema>;

export const EMPTY_DIGEST: Digest = {
  xpByDay: {},
  lessons: {},
  keptOpen: {},
  testedOut: {},
  paid: {},
};

export const onceKey = (source: RecordOf<'xp'>['source'], id: string): string => `${source}/${id}`;

export const totalXp = ({ xpByDay }: Digest): number =>
  Object.values(xpByDay).reduce((sum, amount) => sum + amount, 0);

function addXp({ xpByDay, paid }: Digest, { source, amount, localDate, onceFor }: RecordOf<'xp'>) {
  const credit = (date: string, xp: number) => (xpByDay[date] = (xpByDay[date] ?? 0) + xp);
  credit(localDate, amount);
  if (!onceFor) return;

  // Of two awards for one thing the earlier counts, and both days stay active.
  const key = onceKey(source, onceFor);
  const [kept, dropped] = [{ localDate, amount }, ...(paid[key] ? [paid[key]] : [])].sort((a, b) =>
    a.localDate === b.localDate ? b.amount - a.amount : a.localDate < b.localDate ? -1 : 1,
  );
  if (kept) paid[key] = kept;
  if (dropped) credit(dropped.localDate, -dropped.amount);
}

function addTestedOut({ testedOut }: Digest, { lessonId, localDate }: RecordOf<'testedOut'>) {
  const known = testedOut[lessonId];
  if (known === undefined || localDate < known) testedOut[lessonId] = localDate;
}

/** Takes in records that the digest has not seen before, in any order. */
export function extendDigest(digest: Digest, records: readonly HistoryRecord[]): Digest {
  if (records.length === 0) return digest;
  const next: Digest = {
    xpByDay: { ...digest.xpByDay },
    lessons: { ...digest.lessons },
    keptOpen: { ...digest.keptOpen },
    testedOut: { ...digest.testedOut },
    paid: { ...digest.paid },
  };
  for (const record of records) {
    if (record.kind === 'xp') addXp(next, record);
    else if (record.kind === 'keptOpen') next.keptOpen[record.lessonId] = true;
    else if (record.kind === 'testedOut') addTestedOut(next, record);
    else if (record.kind === 'result' && next.lessons[record.lessonId] !== 'done') {
      next.lessons[record.lessonId] = passes(record.accuracy) ? 'done' : 'tried';
    }
  }
  return next;
}
