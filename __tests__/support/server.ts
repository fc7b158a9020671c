import { readConfig } from '../../server/config';
import { readStandinConfig, STANDIN } from '../../server/standin/standin';
import { startServer } from '../../server/startServer';
import { request } from './serverClient';
import { createDatabase } from './serverDatabase';
import { scratchSettings } from './serverSettings';

export { answerCeremony, bodyOf, request, signIn, signUp } from './serverClient';
export { ENGINES } from './serverDatabase';
export { spawnServer } from './serverProcess';
export { writeFiles } from './serverSettings';

/**
 * The real server in this process, on a free port with data of its own. `env` takes any setting,
 * such as WEB_DIR and CONTENT_DIR, and `now` is its clock.
 */
export async function startTestServer({ engine = 'sqlite', env: overrides, now, standin } = {}) {
  const database = await createDatabase(engine);
  const { env, remove } = scratchSettings({ LOG_LEVEL: 'error', ...database.env, ...overrides });
  const server = await (standin
    ? startServer(readStandinConfig(env), { ...STANDIN, now })
    : startServer(readConfig(env), { now }));
  return {
    url: server.url,
    /** What an authenticator must sign. */
    origin: env.PUBLIC_URL ?? server.url,
    env,
    database,
    queries: server.context.db.queries,
    request: (method, path, options) => request(server.url, method, path, options),
    /** Does now what the server does every few seconds, such as sending reminders. */
    runChores: () => server.chores.run(),
    async close() {
      await server.close();
      await database.drop();
      remove();
    },
  };
}
