import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';

import { writeFiles } from '../../support/server';
import { sharedServer } from '../fixtures';

const CLIP = '/media/audio/0123456789abcdef.mp3';
const FOREVER = 'public, max-age=31536000, immutable';
const PAGE = { accept: 'text/html,*/*' };

const server = sharedServer();
const get = (path, headers) => server.request('GET', path, { headers });

beforeAll(() => {
  writeFiles(server.env.CONTENT_DIR, {
    'packs/1.json': '{"version":1}',
    'packs/1.json.br': brotliCompressSync('{"version":1}'),
    'audio/0123456789abcdef.mp3': '0123456789',
    'origins/1.json': 'private',
  });
  writeFiles(server.env.WEB_DIR, {
    'assets/index-a1b2.js': 'app',
    'assets/index-a1b2.js.br': brotliCompressSync('app'),
    'sw.js': 'worker',
    '.inputs': 'private',
    '../outside.txt': 'private',
  });
});

describe('the course', () => {
  test('a pack is sent compressed to those who can take it', async () => {
    expect((await get('/content/packs/1.json', { 'accept-encoding': 'gzip' })).body).toEqual({
      version: 1,
    });
    const { headers, bytes } = await get('/content/packs/1.json', {
      'accept-encoding': 'gzip, br',
    });
    expect(String(brotliDecompressSync(bytes))).toBe('{"version":1}');
    expect(headers).toMatchObject({
      'content-encoding': 'br',
      'content-type': expect.stringMatching('application/json'),
      vary: 'Accept-Encoding',
    });
  });

  test.each([
    ['/content/manifest', 'no-cache'],
    ['/content/packs/1.json', FOREVER],
    [CLIP, FOREVER],
    ['/', 'no-cache'],
    ['/index.html', 'no-cache'],
    ['/sw.js', 'no-cache'],
    ['/assets/index-a1b2.js', FOREVER],
  ])('%s is cached as "%s", and is not sent twice', async (path, caching) => {
    const { status, headers } = await get(path);
    expect([status, headers['cache-control']]).toEqual([200, caching]);
    expect((await get(path, { 'if-none-match': headers.etag })).status).toBe(304);
  });

  test('audio is sent in ranges', async () => {
    expect(await get(CLIP, { range: 'bytes=2-4', 'accept-encoding': 'gzip, br' })).toMatchObject({
      status: 206,
      body: '234',
      headers: { 'content-range': 'bytes 2-4/10', 'content-type': 'audio/mpeg' },
    });
    expect(await get(CLIP, { range: 'bytes=10-' })).toMatchObject({
      status: 416,
      headers: { 'content-range': 'bytes */10' },
      body: { message: expect.any(String) },
    });
    expect((await server.request('HEAD', CLIP)).headers['content-length']).toBe('10');
  });

  test('a newly published pack is served without a restart', async () => {
    const manifest = { version: 22, packUrl: '/content/packs/22.json' };
    const { etag } = (await get('/content/manifest')).headers;
    writeFiles(server.env.CONTENT_DIR, {
      'packs/22.json': '{"version":22}',
      'manifest.json': JSON.stringify(manifest),
    });
    expect((await get('/content/manifest', { 'if-none-match': etag })).body).toEqual(manifest);
    expect((await get(manifest.packUrl)).body).toEqual({ version: 22 });
  });
});

describe('the web app', () => {
  test.each(['/', '/course', '/lesson/cafe.1?from=home', '/word/%D1%97', '/menu'])(
    '%s is its page',
    async path => {
      expect((await get(path, PAGE)).body).toMatch('<title>Stezhka');
    },
  );

  test.each([
    '/assets/gone.js',
    '/content/packs/9.json',
    '/media/audio/ffffffffffffffff.mp3',
    '/me/x',
  ])('%s is a 404 that is not cached, even for a browser', async path => {
    expect(await get(path, PAGE)).toMatchObject({
      status: 404,
      headers: { 'cache-control': 'no-store' },
      body: { message: expect.any(String) },
    });
  });

  test('a page asked of 127.0.0.1 moves to localhost, and nothing else does', async () => {
    const host = server.url.replace('http://localhost', '127.0.0.1');
    for (const path of ['/', '/course?unit=2', '//other.example/']) {
      expect((await get(path, { ...PAGE, host })).headers.location).toBe(server.url + path);
    }
    expect((await get('/content/manifest', { ...PAGE, host })).status).toBe(200);
  });
});

test.each([
  '/course',
  '/.inputs',
  '/assets',
  '/assets/',
  '/../outside.txt',
  '/assets/..%2f..%2foutside.txt',
  '/sw.js%00',
  `/${'a'.repeat(5000)}`,
  '/media/audio/../origins/1.json',
  '/media/audio/..%2forigins%2f1.json',
  '/media/audio/%2e%2e%5corigins%5c1.json',
  '/media/audio/0123456789abcdef.mp3%00',
  '/media/audio/0123456789abcdef.mp3%0a',
  '/content/packs/..%2forigins%2f1.json',
  '/content/origins/1.json',
])('address %# reaches no file', async path => {
  expect(await get(path)).toMatchObject({ status: 404, body: { message: expect.any(String) } });
});
