import { CompiledQuery, type Kysely } from 'kysely';
import { setImmediate } from 'node:timers/promises';

/** Bounds how long one commit holds up everything else. */
const MAX_GROUP = 64;

const SAVEPOINT = CompiledQuery.raw('savepoint task');
const UNDO = CompiledQuery.raw('rollback to task');
const RELEASE = CompiledQuery.raw('release task');

interface Job<Schema> {
  /** Runs the task, and gives what will tell its caller once the commit is on the disk. */
  run: (transaction: Kysely<Schema>) => Promise<() => void>;
  reject: (error: unknown) => void;
}

/**
 * SQLite has one writer, which spends most of its time waiting for the disk. So tasks that arrive
 * together run one after another and share a commit. A task that fails undoes only its own writes.
 */
export class GroupCommit<Schema> {
  private readonly waiting: Job<Schema>[] = [];

  constructor(private readonly db: Kysely<Schema>) {}

  run<Result>(task: (transaction: Kysely<Schema>) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const run: Job<Schema>['run'] = async transaction => {
        try {
          const result = await task(transaction);
          return () => resolve(result);
        } catch (error) {
          await transaction.executeQuery(UNDO).catch(() => Promise.reject(error));
          return () => reject(error);
        }
      };
      if (this.waiting.push({ run, reject }) === 1) void this.gather();
    });
  }

  /** Lets the group grow for as long as each turn of the event loop adds to it. */
  private async gather(): Promise<void> {
    let size: number;
    do {
      size = this.waiting.length;
      await setImmediate();
    } while (size < this.waiting.length && this.waiting.length < MAX_GROUP);
    const jobs = this.waiting.splice(0, MAX_GROUP);
    if (this.waiting.length > 0) void this.gather();
    await this.commit(jobs);
  }

  private async commit(jobs: Job<Schema>[]): Promise<void> {
    const answers: (() => void)[] = [];
    try {
      await this.db.transaction().execute(async transaction => {
        for (const job of jobs) {
          await transaction.executeQuery(SAVEPOINT);
          answers.push(await job.run(transaction));
          await transaction.executeQuery(RELEASE);
        }
      });
    } catch (error) {
      return jobs.forEach(job => job.reject(error));
    }
    answers.forEach(answer => answer());
  }
}
