import fc from 'fast-check';

import { SYNC_PAGE_SIZE } from '../../src/utils/contract/sync';
import { ENGINES, signUp, startTestServer } from '../support/server';
import { administer, POSTGRES_URL } from '../support/serverDatabase';
import { closingAfterEach, manyXp, sharedServer } from './fixtures';

const open = closingAfterEach();

const OPEN_ROUTES = ['passkey/options', 'passkey/verify', 'refresh', 'sign-out'].map(name => [
  'POST',
  `/auth/${name}`,
]);
const SIGNED_IN_ROUTES = [
  ['GET', '/me'],
  ['PUT', '/me'],
  ['PUT', '/me/progress'],
  ['PUT', '/me/push'],
  ['DELETE', '/me/push'],
  ['POST', '/me/passkeys/options'],
  ['POST', '/me/passkeys'],
];

describe.each(ENGINES)('bad requests on %s', engine => {
  const server = sharedServer({ engine });

  test.each([...SIGNED_IN_ROUTES, ['DELETE', '/me']])(
    '%s %s needs a token',
    async (method, path) => {
      expect(await server.request(method, path)).toMatchObject({
        status: 401,
        headers: { 'www-authenticate': 'Bearer' },
        body: { message: 'Please sign in again.' },
      });
    },
  );

  test.each([
    ['broken JSON', '/me', { body: '{"goal":' }, 400, 'JSON'],
    ['no body', '/me', {}, 400, 'expected object'],
    ['a poisoned prototype', '/me', { body: '{"__proto__":{"goal":"travel"}}' }, 400, 'JSON'],
    [
      'text',
      '/me',
      { body: 'hi', headers: { 'content-type': 'text/plain' } },
      415,
      'application/json',
    ],
    ['too many bytes', '/me', { body: { goal: 'a'.repeat(65_536) } }, 413, '65536 bytes'],
    ['no cursor', '/me/progress', { body: { records: [] } }, 400, 'cursor'],
    [
      'too many records',
      '/me/progress',
      { body: { records: manyXp(SYNC_PAGE_SIZE + 1), cursor: null } },
      400,
      '500',
    ],
    ['a broken address', '/me/%zz', {}, 400, 'not a valid url'],
    ['an unknown address', '/me/nothing', {}, 404, 'nothing at this address'],
  ])('%s gets a clear refusal', async (_name, path, options, status, words) => {
    const { accessToken: token } = await signUp(server);
    const reply = await server.request('PUT', path, { token, ...options });
    expect([reply.status, reply.body]).toEqual([
      status,
      { message: expect.stringContaining(words) },
    ]);
  });

  test('a request with no body may still name a type', async () => {
    const { accessToken: token } = await signUp(server);
    const headers = { 'content-type': 'application/json' };
    expect((await server.request('DELETE', '/me', { token, headers })).status).toBe(204);
  });

  test('no body makes a route fail', async () => {
    const device = await signUp(server);
    const text = fc.string({ unit: fc.constantFrom('\0', '\ud800', 'ї', "'", '.', '1') });
    const value = fc.oneof(text, fc.jsonValue({ maxDepth: 2 }));
    const names = ['mode', 'ceremonyId', 'refreshToken', 'timezone', 'cursor', 'fcmToken'];
    const fields = {
      ...Object.fromEntries(names.map(name => [name, value])),
      credential: fc.record({ id: value }),
      records: fc.array(value),
    };
    const property = fc.asyncProperty(
      fc.constantFrom(...OPEN_ROUTES, ...SIGNED_IN_ROUTES),
      fc.oneof(fc.jsonValue(), fc.record(fields)),
      async ([method, path], body) => {
        expect((await device.call(method, path, JSON.stringify(body))).status).toBeLessThan(500);
      },
    );
    await fc.assert(property, { seed: 2, numRuns: 200 });
  });

  test('a failure of ours tells the caller nothing, and the server goes on', async () => {
    const broken = await open(startTestServer({ engine, env: { LOG_LEVEL: 'silent' } }));
    const device = await signUp(broken);
    await broken.queries.schema.dropTable('records').execute();
    await expect(device.sync(manyXp(1))).rejects.toThrow(
      /^500: Something went wrong on our side.$/,
    );
    expect((await broken.request('GET', '/health')).body).toEqual({ status: 'ok' });
  });
});

if (POSTGRES_URL) {
  test('the server is unhealthy while PostgreSQL is away, and then recovers', async () => {
    const server = await open(
      startTestServer({ engine: 'postgres', env: { LOG_LEVEL: 'silent' } }),
    );
    const device = await signUp(server);
    const { name } = server.database;
    await administer(`alter database ${name} allow_connections false`);
    await administer(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
    );
    expect((await server.request('GET', '/health')).status).toBe(503);
    expect((await device.refresh()).status).toBe(500);
    await administer(`alter database ${name} allow_connections true`);
    expect((await device.refresh()).status).toBe(200);
  });
}

describe('security headers', () => {
  const headersOf = async env =>
    (await (await open(startTestServer({ env }))).request('GET', '/health')).headers;

  test('allow what the app needs, and leave plain localhost plain', async () => {
    const headers = await headersOf({});
    expect(headers['content-security-policy'].split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "style-src 'self' 'unsafe-inline'",
        "media-src 'self' blob: https:",
        expect.stringMatching(/^img-src .*europeana\.eu/),
      ]),
    );
    expect(headers['content-security-policy']).not.toMatch(/upgrade|unsafe-eval/);
    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
    expect(headers).not.toHaveProperty('strict-transport-security');
  });

  test('hold an https site to https', async () => {
    const headers = await headersOf({ PUBLIC_URL: 'https://stezhka.example' });
    expect(headers['strict-transport-security']).toBe('max-age=31536000');
  });
});

describe('rate limits', () => {
  test.each([
    ['RATE_LIMIT_SIGN_IN', 'POST', '/auth/passkey/options'],
    ['RATE_LIMIT_API', 'GET', '/me'],
    ['RATE_LIMIT_FILES', 'GET', '/content/manifest'],
  ])('%s limits its own routes and no others', async (setting, method, path) => {
    const server = await open(startTestServer({ env: { [setting]: '2' } }));
    const replies = [];
    while (replies.length < 3) replies.push(await server.request(method, path));
    expect(replies.map(({ status }) => status === 429)).toEqual([false, false, true]);
    expect(replies[2].body.message).toMatch('Too many requests');
    expect(replies[2].headers).toHaveProperty('retry-after');

    const others = ['passkey/verify', 'refresh'].map(name =>
      server.request('POST', `/auth/${name}`),
    );
    const all = await Promise.all([...others, server.request('GET', '/health')]);
    expect(all.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test.each([
    ['', [200, 429, 429]],
    ['loopback', [200, 200, 429]],
  ])('with TRUST_PROXY=%j, believe a forwarded address or not', async (TRUST_PROXY, expected) => {
    const server = await open(startTestServer({ env: { TRUST_PROXY, RATE_LIMIT_FILES: '1' } }));
    const statuses = [];
    for (const chain of ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.2']) {
      const headers = { 'x-forwarded-for': chain };
      statuses.push((await server.request('GET', '/health', { headers })).status);
    }
    expect(statuses).toEqual(expected);
  });
});
