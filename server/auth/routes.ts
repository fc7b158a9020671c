import type { FastifyInstance } from 'fastify';

import {
  ceremonyAnswerSchema,
  ceremonyRequestSchema,
  keySchema,
  keySignInSchema,
  refreshRequestSchema,
  signOutRequestSchema,
} from '../../src/utils/contract/auth';
import { parseBody, signedOut } from '../http/HttpError';
import type { Caller, Identity, Sessions } from './Identity';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireCaller`. */
    caller: Caller;
  }
}

export function addSignInRoutes(app: FastifyInstance, identity: Identity): void {
  const { ceremonies, keys, sessions } = identity;
  app.post('/auth/passkey/options', async ({ body }) =>
    ceremonies.begin(parseBody(ceremonyRequestSchema, body).mode),
  );
  app.post('/auth/passkey/verify', async ({ body }) =>
    sessions.start(await ceremonies.finish(parseBody(ceremonyAnswerSchema, body))),
  );
  app.post('/auth/key/options', async () => ({ key: await keys.offer() }));
  app.post('/auth/key/verify', async ({ body }) =>
    sessions.start(await keys.signIn(parseBody(keySignInSchema, body))),
  );
}

export function addSessionRoutes(app: FastifyInstance, sessions: Sessions): void {
  app.post('/auth/refresh', async ({ body }) =>
    sessions.refresh(parseBody(refreshRequestSchema, body).refreshToken),
  );
  app.post('/auth/sign-out', async ({ body }, reply) => {
    await sessions.end(parseBody(signOutRequestSchema, body));
    return reply.code(204).send();
  });
}

/** Refuses a request to any route of this scope, before reading its body, unless it is signed in. */
export function requireCaller(scope: FastifyInstance, sessions: Sessions): void {
  scope.decorateRequest('caller');
  scope.addHook('onRequest', async request => {
    const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    if (!token) throw signedOut();
    request.caller = await sessions.authenticate(token);
  });
}

export function addCredentialRoutes(app: FastifyInstance, { ceremonies, keys }: Identity): void {
  app.post('/me/passkeys/options', async ({ caller }) => ceremonies.beginAdding(caller.userId));
  app.post('/me/passkeys', async ({ caller, body }, reply) => {
    await ceremonies.finishAdding(caller.userId, parseBody(ceremonyAnswerSchema, body));
    return reply.code(204).send();
  });
  app.get('/me/recovery-key', async ({ caller }) => ({ exists: await keys.exists(caller.userId) }));
  app.post('/me/recovery-key', async ({ caller }) => ({ key: await keys.show(caller.userId) }));
  app.put('/me/recovery-key', async ({ caller, body }, reply) => {
    await keys.keep(caller.userId, parseBody(keySchema, body).key);
    return reply.code(204).send();
  });
}
