import { randomUUID } from 'node:crypto';

import type { Ceremony, CeremonyAnswer, CeremonyMode } from '../../src/utils/contract/auth';
import { newUser } from '../account/profiles';
import type { Context } from '../context';
import type { Queries, Tables } from '../db/schema';
import { HttpError } from '../http/HttpError';
import { randomText, sha256 } from '../secrets';
import type { Ceremonies } from './Identity';
import { CEREMONY_LIFETIME_MS, CREDENTIAL_ID, RelyingParty } from './RelyingParty';

export const MAX_PASSKEYS = 20;

type Purpose = Tables['ceremonies']['purpose'];

const expired = () => new HttpError(400, 'That passkey request has expired. Try again.');

const passkeysOf = (queries: Queries, userId: string) =>
  queries.selectFrom('passkeys').select('id').where('userId', '=', userId).execute();

function requireBelowLimit(passkeys: unknown[]): void {
  if (passkeys.length < MAX_PASSKEYS) return;
  throw new HttpError(409, `An account can have ${MAX_PASSKEYS} passkeys at most.`);
}

async function savePasskey(queries: Queries, passkey: Tables['passkeys']): Promise<void> {
  const saved = await queries
    .insertInto('passkeys')
    .values(passkey)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!saved) throw new HttpError(409, 'That passkey is already in use. Sign in with it.');
}

export class PasskeyCeremonies implements Ceremonies {
  private readonly party: RelyingParty;

  constructor(private readonly context: Context) {
    this.party = new RelyingParty(context);
  }

  async begin(mode: CeremonyMode): Promise<Ceremony> {
    if (mode === 'signIn') return this.open(mode, null, await this.party.requestOptions());
    const userId = randomUUID();
    const options = await this.party.creationOptions(userId, []);
    return { ...(await this.open(mode, userId, options)), userId };
  }

  async finish({ ceremonyId, credential, profile }: CeremonyAnswer): Promise<string> {
    const { db, now } = this.context;
    const { challenge, ownerId } = await this.take(ceremonyId, ['create', 'signIn']);
    if (ownerId === null) return this.signIn(credential, challenge);

    const passkey = await this.party.verifyCreation(credential, challenge);
    await db.forUser(ownerId, async queries => {
      await queries
        .insertInto('users')
        .values(newUser(ownerId, now(), profile))
        .execute();
      await savePasskey(queries, { ...passkey, userId: ownerId });
    });
    return ownerId;
  }

  async beginAdding(userId: string): Promise<Ceremony> {
    const known = await passkeysOf(this.context.db.queries, userId);
    requireBelowLimit(known);
    const ids = known.map(({ id }) => id);
    return this.open('add', userId, await this.party.creationOptions(userId, ids));
  }

  async finishAdding(userId: string, { ceremonyId, credential }: CeremonyAnswer): Promise<void> {
    const { challenge, ownerId } = await this.take(ceremonyId, ['add']);
    if (ownerId !== userId) throw expired();
    const passkey = await this.party.verifyCreation(credential, challenge);
    await this.context.db.forUser(userId, async queries => {
      requireBelowLimit(await passkeysOf(queries, userId));
      await savePasskey(queries, { ...passkey, userId });
    });
  }

  private async signIn(credential: CeremonyAnswer['credential'], challenge: string) {
    const { queries } = this.context.db;
    if (!credential || !CREDENTIAL_ID.test(credential.id)) {
      throw new HttpError(400, 'The request has no passkey.');
    }
    const passkey = await queries
      .selectFrom('passkeys')
      .selectAll()
      .where('id', '=', credential.id)
      .executeTakeFirst();
    if (!passkey) {
      throw new HttpError(401, 'That passkey has no account here. Try another, or create one.');
    }
    const counter = await this.party.verifyAssertion(credential, challenge, passkey);
    await queries
      .updateTable('passkeys')
      .set({ counter })
      .where('id', '=', passkey.id)
      .where('counter', '<', counter)
      .execute();
    return passkey.userId;
  }

  private async open(purpose: Purpose, ownerId: string | null, options: { challenge: string }) {
    const { db, now } = this.context;
    const ceremonyId = randomText(24);
    const expiresAt = now() + CEREMONY_LIFETIME_MS;
    await db.queries
      .insertInto('ceremonies')
      .values({ id: sha256(ceremonyId), purpose, ownerId, challenge: options.challenge, expiresAt })
      .execute();
    return { ceremonyId, options };
  }

  /** Deletes as it reads, so that each challenge is answered once on all instances together. */
  private async take(ceremonyId: string, purposes: Purpose[]) {
    const { db, now } = this.context;
    return db.queries
      .deleteFrom('ceremonies')
      .where('id', '=', sha256(ceremonyId))
      .where('purpose', 'in', purposes)
      .where('expiresAt', '>', now())
      .returning(['challenge', 'ownerId'])
      .executeTakeFirstOrThrow(expired);
  }
}
