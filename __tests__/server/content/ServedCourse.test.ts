import { cpSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { publishCourse, publishIfStale } from '../../../content/tools/publish';
import { makeFolder, writeCourse } from '../../content/support/courses';
import { COFFEE } from '../../content/support/sample';
import { request, spawnServer, startTestServer } from '../../support/server';
import { closingAfterEach } from '../fixtures';

const open = closingAfterEach();
const bundled = writeCourse();
const custom = writeCourse({ [COFFEE]: ['title: Coffee', 'title: Ours'] });

let dataDir: string;
let env: { DATA_DIR: string; CONTENT_DIR: string };
beforeEach(() => {
  dataDir = makeFolder();
  env = { DATA_DIR: dataDir, CONTENT_DIR: join(dataDir, 'content') };
});

/** What `npm start` does. Gives the version that a device is told of. */
async function serveOnce(whileRunning?: () => Promise<unknown>): Promise<number> {
  await publishIfStale({ dataDir, sourceDir: bundled });
  const server = await startTestServer({ env });
  await whileRunning?.();
  const { body } = await server.request('GET', '/content/manifest');
  await server.close();
  return body.version;
}

describe('with the database of a custom course, and without its folder', () => {
  let backup: string;
  let version: number;
  beforeEach(async () => {
    version = await serveOnce(() => publishCourse({ dataDir, sourceDir: custom }));
    backup = makeFolder();
    cpSync(env.CONTENT_DIR, backup, { recursive: true });
    rmSync(env.CONTENT_DIR, { recursive: true });
  });

  test('the server does not start until the folder is restored', async () => {
    await expect(serveOnce()).rejects.toThrow(/published with --source[^]*restore that folder/);
    await expect(serveOnce()).rejects.toThrow('published with --source');
    cpSync(backup, env.CONTENT_DIR, { recursive: true });
    expect(await serveOnce()).toBe(version);
  });

  test('an editor may publish the bundled course on purpose', async () => {
    const published = await publishCourse({ dataDir, sourceDir: bundled });
    expect(await serveOnce()).toBe(published.version);
  });
});

test('a lost folder of the bundled course is simply published again', async () => {
  const before = await serveOnce();
  rmSync(env.CONTENT_DIR, { recursive: true });
  expect(await serveOnce()).toBeGreaterThan(before);
});

test('an older course reaches devices whatever its files are dated, and is logged', async () => {
  const file = join(env.CONTENT_DIR, 'manifest.json');
  const older = await publishCourse({ dataDir, sourceDir: bundled });
  const olderManifest = readFileSync(file);
  const newer = await publishCourse({ dataDir, sourceDir: custom });
  utimesSync(file, 1000, 1000);
  const server = await open(spawnServer({ env }));
  const { etag } = (await request(server.url, 'GET', '/content/manifest')).headers;

  writeFileSync(file, olderManifest);
  utimesSync(file, 1000, 1000);
  const headers = { 'if-none-match': etag };
  const { body } = await request(server.url, 'GET', '/content/manifest', { headers });
  await server.close();
  expect(body.version).toBe(older.version);
  expect(server.output()).toContain(`back from version ${newer.version} to ${older.version}`);
});
