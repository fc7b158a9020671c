import { join, resolve } from 'node:path';

import { jsonPieces } from '../../src/utils/steps/json';
import type { CompiledCourse } from './compile/course';
import { digest, listFiles } from './files';
import { CourseError, type Finding } from './findings';
import { audioDirOf, COURSE_DIR } from './paths';
import { fingerprintOf } from './publishing/fingerprint';
import { type Origin, ContentFolder } from './publishing/ContentFolder';

export interface PublishOptions {
  dataDir: string;
  /** Where the course goes, if not into `dataDir`. */
  contentDir?: string;
  sourceDir?: string;
  now?: Date;
}

export interface Publication {
  /** The version being served. */
  version: number;
  /** `kept`: the source differs from the live pack, which stays because of `reason`. */
  status: 'published' | 'unchanged' | 'kept';
  reason?: string;
}

type Check = (course: CompiledCourse) => Finding[];

function prepare({
  dataDir,
  contentDir,
  sourceDir = COURSE_DIR,
  now = new Date(),
}: PublishOptions) {
  const identity = {
    source: digest(resolve(sourceDir)),
    fingerprint: fingerprintOf(sourceDir, now),
  };
  const folder = new ContentFolder(resolve(contentDir ?? join(dataDir, 'content')));
  return { folder, sourceDir, now, identity };
}

async function publish(
  { folder, sourceDir, now, identity }: ReturnType<typeof prepare>,
  by: Origin['by'],
  check?: Check,
): Promise<Publication> {
  // Loaded only when needed, so that an up-to-date server starts without it.
  const { compileCourse } = await import('./compile/course');
  const course = compileCourse({ sourceDir, now });
  const findings = check?.(course) ?? course.findings;
  if (findings.length > 0) throw new CourseError(findings);

  const audioDir = audioDirOf(sourceDir);
  const made = new Set(listFiles(audioDir));
  folder.addClips(
    audioDir,
    course.clips.flatMap(({ key }) => (made.has(key) ? key : [])),
  );

  const content = digest(JSON.stringify({ ...course.pack, publishedAt: undefined }));
  const { live } = folder;
  const isUnchanged = live?.origin.content === content;
  const version = isUnchanged ? live.version : folder.nextVersion(now);
  const isCustom = by === 'editor' && resolve(sourceDir) !== COURSE_DIR;
  folder.recordOrigin(version, { ...identity, by, isCustom, content });
  if (!isUnchanged) folder.switchTo(version, [...jsonPieces({ ...course.pack, version })].join(''));
  return { version, status: isUnchanged ? 'unchanged' : 'published' };
}

/**
 * Compiles the course and gives it to the server that reads `dataDir`. Throws a CourseError, and
 * publishes nothing, if the compiler or `check` finds a mistake.
 */
export const publishCourse = async (options: PublishOptions & { check?: Check }) =>
  publish(prepare(options), 'editor', options.check);

/**
 * For a server that is starting. With nothing to serve, it publishes any course that compiles. It
 * replaces a live pack only with one that passes the checks that need no development dependency,
 * and never one that an editor published from elsewhere.
 */
export async function publishIfStale(options: PublishOptions): Promise<Publication> {
  const job = prepare(options);
  const { live } = job.folder;
  if (!live) return publish(job, 'server');

  const { version, origin } = live;
  if (origin.fingerprint === job.identity.fingerprint) return { version, status: 'unchanged' };
  if (origin.by !== 'server' && origin.source !== job.identity.source) {
    const reason =
      'The course was published from another source. content:publish would replace it.';
    return { version, status: 'kept', reason };
  }

  const { checkCourse } = await import('./checks/checkCourse');
  try {
    return await publish(job, 'server', course => checkCourse(course).findings);
  } catch (error) {
    if (!(error instanceof CourseError)) throw error;
    return { version, status: 'kept', reason: error.message };
  }
}
