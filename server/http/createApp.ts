import rateLimit from '@fastify/rate-limit';
import fastifyStatic from '@fastify/static';
import fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import helmet from 'helmet';

import type { Config } from '../config';
import { HttpError } from './HttpError';
import { trustedProxies, warnOfProxyMismatch } from './proxies';
import { securityHeaders } from './securityHeaders';
import { sendError } from './sendError';

const BODY_LIMIT = 64 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
/** Longer than any id, so that a long one is answered by its route. */
const MAX_PARAM_LENGTH = 256;

/** Fastify with what every route shares: headers, limits, errors and logs. */
export async function createApp(config: Config): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: BODY_LIMIT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PARAM_LENGTH },
    trustProxy: trustedProxies(config),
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
  app.addHook('onRequest', ({ headers }, reply, done) => {
    // Some clients name a type on every request, and Fastify would refuse a DELETE for its empty JSON.
    const hasBody = Number(headers['content-length']) > 0 || headers['transfer-encoding'];
    if (!hasBody) delete headers['content-type'];
    reply.header('cache-control', 'no-store');
    done();
  });
  warnOfProxyMismatch(app, config);

  // Fastify's own plugin would work the headers out again for every request.
  const secure = helmet(securityHeaders(config));
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, () => done()));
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
