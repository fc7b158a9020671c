import type { FastifyError, FastifyReply } from 'fastify';

import { HttpError, signedOut } from './HttpError';

type Failure = Error & Partial<Pick<HttpError, 'statusCode' | 'headers'>>;

/** Failures that have a plainer meaning than their own message, by code. */
const MEANINGS: Record<string, (reply: FastifyReply) => HttpError> = {
  // A foreign key fails when the caller's account or session has gone during the request.
  SQLITE_CONSTRAINT_FOREIGNKEY: signedOut,
  '23503': signedOut,
  FST_ERR_CTP_INVALID_MEDIA_TYPE: () => new HttpError(415, 'Send the body as application/json.'),
  FST_ERR_CTP_BODY_TOO_LARGE: ({ routeOptions }) =>
    new HttpError(413, `The request is too large. The limit is ${routeOptions.bodyLimit} bytes.`),
};

/** Every error is `{ message }`. One that nobody foresaw is logged, and tells the caller nothing. */
export function sendError(failure: FastifyError, reply: FastifyReply): FastifyReply {
  const error: Failure = MEANINGS[failure.code]?.(reply) ?? failure;
  const status = error.statusCode ?? 500;
  const isForeseen = status < 500 || error instanceof HttpError;
  if (!isForeseen) reply.log.error({ err: error }, 'A request failed');
  return reply
    .code(status)
    .headers({ ...error.headers, 'cache-control': 'no-store' })
    .send({ message: isForeseen ? error.message : 'Something went wrong on our side.' });
}
