import { join, resolve } from 'node:path';

import { buildStale } from '../../server/buildStale';
import { readConfig } from '../../server/config';

test('with no settings, or empty ones, the server is local and needs no secret', () => {
  expect(readConfig({ PORT: '', HOST: '', DATABASE_URL: '' })).toEqual(readConfig({}));
  expect(readConfig({})).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    dataDir: resolve('data'),
    contentDir: resolve('data/content'),
    trustedProxies: [],
    tokenSecret: undefined,
    firebase: undefined,
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['PORT', '-1'],
  ['PUBLIC_URL', 'stezhka.example'],
  ['PUBLIC_URL', 'http://stezhka.example'],
  ['PUBLIC_URL', 'https://192.0.2.1'],
  ['PUBLIC_URL', 'https://stezhka.example/app'],
  ['TRUST_PROXY', 'true'],
  ['DATABASE_URL', 'mysql://user:password@db/stezhka'],
  ['TOKEN_SECRET', 'hunter2'],
  ['APPLE_APP_IDS', 'app.stezhka'],
  ['ANDROID_CERT_FINGERPRINTS', 'CC:DD'],
  ['FIREBASE_SERVICE_ACCOUNT', join(__dirname, 'missing.json')],
  ['FIREBASE_SERVICE_ACCOUNT', resolve('app.json')],
  ['EUROPEANA_URL', 'ftp://europeana.example'],
  ['RATE_LIMIT_API', '0.5'],
  ['LOG_LEVEL', 'loud'],
])('refuses %s=%s by name, without repeating the value', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(`\n  ${name}: `);
  expect(() => readConfig({ [name]: value })).not.toThrow(value);
});

test('names every wrong setting at once', () => {
  expect(() => readConfig({ PORT: 'x', LOG_LEVEL: 'x' })).toThrow(/PORT.*\n.*LOG_LEVEL/);
});

test('refuses a prebuilt folder with nothing to serve', async () => {
  const config = readConfig({ WEB_DIR: resolve('web'), CONTENT_DIR: __dirname });
  await expect(buildStale(config)).rejects.toThrow(/^CONTENT_DIR: .* has no manifest.json$/);
});
