import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastifyStatic from '@fastify/static';
import fastify, { type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';

import type { Config } from '../config';
import { HttpError, signedOut } from './HttpError';
import { securityHeaders } from './securityHeaders';

const BODY_LIMIT = 64 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
/** Longer than any id, so that a long one is answered by its route. */
const MAX_PARAM_LENGTH = 256;

/** A foreign key fails when the caller's account or session has gone during the request. */
const FOREIGN_KEY_CODES = ['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'];

function sendError(failure: FastifyError, reply: FastifyReply): FastifyReply {
  const error = FOREIGN_KEY_CODES.includes(failure.code) ? signedOut() : failure;
  const status = error.statusCode ?? 500;
  const isExpected = status < 500 || error instanceof HttpError;
  if (!isExpected) reply.log.error({ err: error }, 'A request failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  return reply
    .code(status)
    .header('cache-control', 'no-store')
    .send({ message: isExpected ? error.message : 'Something went wrong on our side.' });
}

/** Fastify with what every route shares: headers, limits, errors and logs. */
export async function createApp(config: Config): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: BODY_LIMIT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PARAM_LENGTH },
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: (error, _request, reply) => sendError(error, reply),
    logger: {
      level: config.logLevel,
      // Headers, query strings and the details of database errors can all hold tokens.
      serializers: {
        req: ({ method, url }) => ({ method, url: url.split('?')[0] }),
        err: ({ name, message, stack = '' }) => ({ type: name, message, stack }),
      },
    },
  });
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler<FastifyError>((error, _request, reply) => sendError(error, reply));
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'There is nothing at this address.');
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  await app.register(helmet, securityHeaders(config));
  await app.register(fastifyStatic, { serve: false, preCompressed: true, index: false });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { after }) =>
      new HttpError(429, `Too many requests. Try again in ${after}.`),
  });
  return app;
}

/** Adds routes that share an allowance of requests a minute from each address. */
export const addLimited = (
  app: FastifyInstance,
  max: number,
  addRoutes: (scope: FastifyInstance) => void,
) =>
  app.register(async scope => {
    scope.addHook('onRequest', app.rateLimit({ max, timeWindow: '1 minute' }));
    addRoutes(scope);
  });
