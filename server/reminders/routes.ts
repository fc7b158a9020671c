import type { FastifyInstance } from 'fastify';

import { pushRegistrationSchema } from '../../src/utils/contract/account';
import type { Caller } from '../auth/Identity';
import type { Context } from '../context';
import { HttpError, parseBody } from '../http/HttpError';
import { sha256 } from '../secrets';

/** A token names an installation, so it leaves whichever session had it before. */
function register({ db }: Context, caller: Caller, token: string): Promise<void> {
  // A token may be longer than PostgreSQL can index.
  const tokenHash = sha256(token);
  const registration = { ...caller, token, tokenHash, sendAt: null, sendFor: null, failures: 0 };
  return db.forUser(caller.userId, async queries => {
    await queries
      .deleteFrom('pushDevices')
      .where('sessionId', '=', caller.sessionId)
      .where('tokenHash', '!=', tokenHash)
      .execute();
    await queries
      .insertInto('pushDevices')
      .values(registration)
      .onConflict(conflict =>
        conflict
          .column('tokenHash')
          .doUpdateSet(registration)
          .where('pushDevices.sessionId', '!=', caller.sessionId),
      )
      .execute();
  });
}

export function addPushRoutes(app: FastifyInstance, context: Context): void {
  app.put('/me/push', async ({ caller, body }, reply) => {
    if (!context.config.firebase) {
      throw new HttpError(409, 'Reminders are not set up on this server.');
    }
    const { fcmToken } = parseBody(pushRegistrationSchema, body);
    if (!/^[!-~]+$/.test(fcmToken)) throw new HttpError(400, 'fcmToken: Expected an FCM token');
    await register(context, caller, fcmToken);
    return reply.code(204).send();
  });
  app.delete('/me/push', async ({ caller }, reply) => {
    const { queries } = context.db;
    await queries.deleteFrom('pushDevices').where('sessionId', '=', caller.sessionId).execute();
    return reply.code(204).send();
  });
}
