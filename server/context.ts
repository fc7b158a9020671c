import type { FastifyBaseLogger } from 'fastify';

import type { Config } from './config';
import type { Database } from './db/schema';

/** What every part of a running server shares. */
export interface Context {
  config: Config;
  db: Database;
  log: FastifyBaseLogger;
  now: () => number;
  /** The address at which people reach this server. Known once it listens. */
  publicUrl: () => URL;
}
