import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';

import type { Identity } from './auth/Identity';
import { passkeyIdentity } from './auth/passkeyIdentity';
import { Chores } from './Chores';
import type { Config } from './config';
import type { Context } from './context';
import { refuseUnmovedAccounts } from './db/moveToPostgres';
import { openPostgres } from './db/postgres';
import { openSqlite } from './db/sqlite';
import { createApp } from './http/createApp';
import { addRoutes } from './routes';

/** How long a shutdown waits for requests that are under way. */
const GRACE_MS = 5000;
const DRAIN_EVERY_MS = 50;

export interface ServerOptions {
  now?: () => number;
  /** Replaces passkeys. No setting leads here: only the stand-in's own command passes it. */
  createIdentity?: (context: Context, app: FastifyInstance) => Promise<Identity>;
}

export interface Server {
  /** `http://localhost:<port>` */
  url: string;
  context: Context;
  chores: Chores;
  close(): Promise<void>;
}

/** Serves the folders that the settings name, as they are. It builds nothing. */
export async function startServer(config: Config, options: ServerOptions = {}): Promise<Server> {
  const { now = Date.now, createIdentity = passkeyIdentity } = options;
  const app = await createApp(config);
  const db = await (config.databaseUrl
    ? openPostgres(config.databaseUrl, err => app.log.warn({ err }, 'A database connection broke'))
    : openSqlite(config.dataDir));

  let url = 'http://localhost';
  const publicUrl = () => config.publicUrl ?? new URL(url);
  const context: Context = { config, db, log: app.log, now, publicUrl };
  const chores = new Chores(context);

  async function close(): Promise<void> {
    const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    const drain = setInterval(() => app.server.closeIdleConnections(), DRAIN_EVERY_MS);
    await Promise.all([app.close(), chores.stop()]);
    clearInterval(drain);
    clearTimeout(deadline);
    await db.queries.destroy();
  }

  try {
    if (config.databaseUrl) await refuseUnmovedAccounts(config.dataDir, db.queries);
    addRoutes(app, context, await createIdentity(context, app));
    await app.listen({ port: config.port, host: config.host });
  } catch (error) {
    await close();
    throw error;
  }
  url = `http://localhost:${(app.server.address() as AddressInfo).port}`;
  chores.start();
  return { url, context, chores, close };
}
