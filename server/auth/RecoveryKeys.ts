import { customAlphabet } from 'nanoid';

import { KEY_ALPHABET, KEY_LENGTH } from '../../src/utils/account/recoveryKey';
import type { KeySignIn } from '../../src/utils/contract/auth';
import { newUser } from '../account/profiles';
import type { Context } from '../context';
import type { Queries } from '../db/schema';
import { HttpError } from '../http/HttpError';
import { sha256 } from '../secrets';

/** A new learner has this long to write their key down and say so. */
const OFFER_LIFETIME_MS = 86_400_000;

const randomKey = customAlphabet(KEY_ALPHABET, KEY_LENGTH);

const findKey = (queries: Queries, hash: string) =>
  queries.selectFrom('recoveryKeys').selectAll().where('hash', '=', hash).executeTakeFirst();

/**
 * Each change takes two steps: the server shows a key, and the learner sends it back. Nothing
 * depends on a key until the second step, which can be repeated, so a lost reply does no harm.
 * A key is too random to guess, so a plain hash protects it.
 */
export class RecoveryKeys {
  constructor(
    private readonly context: Context,
    private readonly newUserId: () => string,
  ) {}

  /** Gives a key whose first sign-in makes an account. */
  async offer(): Promise<string> {
    const { db, now } = this.context;
    const key = randomKey();
    await db.queries
      .insertInto('ceremonies')
      .values({
        id: sha256(key),
        purpose: 'createWithKey',
        ownerId: this.newUserId(),
        challenge: '',
        expiresAt: now() + OFFER_LIFETIME_MS,
      })
      .execute();
    return key;
  }

  /** Gives the id of the key's user. */
  async signIn({ key, profile }: KeySignIn): Promise<string> {
    const hash = sha256(key);
    await this.createOfferedAccount(hash, profile);
    const known = await findKey(this.context.db.queries, hash);
    if (!known) {
      throw new HttpError(401, 'That key has no account here. Check it, or use a newer one.');
    }
    if (known.state === 'shown') await this.keep(known.userId, key);
    return known.userId;
  }

  async exists(userId: string): Promise<boolean> {
    const kept = await this.context.db.queries
      .selectFrom('recoveryKeys')
      .select('hash')
      .where('userId', '=', userId)
      .where('state', '=', 'kept')
      .executeTakeFirst();
    return kept !== undefined;
  }

  /** Gives a new key, which works at once beside the one that the learner has kept. */
  async show(userId: string): Promise<string> {
    const key = randomKey();
    await this.context.db.forUser(userId, async queries => {
      await queries
        .deleteFrom('recoveryKeys')
        .where('userId', '=', userId)
        .where('state', '=', 'shown')
        .execute();
      await queries
        .insertInto('recoveryKeys')
        .values({ hash: sha256(key), userId, state: 'shown' })
        .execute();
    });
    return key;
  }

  /** Makes a key that was shown the account's only one. */
  keep(userId: string, key: string): Promise<void> {
    const hash = sha256(key);
    return this.context.db.forUser(userId, async queries => {
      if ((await findKey(queries, hash))?.userId !== userId) {
        throw new HttpError(409, 'A newer key has replaced this one. Go back and make another.');
      }
      await queries.deleteFrom('recoveryKeys').where('userId', '=', userId).execute();
      await queries.insertInto('recoveryKeys').values({ hash, userId, state: 'kept' }).execute();
    });
  }

  private async createOfferedAccount(hash: string, profile: KeySignIn['profile']): Promise<void> {
    const { db, now } = this.context;
    const offer = await db.queries
      .selectFrom('ceremonies')
      .select('ownerId')
      .where('id', '=', hash)
      .where('purpose', '=', 'createWithKey')
      .where('expiresAt', '>', now())
      .executeTakeFirst();
    const userId = offer?.ownerId;
    if (!userId) return;
    await db.forUser(userId, async queries => {
      const taken = await queries
        .deleteFrom('ceremonies')
        .where('id', '=', hash)
        .returning('id')
        .executeTakeFirst();
      if (!taken) return;
      // The stand-in's one learner may exist already.
      await queries
        .insertInto('users')
        .values(newUser(userId, now(), profile))
        .onConflict(conflict => conflict.doNothing())
        .execute();
      await queries.insertInto('recoveryKeys').values({ hash, userId, state: 'kept' }).execute();
    });
  }
}
