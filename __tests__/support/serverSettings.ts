import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

export const UNLIMITED = '1000000000';

export function writeFiles(folder: string, files: Record<string, string>) {
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }
}

/** Settings for a server on a free port with a new folder, a blank page and an empty course. */
export function scratchSettings(env: Record<string, string> = {}) {
  const root = mkdtempSync(join(tmpdir(), 'stezhka-'));
  writeFiles(root, {
    'web/index.html': '<!doctype html><title>Stezhka</title>',
    'content/manifest.json': JSON.stringify({ version: 1, packUrl: '/content/packs/1.json' }),
  });
  return {
    env: {
      PORT: '0',
      DATA_DIR: join(root, 'data'),
      WEB_DIR: join(root, 'web'),
      CONTENT_DIR: join(root, 'content'),
      RATE_LIMIT_FILES: UNLIMITED,
      RATE_LIMIT_API: UNLIMITED,
      RATE_LIMIT_SIGN_IN: UNLIMITED,
      ...env,
      // The real course names real feeds, which no test may ask.
      PODCAST_FEEDS: 'loopback',
    } as Record<string, string>,
    remove: () => rmSync(root, { recursive: true, force: true }),
  };
}
