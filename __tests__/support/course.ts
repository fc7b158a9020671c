import { existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { COURSE_DIR } from '../../content/tools/paths';
import { publishCourse } from '../../content/tools/publish';
import { fingerprintOf } from '../../content/tools/publishing/fingerprint';
import type { Lesson } from '../../src/utils/course/lesson';
import type { ContentPack } from '../../src/utils/course/pack';

const CACHE = resolve(__dirname, '../../node_modules/.cache/published-course');

/** Publishes the real course once per version of its source, for every server that tests start. */
export async function prepareCourse(): Promise<void> {
  if (process.env.TEST_CONTENT_DIR) return;
  const published = join(CACHE, fingerprintOf(COURSE_DIR, new Date()));
  if (!existsSync(published)) {
    mkdirSync(CACHE, { recursive: true });
    const dataDir = mkdtempSync(`${published}-`);
    try {
      await publishCourse({ dataDir });
      if (!existsSync(published)) renameSync(join(dataDir, 'content'), published);
    } finally {
      rmSync(dataDir, { recursive: true });
    }
  }
  process.env.TEST_CONTENT_DIR = published;
}

export const contentDir = (): string => process.env.TEST_CONTENT_DIR ?? '';

let pack: ContentPack | undefined;

/** The pack that those servers give to the app. */
export function course(): ContentPack {
  const read = (path: string) => JSON.parse(readFileSync(join(contentDir(), path), 'utf8'));
  return (pack ??= read(`packs/${read('manifest.json').version}.json`) as ContentPack);
}

export function lessonById(id: string): Lesson {
  const lesson = course().lessons.find(each => each.id === id);
  if (!lesson) throw new Error(`The course has no lesson "${id}".`);
  return lesson;
}
