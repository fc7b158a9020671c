import { ContentFolder } from '../../content/tools/publishing/ContentFolder';
import type { Context } from '../context';

/** The row of `secrets` that describes the course that devices were last given. */
const ROW = 'course';

interface Served {
  version: number;
  /** An editor published it with `--source`. */
  isCustom: boolean;
}

/**
 * Remembers in the database which course is served. The course itself is in a folder, which a
 * restored or shared database may be started without.
 */
export class ServedCourse {
  private readonly folder: ContentFolder;
  private recorded?: string;

  constructor(private readonly context: Context) {
    this.folder = new ContentFolder(context.config.contentDir);
  }

  /** Throws if the bundled course has taken the place of a custom one without anyone choosing so. */
  async checkAtStart(): Promise<void> {
    const last = await this.lastServed();
    if (last?.isCustom && this.folder.live?.origin.by === 'server') {
      throw new Error(
        [
          `Learners have a course that was published with --source, but ${this.context.config.contentDir} now holds the bundled one, which would replace it on every device.`,
          'To keep their course, restore that folder from a backup, or run "npm run content:publish -- --source DIR".',
          'To replace it on purpose, run "npm run content:publish".',
        ].join('\n  '),
      );
    }
    await this.record();
  }

  /** Stores which course the folder holds now. A failure is logged, and the next call tries again. */
  async record(): Promise<void> {
    const { db, log } = this.context;
    const { live } = this.folder;
    if (!live) return;
    const { version, isCustom } = live;
    const value = JSON.stringify({ version, isCustom } satisfies Served);
    if (value === this.recorded) return;
    try {
      const last = await this.lastServed();
      if (last && version < last.version) {
        log.warn(
          `The course goes back from version ${last.version} to ${version} on every device.`,
        );
      }
      await db.queries
        .insertInto('secrets')
        .values({ name: ROW, value })
        .onConflict(conflict => conflict.column('name').doUpdateSet({ value }))
        .execute();
      this.recorded = value;
    } catch (err) {
      log.error({ err }, 'The served course could not be recorded');
    }
  }

  private async lastServed(): Promise<Served | undefined> {
    const row = await this.context.db.queries
      .selectFrom('secrets')
      .select('value')
      .where('name', '=', ROW)
      .executeTakeFirst();
    return row && JSON.parse(row.value);
  }
}
