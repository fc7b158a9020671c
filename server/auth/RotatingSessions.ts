import type { Session, SignOutRequest } from '../../src/utils/contract/auth';
import type { Context } from '../context';
import type { Queries } from '../db/schema';
import { signedOut } from '../http/HttpError';
import { randomText, sha256 } from '../secrets';
import type { Caller, Sessions } from './Identity';
import type { Lineage, Tokens } from './Tokens';

export const MAX_SESSIONS = 50;
const IDLE_LIFETIME_MS = 180 * 86_400_000;

const findSession = (queries: Queries, id: string) =>
  queries.selectFrom('sessions').select('id').where('id', '=', id).execute();

/** Sessions whose refresh token is replaced by the next generation at each use. */
export class RotatingSessions implements Sessions {
  constructor(
    private readonly context: Context,
    private readonly tokens: Tokens,
  ) {}

  /** Past the limit, the session that has been idle longest ends, so nobody is locked out. */
  async start(userId: string): Promise<Session> {
    const { db, now } = this.context;
    const family = randomText(32);
    await db.forUser(userId, async queries => {
      const latest = queries
        .selectFrom('sessions')
        .select('id')
        .where('userId', '=', userId)
        .orderBy('expiresAt', 'desc')
        .limit(MAX_SESSIONS - 1);
      await queries
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .where('id', 'not in', latest)
        .execute();
      await queries
        .insertInto('sessions')
        .values({ id: sha256(family), userId, generation: 0, expiresAt: now() + IDLE_LIFETIME_MS })
        .execute();
    });
    return this.issue(userId, { family, generation: 0 });
  }

  /**
   * Accepts the token before the newest too, since its reply may have been lost, and a token newer
   * than any on record, since the database may have been restored. An older token must be a stolen
   * copy, and ends the session.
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
    await this.end({ refreshToken });
    throw signedOut();
  }

  async end(request: SignOutRequest): Promise<void> {
    const id = 'sessionId' in request ? request.sessionId : this.sessionIdOf(request.refreshToken);
    if (id) await this.context.db.queries.deleteFrom('sessions').where('id', '=', id).execute();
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

  private sessionIdOf(refreshToken: string): string | undefined {
    const lineage = this.tokens.readRefresh(refreshToken);
    return lineage && sha256(lineage.family);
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
