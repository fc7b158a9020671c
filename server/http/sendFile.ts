import type { FastifyReply } from 'fastify';

/** `forever` suits a file whose name changes with its content. Any other is checked at each use. */
export type Caching = 'forever' | 'revalidate';

/** Sends a file, or its .br or .gz twin, with an ETag and ranges. A missing one is a 404. */
export function sendFile(reply: FastifyReply, folder: string, name: string, caching: Caching) {
  const lifetime =
    caching === 'forever' ? { maxAge: '1y', immutable: true } : { cacheControl: false };
  return reply
    .headers({ vary: 'Accept-Encoding', 'cache-control': 'no-cache' })
    .sendFile(name, folder, lifetime);
}
