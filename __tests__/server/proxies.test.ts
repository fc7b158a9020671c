import { readConfig } from '../../server/config';
import { request, spawnServer, startTestServer } from '../support/server';
import { closingAfterEach } from './fixtures';

const open = closingAfterEach();
const PUBLIC_URL = 'https://stezhka.example';

test.each([
  [{ PUBLIC_URL }, true],
  [{ PUBLIC_URL, HOST: 'localhost' }, true],
  [{ PUBLIC_URL, HOST: '::1' }, true],
  [{ PUBLIC_URL, HOST: '127.0.0.2' }, true],
  [{ PUBLIC_URL, HOST: '0.0.0.0' }, false],
  [{ PUBLIC_URL, HOST: '::' }, false],
  [{ PUBLIC_URL, HOST: '127.example.org' }, false],
  [{ PUBLIC_URL: 'http://localhost:3000' }, false],
  [{}, false],
])('%j implies a local proxy: %s', (settings, expected) => {
  expect(readConfig(settings).hasLocalProxy).toBe(expected);
});

test('behind a local proxy each learner has a limit, and cannot pick another address', async () => {
  const server = await open(startTestServer({ env: { PUBLIC_URL, RATE_LIMIT_FILES: '1' } }));
  const statuses = [];
  for (const chain of [
    '192.0.2.1',
    '192.0.2.2',
    '192.0.2.3, 192.0.2.2',
    '192.0.2.4, 127.0.0.1',
    '192.0.2.5, 127.0.0.1',
  ]) {
    const headers = { 'x-forwarded-for': chain };
    statuses.push((await server.request('GET', '/health', { headers })).status);
  }
  expect(statuses).toEqual([200, 200, 429, 200, 429]);
});

test('a proxy that does not name its clients is warned of, once', async () => {
  const server = await open(spawnServer({ env: { PUBLIC_URL } }));
  for (const path of ['/me', '/me']) await request(server.url, 'GET', path);
  await server.close();
  expect(server.output().match(/no X-Forwarded-For/g)).toHaveLength(1);
});
