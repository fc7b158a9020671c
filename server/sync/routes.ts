import type { FastifyInstance } from 'fastify';

import { syncRequestSchema } from '../../src/utils/contract/sync';
import type { Context } from '../context';
import { parseBody } from '../http/HttpError';
import { sync } from './sync';

/** Fits a full page of the longest records. */
const BODY_LIMIT = 2.5 * 1024 * 1024;

export function addSyncRoute(app: FastifyInstance, context: Context): void {
  app.put('/me/progress', { bodyLimit: BODY_LIMIT }, async ({ caller, body }) =>
    sync(context, caller.userId, parseBody(syncRequestSchema, body)),
  );
}
