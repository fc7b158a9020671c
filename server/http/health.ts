import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { Context } from '../context';
import { randomText } from '../secrets';
import { HttpError } from './HttpError';

/** However often /health is asked, it makes one trial write in this time. */
const TRIAL_EVERY_MS = 5000;
const SMALL_TRIAL_BYTES = 16;
/** A full disk may still have room for a small write, so recovery takes one as large as a big sync. */
const LARGE_TRIAL_BYTES = 512 * 1024;

/** SQLite's and PostgreSQL's codes for storage that is full, failing or read-only. */
const STORAGE_FAULT = /^(SQLITE_(FULL|IOERR|READONLY|CORRUPT|CANTOPEN)|53100$|58030$|25006$)/;

/** Whether the database takes writes, judged by learners' failed requests and by trial writes. */
class WriteMonitor {
  private latest = { at: -Infinity, canWrite: Promise.resolve(true) };

  constructor(private readonly context: Context) {}

  noteFailure(): void {
    this.latest = { at: this.context.now(), canWrite: Promise.resolve(false) };
  }

  canWrite(): Promise<boolean> {
    const now = this.context.now();
    // The clock may have been set back.
    if (Math.abs(now - this.latest.at) >= TRIAL_EVERY_MS) {
      const canWrite = this.latest.canWrite.then(could =>
        this.tryWrite(could ? SMALL_TRIAL_BYTES : LARGE_TRIAL_BYTES),
      );
      this.latest = { at: now, canWrite };
    }
    return this.latest.canWrite;
  }

  private async tryWrite(bytes: number): Promise<boolean> {
    const row = { name: `trial-${randomText(8)}`, value: randomText(bytes) };
    try {
      await this.context.db.queries.transaction().execute(async transaction => {
        await transaction.insertInto('secrets').values(row).execute();
        await transaction.deleteFrom('secrets').where('name', '=', row.name).execute();
      });
      return true;
    } catch (err) {
      this.context.log.error({ err }, 'The health check could not write to the database');
      return false;
    }
  }
}

/** Watches all of the app's routes for failed writes, and gives the handler of `GET /health`. */
export function watchHealth(app: FastifyInstance, context: Context) {
  const monitor = new WriteMonitor(context);
  app.addHook('onError', async (_request, _reply, { code }) => {
    if (STORAGE_FAULT.test(code)) monitor.noteFailure();
  });

  return async () => {
    await sql`select 1`.execute(context.db.queries).catch(() => {
      throw new HttpError(503, 'The database cannot be reached.');
    });
    if (await monitor.canWrite()) return { status: 'ok' };
    throw new HttpError(503, 'The database cannot be written to. Its disk may be full.');
  };
}
