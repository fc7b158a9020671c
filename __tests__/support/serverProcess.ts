import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

import { scratchSettings } from './serverSettings';

const PROJECT_DIR = resolve(__dirname, '../..');

/**
 * Runs `npm start`'s command (or the stand-in's) as a process of its own, on SQLite unless `env` has
 * a DATABASE_URL. Give it WEB_DIR and CONTENT_DIR to serve something, or '' to have them built.
 */
export async function spawnServer({ env: overrides = {}, standin = false } = {}) {
  const { env, remove } = scratchSettings(overrides);
  const entry = `server/cli/${standin ? 'standin' : 'start'}.ts`;
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    cwd: PROJECT_DIR,
    env: { PATH: process.env.PATH, ...env },
  });
  const exited = once(child, 'close').finally(remove);
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const read = (chunk: Buffer) => {
      output += chunk;
      const [, address] = /running at (http:\/\/localhost:\d+)\D/.exec(output) ?? [];
      if (address) resolve(address);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(
      ([code]) => reject(new Error(`The server exited with ${code}:\n${output}`)),
      reject,
    );
  });
  return {
    url,
    origin: env.PUBLIC_URL ?? url,
    env,
    output: () => output,
    /** Gives the exit code. */
    async close(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
