import type { AccountStatus } from '../../src/utils/contract/auth';
import type { Context } from '../context';
import { sha256 } from '../secrets';
import { findUser } from './profiles';

/** Erases the user's rows. Only a hash of their id stays, for `statusOf`. */
export const deleteAccount = ({ db }: Context, userId: string): Promise<void> =>
  db.eraseUser(userId, async queries => {
    await queries.deleteFrom('ceremonies').where('ownerId', '=', userId).execute();
    await queries.deleteFrom('users').where('id', '=', userId).execute();
    await queries
      .insertInto('deletedAccounts')
      .values({ hash: sha256(userId) })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });

/**
 * Tells a device whose session has ended what became of its account. The id is the proof: it is
 * random, only the account's own devices are given it, and it outlasts their tokens.
 */
export async function statusOf({ db }: Context, userId: string): Promise<AccountStatus> {
  if (await findUser(db.queries, userId)) return 'active';
  const deleted = await db.queries
    .selectFrom('deletedAccounts')
    .select('hash')
    .where('hash', '=', sha256(userId))
    .executeTakeFirst();
  return deleted ? 'deleted' : 'lost';
}
