import type { FastifyInstance } from 'fastify';

import { profileRequestSchema } from '../../src/utils/contract/account';
import { statusRequestSchema } from '../../src/utils/contract/auth';
import type { Context } from '../context';
import { parseBody } from '../http/HttpError';
import { deleteAccount, statusOf } from './deletion';
import { changeProfile, readProfile } from './profiles';

export function addStatusRoute(app: FastifyInstance, context: Context): void {
  app.post('/auth/status', async ({ body }) => ({
    status: await statusOf(context, parseBody(statusRequestSchema, body).userId),
  }));
}

export function addAccountRoutes(app: FastifyInstance, context: Context): void {
  app.get('/me', async ({ caller }) => readProfile(context, caller.userId));
  app.put('/me', async ({ caller, body }) =>
    changeProfile(context, caller.userId, parseBody(profileRequestSchema, body)),
  );
  app.delete('/me', async ({ caller }, reply) => {
    await deleteAccount(context, caller.userId);
    return reply.code(204).send();
  });
}
