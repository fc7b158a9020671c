import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ContentPack } from '../../src/utils/course/pack';
import { contentDir } from './course';
import { spawnServer } from './serverProcess';

/** Starts a server process with the real course, and with the web app if that has been built. */
export async function startBackend(settings: Record<string, string> = {}, standin = false) {
  const { TEST_WEB_DIR } = process.env;
  const env = {
    CONTENT_DIR: contentDir(),
    ...(TEST_WEB_DIR && { WEB_DIR: TEST_WEB_DIR }),
    ...settings,
  };
  const { url, close } = await spawnServer({ env, standin });
  return { url, stop: () => close() };
}

/** Makes any pack, even a broken one, the live one in a server's `CONTENT_DIR`. */
export function servePack(
  dir: string,
  pack: Pick<ContentPack, 'version'>,
  text = JSON.stringify(pack),
): void {
  const { version } = pack;
  mkdirSync(join(dir, 'packs'), { recursive: true });
  writeFileSync(join(dir, `packs/${version}.json`), text);
  writeFileSync(
    join(dir, 'manifest.json'),
    JSON.stringify({ version, packUrl: `/content/packs/${version}.json` }),
  );
}
