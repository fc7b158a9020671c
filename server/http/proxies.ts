import type { FastifyInstance } from 'fastify';

import type { Config } from '../config';

/** Fastify's `trustProxy`: whom to believe about `X-Forwarded-For`. */
export function trustedProxies({ trustedProxies: named, hasLocalProxy }: Config) {
  if (named.length > 0) return named;
  // Only the last address is the proxy's own word. A client can write any that come before it.
  return hasLocalProxy && ((_address: string, hop: number) => hop === 0);
}

/** Warns once if the proxy and the settings disagree, which makes learners share rate limits. */
export function warnOfProxyMismatch(app: FastifyInstance, config: Config): void {
  const expectsProxy = Boolean(trustedProxies(config));
  const warning = expectsProxy
    ? 'A request came with no X-Forwarded-For. Have your proxy add the client address to it.'
    : 'A request came through a proxy. If it is yours, name it in TRUST_PROXY.';
  let hasWarned = false;
  app.addHook('onRequest', ({ headers, url }, _reply, done) => {
    // A supervisor asks /health directly.
    if (!hasWarned && Boolean(headers['x-forwarded-for']) !== expectsProxy && url !== '/health') {
      hasWarned = true;
      app.log.warn(warning);
    }
    done();
  });
}
