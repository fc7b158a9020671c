import { findUser } from '../account/profiles';
import type { Context } from '../context';
import type { Tables } from '../db/schema';
import { RecordLog } from '../sync/RecordLog';
import type { Fcm } from './Fcm';
import { dateIn, midnightAfter, nextReminderAfter, reminderOn } from './schedule';

const BATCH = 25;
const FIRST_RETRY_MS = 60_000;
export const MAX_TRIES = 6;

type Device = Tables['pushDevices'];

/**
 * A reminder that falls due is queued for each of the user's devices, and then sent. Each step is
 * claimed in the database first, so any number of instances can do this at once.
 */
export class Reminders {
  constructor(
    private readonly context: Context,
    private readonly fcm: Fcm,
  ) {}

  async sendDue(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const users = await this.dueUsers();
      for (const { id } of users) await this.queue(id);
      const devices = await this.dueDevices();
      const results = await Promise.allSettled(devices.map(device => this.send(device)));
      for (const result of results) if (result.status === 'rejected') throw result.reason;
      if (users.length < BATCH && devices.length < BATCH) return;
    }
  }

  private dueUsers() {
    const { db, now } = this.context;
    const due = db.queries.selectFrom('users').select('id').where('nextReminderAt', '<=', now());
    return due.orderBy('nextReminderAt').limit(BATCH).execute();
  }

  private dueDevices() {
    const { db, now } = this.context;
    const due = db.queries.selectFrom('pushDevices').selectAll().where('sendAt', '<=', now());
    return due.orderBy('sendAt').limit(BATCH).execute();
  }

  /** Only today's reminder is queued, however many days the server was away. */
  private queue(userId: string): Promise<void> {
    return this.context.db.forUser(userId, async queries => {
      const now = this.context.now();
      const user = await findUser(queries, userId);
      if (!user || (user.nextReminderAt ?? Infinity) > now) return;

      const today = dateIn(user.timezone, now);
      let { remindedOn } = user;
      if ((reminderOn(today, user) ?? Infinity) <= now) {
        const { numUpdatedRows } = await queries
          .updateTable('pushDevices')
          .set({ sendAt: now, sendFor: today, failures: 0 })
          .where('userId', '=', userId)
          .executeTakeFirstOrThrow();
        if (numUpdatedRows > 0) remindedOn = today;
      }
      await queries
        .updateTable('users')
        .set({ remindedOn, nextReminderAt: nextReminderAfter(now, user) })
        .where('id', '=', userId)
        .execute();
    });
  }

  private async send(device: Device): Promise<void> {
    const { db, log, now } = this.context;
    const claim = this.update(device).set({ sendAt: null }).where('sendAt', '=', device.sendAt);
    const claimed = await claim.returning('sessionId').executeTakeFirst();
    const expiresAt = claimed && (await this.expiryIfWanted(device));
    if (!expiresAt) return;

    const outcome = await this.fcm.remind(device.token, expiresAt);
    if (outcome.kind === 'sent') return;
    if (outcome.kind === 'deadToken') {
      await db.queries
        .deleteFrom('pushDevices')
        .where('tokenHash', '=', device.tokenHash)
        .execute();
      return;
    }
    log.warn({ reason: outcome.reason }, 'A reminder was not sent');
    if (outcome.kind === 'abandon') return;

    const failures = device.failures + 1;
    const backoff = Math.round(FIRST_RETRY_MS * 2 ** device.failures * (1 + Math.random() / 2));
    const sendAt = Math.max(now() + backoff, outcome.notBefore ?? 0);
    if (failures < MAX_TRIES && sendAt < expiresAt) {
      await this.update(device).set({ sendAt, failures }).execute();
    }
  }

  /** Local midnight, unless the day is over, has XP, or the user has turned reminders off. */
  private async expiryIfWanted({ userId, sendFor }: Device): Promise<number | undefined> {
    const { db, now } = this.context;
    const user = await findUser(db.queries, userId);
    if (!user?.reminderTime || sendFor !== dateIn(user.timezone, now())) return undefined;
    const log = await RecordLog.open(db.queries, userId);
    const hasStudied = await log.hasXpOn(sendFor);
    return hasStudied ? undefined : midnightAfter(sendFor, user.timezone);
  }

  private update({ sessionId }: Device) {
    return this.context.db.queries.updateTable('pushDevices').where('sessionId', '=', sessionId);
  }
}
