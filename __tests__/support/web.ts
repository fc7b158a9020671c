import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Makes the production web build, for every server that this process or its children start. */
export function prepareWeb(): void {
  if (process.env.TEST_WEB_DIR) return;
  const dir = mkdtempSync(join(tmpdir(), 'stezhka-web-'));
  process.on('exit', () => rmSync(dir, { recursive: true, force: true }));
  execFileSync('npm', ['run', '-s', 'build:web', '--', '--outDir', dir, '--logLevel', 'warn'], {
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'inherit',
  });
  process.env.TEST_WEB_DIR = dir;
}
