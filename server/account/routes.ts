import type { FastifyInstance } from 'fastify';

import { profileChangeSchema } from '../../src/utils/contract/account';
import type { Context } from '../context';
import { parseBody } from '../http/HttpError';
import { changeProfile, deleteAccount, readProfile } from './profiles';

export function addAccountRoutes(app: FastifyInstance, context: Context): void {
  app.get('/me', async ({ caller }) => readProfile(context, caller.userId));
  app.put('/me', async ({ caller, body }) =>
    changeProfile(context, caller.userId, parseBody(profileChangeSchema, body)),
  );
  app.delete('/me', async ({ caller }, reply) => {
    await deleteAccount(context, caller.userId);
    return reply.code(204).send();
  });
}
