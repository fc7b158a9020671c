import { randomUUID } from 'node:crypto';

import { localDateAt } from '../../src/utils/calendar/clock';
import { addDays } from '../../src/utils/calendar/localDate';
import { SYNC_PAGE_SIZE, type SyncReply } from '../../src/utils/contract/sync';
import type { ProgressRecord, Stamp } from '../../src/utils/progress/records';
import { course } from './course';

export const daysAgo = (days: number): string => addDays(localDateAt(new Date()), -days);

/** For an edit that another device made long ago. */
export const OLD_STAMP: Stamp = { time: 1, device: 'other-device' };

export const xpOn = (localDate: string, amount = 10): ProgressRecord => ({
  kind: 'xp',
  id: randomUUID(),
  source: 'lesson',
  amount,
  localDate,
});

export const resultOf = (lessonId: string, localDate = daysAgo(30)): ProgressRecord => ({
  kind: 'result',
  id: randomUUID(),
  lessonId,
  completedAt: `${localDate}T12:00:00.000Z`,
  accuracy: 1,
  xp: 10,
});

/** What a test leaves that skipped the course's first so many units. */
export const unitsTestedOut = (count: number, localDate = daysAgo(1)): ProgressRecord[] =>
  course()
    .units.slice(0, count)
    .flatMap(({ lessonIds }) => lessonIds)
    .map(lessonId => ({ kind: 'testedOut', id: randomUUID(), lessonId, localDate }));

/** The results that make this lesson the next one. */
export function lessonsBefore(lessonId: string): ProgressRecord[] {
  const ids = course().lessons.map(({ id }) => id);
  return ids.slice(0, ids.indexOf(lessonId)).map(id => resultOf(id));
}

/** Gives an account records, as another of its devices would. */
export async function upload(
  url: string,
  accessToken: string,
  records: ProgressRecord[],
): Promise<void> {
  for (let start = 0; start < records.length; start += SYNC_PAGE_SIZE) {
    const response = await fetch(`${url}/me/progress`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify({ records: records.slice(start, start + SYNC_PAGE_SIZE), cursor: null }),
    });
    const reply = (await response.json()) as SyncReply;
    if (!response.ok || reply.refused.length > 0)
      throw new Error(JSON.stringify(reply.refused ?? reply));
  }
}
