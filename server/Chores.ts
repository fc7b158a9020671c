import { forgetExpired } from './auth/passkeyIdentity';
import type { Context } from './context';
import { Fcm } from './reminders/Fcm';
import { Reminders } from './reminders/Reminders';

const INTERVAL_MS = 15_000;

/** What the server does unasked: it sends reminders, and removes expired and deleted data. */
export class Chores {
  private readonly reminders?: Reminders;
  private readonly stopping = new AbortController();
  private round = Promise.resolve();
  private timer?: NodeJS.Timeout;

  constructor(private readonly context: Context) {
    const { firebase } = context.config;
    this.reminders = firebase && new Reminders(context, new Fcm(firebase, context.now));
  }

  start(): void {
    this.timer = setTimeout(async () => {
      await this.run();
      if (!this.stopping.signal.aborted) this.start();
    }, INTERVAL_MS);
  }

  /** One round, after any that is under way. A failure is logged, and left to the next. */
  run(): Promise<void> {
    this.round = this.round
      .then(() => forgetExpired(this.context))
      .then(() => this.reminders?.sendDue(this.stopping.signal))
      .then(() => this.context.db.scrub())
      .catch((err: unknown) => this.context.log.error({ err }, 'Background work failed'));
    return this.round;
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    clearTimeout(this.timer);
    await this.round;
  }
}
