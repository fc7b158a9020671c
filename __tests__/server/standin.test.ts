import { jwtDecode } from 'jwt-decode';
import { resolve } from 'node:path';

import { FIXED_SESSION } from '../../server/standin/FixedIdentity';
import { readStandinConfig } from '../../server/standin/standin';
import { bodyOf, signUp, startTestServer } from '../support/server';
import { closingAfterEach, xp } from './fixtures';

const open = closingAfterEach();

async function setUp() {
  const server = await open(startTestServer({ standin: true }));
  const device = await signUp(server, { profile: { goal: 'travel' } });
  const setFault = body => server.request('PUT', '/standin/fault', { body });
  const status = async (path = '/me') => (await device.call('GET', path)).status;
  return { server, device, setFault, status };
}

test('signs in with no passkey, gives fixed tokens, and does all that the server does', async () => {
  const { device } = await setUp();
  expect(device).toMatchObject({ ...FIXED_SESSION, authenticator: { credentials: [] } });
  const { iat, exp } = jwtDecode(device.accessToken);
  expect(exp - iat).toBe(900);
  expect((await device.refresh()).body).toEqual(FIXED_SESSION);
  expect((await bodyOf(device.call('GET', '/me'))).goal).toBe('travel');
  expect((await bodyOf(device.call('POST', '/me/passkeys/options'))).options).toBeNull();
  const record = xp();
  await device.sync([record]);
  expect(await device.download()).toEqual([record]);
});

test('refuses other tokens, and its own between a deletion and the next sign-in', async () => {
  const { server, device, status } = await setUp();
  expect((await server.request('GET', '/me', { token: 'other' })).status).toBe(401);
  await device.sync([xp()]);
  await device.call('DELETE', '/me');
  expect([await status(), (await device.refresh()).status]).toEqual([401, 401]);
  expect(await (await signUp(server)).download()).toEqual([]);
});

test.each([401, 503])('answers %i until the switch is cleared', async code => {
  const { server, device, setFault, status } = await setUp();
  await setFault({ status: code });
  expect([await status(), (await device.refresh()).status]).toEqual([code, code]);
  expect(await status('/content/manifest')).toBe(200);
  await server.request('DELETE', '/standin/fault');
  expect(await status()).toBe(200);
});

test('fails a chosen path a chosen number of times', async () => {
  const { setFault, status } = await setUp();
  await setFault({ status: 500, path: '/content', times: 1 });
  const statuses = [
    await status(),
    await status('/content/manifest'),
    await status('/content/manifest'),
  ];
  expect(statuses).toEqual([200, 500, 200]);
  expect((await setFault({ status: 200 })).status).toBe(400);
});

test('holds a request back while others are answered', async () => {
  const { setFault, status } = await setUp();
  await setFault({ delayMs: 120_000 });
  const delayed = status().then(() => 'delayed');
  const others = status('/health').then(() => status('/health'));
  expect(await Promise.race([delayed, others])).toBe(200);
});

test('stays on loopback and on its own data, whatever the settings say', () => {
  const config = readStandinConfig({
    HOST: '0.0.0.0',
    PUBLIC_URL: 'https://stezhka.example',
    DATABASE_URL: 'postgres://db.example/stezhka',
    DATA_DIR: 'live',
  });
  expect(config).toMatchObject({
    host: '127.0.0.1',
    publicUrl: undefined,
    databaseUrl: undefined,
    dataDir: resolve('live/standin'),
  });
});

test('the real server has no switch', async () => {
  const server = await open(startTestServer());
  expect((await server.request('PUT', '/standin/fault', { body: {} })).status).toBe(404);
});
