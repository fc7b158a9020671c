import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { Config } from './config';

function requireFile(setting: string, folder: string, name: string): void {
  if (!existsSync(join(folder, name))) throw new Error(`${setting}: ${folder} has no ${name}`);
}

// The builders are loaded only when needed, so that prebuilt folders can be served without them.

async function prepareWeb({ prebuilt, webDir }: Config): Promise<void> {
  if (prebuilt.web) return requireFile('WEB_DIR', webDir, 'index.html');
  const { buildWebIfStale } = await import('./web/build');
  await buildWebIfStale(webDir, () => console.log('Building the web app…'));
}

async function prepareCourse({ prebuilt, contentDir, dataDir }: Config): Promise<void> {
  if (prebuilt.content) return requireFile('CONTENT_DIR', contentDir, 'manifest.json');
  const { publishIfStale } = await import('../content/tools/publish');
  const { status, version, reason } = await publishIfStale({ dataDir });
  if (status === 'kept') console.warn(`The course stays at version ${version}.\n${reason}`);
}

/** Brings the web app and the course up to date, except where the settings name a prebuilt folder. */
export async function buildStale(config: Config): Promise<void> {
  await Promise.all([prepareWeb(config), prepareCourse(config)]);
}
