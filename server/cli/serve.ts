import { buildStale } from '../buildStale';
import type { Config } from '../config';
import { startServer, type ServerOptions } from '../startServer';
import { fail } from './fail';

async function run(name: string, readSettings: () => Config, options?: ServerOptions) {
  const config = readSettings();
  await buildStale(config);
  const server = await startServer(config, options);

  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= server.close().catch(fail)));
  }
  const reachedAt = config.publicUrl ? `, for ${config.publicUrl.origin}` : '';
  console.log(`${name} is running at ${server.url}${reachedAt}`);
}

/** Builds what is stale and serves until it is told to stop. */
export const serve = (...args: Parameters<typeof run>): void => void run(...args).catch(fail);
