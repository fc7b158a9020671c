import { buildStale } from '../buildStale';
import type { Config } from '../config';
import { startServer, type ServerOptions } from '../startServer';
import { fail } from './fail';

/** Supervisors commonly kill a process ten seconds after they ask it to stop. */
const EXIT_DEADLINE_MS = 8000;

function giveUp(): never {
  console.error('The server stopped without waiting any longer for its database.');
  process.exit();
}

async function run(name: string, readSettings: () => Config, options?: ServerOptions) {
  const config = readSettings();
  await buildStale(config);
  const server = await startServer(config, options);

  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(giveUp, EXIT_DEADLINE_MS).unref();
      closing ??= server.close().catch(fail);
    });
  }
  const reachedAt = config.publicUrl ? `, for ${config.publicUrl.origin}` : '';
  console.log(`${name} is running at ${server.url}${reachedAt}`);
}

/** Builds what is stale and serves until it is told to stop. */
export const serve = (...args: Parameters<typeof run>): void => void run(...args).catch(fail);
