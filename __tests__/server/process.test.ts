import { once } from 'node:events';
import { statSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import { join } from 'node:path';

import { SQLITE_FILE } from '../../server/db/sqlite';
import { request, signUp, spawnServer, startTestServer } from '../support/server';
import { startFakeEuropeana } from '../support/serverFakes';
import { writeFiles } from '../support/serverSettings';
import { closingAfterEach, xp } from './fixtures';

const open = closingAfterEach();

test('with no settings it takes passkeys at the address it prints, and says nothing else', async () => {
  const server = await open(spawnServer());
  await (await signUp(server)).sync([xp()]);
  expect(statSync(join(server.env.DATA_DIR, SQLITE_FILE)).mode & 0o077).toBe(0);
  expect(await server.close('SIGINT')).toBe(0);
  expect(server.output()).toBe(`Stezhka is running at ${server.url}\n`);
});

test('the stand-in has a command of its own', async () => {
  const server = await open(spawnServer({ standin: true }));
  expect((await signUp(server)).userId).toBe('standin-user');
});

test('a shutdown lets a request that is under way finish', async () => {
  const server = await open(spawnServer());
  const { accessToken } = await signUp(server);
  const headers = {
    authorization: `Bearer ${accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const pending = httpRequest(`${server.url}/me/progress`, { method: 'PUT', headers });
  await once(pending, 'continue');

  const exited = server.close();
  const isOpen = () =>
    request(server.url, 'GET', '/health').then(
      ({ status }) => status === 200,
      () => false,
    );
  while (await isOpen());
  const [response] = await once(
    pending.end(JSON.stringify({ records: [xp()], cursor: null })),
    'response',
  );
  expect([response.resume().statusCode, await exited]).toEqual([200, 0]);
});

test('its fullest logs hold no token and no key', async () => {
  const europeana = await open(startFakeEuropeana({ key: 'another-key' }));
  const env = { ...europeana.env, EUROPEANA_KEY: 'refused-key', LOG_LEVEL: 'info' };
  const server = await open(spawnServer({ env }));
  const culture = [{ id: 'note', heritageQuery: 'shirt' }];
  writeFiles(server.env.CONTENT_DIR, { 'packs/1.json': JSON.stringify({ culture }) });
  const device = await signUp(server);
  const secrets = [device.accessToken, device.refreshToken, 'refused-key'];
  await device.call('GET', `/me?token=${device.accessToken}`);
  await device.call('POST', '/auth/refresh', `{"refreshToken":"${device.refreshToken}`);
  await device.call('GET', '/content/heritage/note');
  await device.refresh();
  await server.close();

  expect(server.output()).toMatch(/"url":"\/me"[^]*"reason":401/);
  expect(secrets.filter(secret => server.output().includes(secret))).toEqual([]);
});

test('a wrong setting or a port in use stops it with a plain message', async () => {
  await expect(spawnServer({ env: { PORT: 'x' } })).rejects.toThrow(/with 1:\n.*\n {2}PORT: .*\n$/);
  const PORT = new URL((await open(startTestServer())).url).port;
  await expect(spawnServer({ env: { PORT } })).rejects.toThrow(/with 1:\n.*already in use.*\n$/);
});
