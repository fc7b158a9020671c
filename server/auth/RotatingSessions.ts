import type { Session } from '../../src/utils/contract/auth';
import type { Context } from '../context';
import type { Queries } from '../db/schema';
import { signedOut } from '../http/HttpError';
import { randomText, sha256 } from '../secrets';
import type { Caller, Sessions } from './Identity';
import type { Lineage, Tokens } from './Tokens';

const IDLE_LIFETIME_MS = 180 * 86_400_000;

const findSession = (queries: Queries, id: string) =>
  queries.selectFrom('sessions').select('id').where('id', '=', id).execute();

/** Sessions whose refresh token is replaced by the next generation at each use. */
export class RotatingSessions implements Sessions {
  constructor(
    private readonly context: Context,
    private readonly tokens: Tokens,
  ) {}

  async start(userId: string): Promise<Session> {
    const { db, now } = this.context;
    const family = randomText(32);
    await db.queries
      .insertInto('sessions')
      .values({ id: sha256(family), userId, generation: 0, expiresAt: now() + IDLE_LIFETIME_MS })
      .execute();
    return this.issue(userId, { family, generation: 0 });
  }

  /**
   * The token before the newest is answered again, since its reply may have been lost. One newer
   * than any on record is too: the database was restored. An older one was copied, and ends the session.
   */
  async refresh(refreshToken: string): Promise<Session> {
    const { db, now } = this.context;
    const lineage = this.tokens.readRefresh(refreshToken);
    if (!lineage) throw signedOut();
    const generation = lineage.generation + 1;
    const session = await db.queries
      .updateTable('sessions')
      .set({ generation, expiresAt: now() + IDLE_LIFETIME_MS })
      .where('id', '=', sha256(lineage.family))
      .where('generation', '<=', generation)
      .where('expiresAt', '>', now())
      .returning('userId')
      .executeTakeFirst();
    if (session) return this.issue(session.userId, { ...lineage, generation });
    await this.end(refreshToken);
    throw signedOut();
  }

  async end(refreshToken: string): Promise<void> {
    const lineage = this.tokens.readRefresh(refreshToken);
    if (!lineage) return;
    const { queries } = this.context.db;
    await queries.deleteFrom('sessions').where('id', '=', sha256(lineage.family)).execute();
  }

  /** Asks the database each time, so that a sign-out or a deletion holds at once. */
  async authenticate(accessToken: string): Promise<Caller> {
    const { db, now } = this.context;
    const caller = this.tokens.readAccess(accessToken, now());
    if (!caller) throw signedOut();
    const [session] = await findSession(db.queries, caller.sessionId);
    if (!session) throw signedOut();
    return caller;
  }

  private issue(userId: string, lineage: Lineage): Session {
    const caller = { userId, sessionId: sha256(lineage.family) };
    return {
      userId,
      accessToken: this.tokens.access(caller, this.context.now()),
      refreshToken: this.tokens.refresh(lineage),
    };
  }
}
