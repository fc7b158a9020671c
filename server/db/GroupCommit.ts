import { CompiledQuery, type Kysely } from 'kysely';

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
      if (this.waiting.push({ run, reject }) % MAX_GROUP === 1) setImmediate(() => this.commit());
    });
  }

  private async commit(): Promise<void> {
    const jobs = this.waiting.splice(0, MAX_GROUP);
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
