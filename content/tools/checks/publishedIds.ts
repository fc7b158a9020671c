import { join } from 'node:path';

import type { CompiledCourse } from '../compile/course';
import { writeAtomically } from '../files';
import type { Finding } from '../findings';
import { IDS_FILE } from '../paths';

/** An exercise that went with its lesson, module or season is not worth a finding of its own. */
const ownerOf = (line: string): string =>
  line
    .replace(/^exercise grammar\.(.+)\.[^.]+$/, 'grammar $1')
    .replace(/^exercise quiz\.(.+)\.[^.]+$/, 'season $1')
    .replace(/^exercise (.+)\.[^.]+$/, 'lesson $1');

/** Without the file, nothing would notice a published id that has gone. */
export function checkIdsFile({ publishedIds, sourceDir }: CompiledCourse): Finding[] {
  if (publishedIds.length > 0) return [];
  const message =
    'The list of published ids is missing. Restore it or, for a course that was never published, run content:check with --record-ids.';
  return [{ file: join(sourceDir, IDS_FILE), line: 1, message }];
}

/** Learners' progress refers to ids, so none that was published may change or vanish. */
export function checkPublishedIds({
  publishedIds,
  ids,
  sourceDir,
  isWhole,
}: CompiledCourse): Finding[] {
  if (!isWhole) return [];
  const present = new Set(ids);
  const recorded = new Set(publishedIds.map(line => line.trim()));
  const isGone = (id: string) => id !== '' && recorded.has(id) && !present.has(id);
  return publishedIds.flatMap((line, index) => {
    const id = line.trim();
    if (!isGone(id) || (ownerOf(id) !== id && isGone(ownerOf(id)))) return [];
    const message = `"${id}" was published and is gone. Restore the id, or delete this line to retire it.`;
    return { file: join(sourceDir, IDS_FILE), line: index + 1, message };
  });
}

/** Adds the course's new ids to ids.txt. */
export function recordIds({ publishedIds, ids, sourceDir }: CompiledCourse): void {
  const lines = new Set([...publishedIds.map(line => line.trim()).filter(Boolean), ...ids]);
  writeAtomically(join(sourceDir, IDS_FILE), `${[...lines].sort().join('\n')}\n`);
}
