import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';

import { compileCourse } from '../../content/tools/compile/course';
import { refreshFeeds } from '../../content/tools/feeds/refresh';
import { SOUNDS } from '../../content/tools/feeds/sounds';
import { asLines, NOW, writeCourse } from './support/courses';
import { audioUrlOf, feedOf, itemOf } from './support/feeds';

/** Stands in for a publisher and for Apple. A reply is a text, or a function of the response. */
let replies, requests, origin;
const server = createServer((request, response) => {
  requests.push(request.url);
  const reply = replies[request.url] ?? (() => response.writeHead(404).end());
  return typeof reply === 'string' ? response.end(reply) : reply(response);
});
beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
});
beforeEach(() => ([replies, requests] = [{}, []]));
afterAll(() => server.close().closeAllConnections());

const LOOKUP = '/lookup?id=42&media=podcast';
const OLD = { audioUrl: 'https://audio.example/old.mp3', durationSec: 500 };
const soundOf = number => ({ audioUrl: audioUrlOf(number), durationSec: 600 });

const showOf = address => `title: Their show
summary: Lessons.
level: A1
publisher: Someone
${address}
prefix: TS
episodes:
  - { id: ts-1, number: 1, page: "https://shows.example/1/", title: One, notes: First. }
  - { id: ts-2, number: 2, page: "https://shows.example/2/", title: Two, notes: Second. }
`;

const courseWith = (known = {}, address = `feed: ${origin}/feed`, edits = {}) =>
  writeCourse({
    'podcasts/theirs.yaml': showOf(address),
    [SOUNDS]: JSON.stringify(known),
    ...edits,
  });

const soundsIn = sourceDir => JSON.parse(readFileSync(join(sourceDir, SOUNDS), 'utf8'));

const episodesIn = sourceDir =>
  compileCourse({ sourceDir, now: NOW }).pack.podcasts.find(({ id }) => id === 'theirs').episodes;

async function refresh(sourceDir, seconds = 60) {
  const { findings } = await refreshFeeds({
    sourceDir,
    appleLookupUrl: `${origin}/lookup`,
    limits: { bytes: 1_000_000, seconds },
  });
  return asLines(findings, sourceDir).join('\n');
}

test("the command finds a feed through Apple, and the pack gets the episodes' audio", async () => {
  replies[LOOKUP] = JSON.stringify({ results: [{ feedUrl: `${origin}/feed` }] });
  replies['/feed'] = feedOf(itemOf(3), itemOf(2), itemOf(1));
  const sourceDir = courseWith({}, 'appleId: 42', { [SOUNDS]: null });
  const tool = resolve(__dirname, '../../content/tools/cli/refresh.ts');
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', tool, '--source', sourceDir],
    { env: { ...process.env, APPLE_LOOKUP_URL: `${origin}/lookup` } },
  );

  expect(stdout).toBe('Looked at 1 show and updated 2 episodes.\n');
  expect(requests).toEqual([LOOKUP, '/feed']);
  expect(episodesIn(sourceDir)).toMatchObject([soundOf(1), soundOf(2)]);
});

test.each(
  [
    ['is not a well-formed RSS feed', '<html><body>Sign in</body></html>'],
    ['is not a well-formed RSS feed', feedOf(itemOf(1)).replace(/\.mp3.*/s, '')],
    ['is not a well-formed RSS feed', ''],
    ['has no episodes with audio', feedOf()],
    ['answered with status 401', response => response.writeHead(401).end()],
    ['answered with status 429', response => response.writeHead(429).end()],
    ['could not be downloaded', response => response.destroy()],
    ['redirects too often', response => response.writeHead(302, { location: '/feed' }).end()],
    ['is larger than 1 MB', response => response.write(' '.repeat(1_000_001))],
    [
      'is larger than 1 MB',
      response =>
        response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(5e6))),
    ],
    ['took longer than 0.2 s', () => undefined, 0.2],
    ['took longer than 0.2 s', response => response.write('<rss>'), 0.2],
  ].map(([problem, reply, seconds]) => ({ problem, reply, seconds })),
)(
  'a feed that $problem is named, and the last good data is kept (%#)',
  async ({ problem, reply, seconds }) => {
    replies['/feed'] = reply;
    const sourceDir = courseWith({ 'ts-1': OLD });
    expect(await refresh(sourceDir, seconds)).toBe(
      `podcasts/theirs.yaml:5: Their show: ${origin}/feed ${problem}. The last good data is kept.`,
    );
    expect(soundsIn(sourceDir)).toEqual({ 'ts-1': OLD });
  },
);

test.each(['{"results":[]}', '{"results":[{}]}', '{"results":[{"feedUrl":"file:///a"}]}', 'Busy'])(
  "Apple's reply %s fails its own show only",
  async reply => {
    replies[LOOKUP] = reply;
    replies['/feed'] = feedOf(itemOf(1), itemOf(2));
    const sourceDir = courseWith({ 'other-1': OLD }, undefined, {
      'podcasts/other.yaml': showOf('appleId: 42').replaceAll('ts-', 'other-'),
    });
    expect(await refresh(sourceDir)).toMatch(/^podcasts\/other.yaml:5: .* names no feed[^\n]*$/);
    expect(soundsIn(sourceDir)).toEqual({ 'other-1': OLD, 'ts-1': soundOf(1), 'ts-2': soundOf(2) });
  },
);

test('a missing episode is named and kept, and a trailer does not stand in for it', async () => {
  const trailer = itemOf(1, { extra: '<itunes:episodeType>trailer</itunes:episodeType>' });
  replies['/feed'] = feedOf(trailer, itemOf(2));
  const sourceDir = courseWith({ 'ts-1': OLD });
  expect(await refresh(sourceDir)).toMatch(/^podcasts\/theirs.yaml:8: Episode "ts-1" .* not in/);
  expect(soundsIn(sourceDir)).toEqual({ 'ts-1': OLD, 'ts-2': soundOf(2) });
});

test('an episode whose title has no number is found by its page', async () => {
  const party = itemOf(2, { title: 'A party!', extra: '<link>https://shows.example/2</link>' });
  replies['/feed'] = feedOf(itemOf(1), party);
  const sourceDir = courseWith();
  expect(await refresh(sourceDir)).toBe('');
  expect(soundsIn(sourceDir)['ts-2']).toEqual(soundOf(2));
});

test('new guids for the same audio leave the episodes, and so the places in them, as they were', async () => {
  const sourceDir = courseWith();
  replies['/feed'] = feedOf(itemOf(1), itemOf(2));
  await refresh(sourceDir);
  const before = episodesIn(sourceDir);

  replies['/feed'] = feedOf(
    itemOf(1, { guid: 91, duration: '' }),
    itemOf(1),
    itemOf(2, { guid: 92 }),
  );
  expect(await refresh(sourceDir)).toBe('');
  expect(episodesIn(sourceDir)).toEqual(before);
});

test('of two recordings with one title, the known one stays, or else the editor is asked', async () => {
  const twice = number => [itemOf(number, { url: audioUrlOf(number + 10) }), itemOf(number)];
  replies['/feed'] = feedOf(...twice(1), ...twice(2));
  const sourceDir = courseWith({ 'ts-1': soundOf(1) });
  expect(await refresh(sourceDir)).toMatch(/^[^\n]*"ts-2" .* more than once.*12.mp3 or .*2.mp3$/);
  expect(soundsIn(sourceDir)).toEqual({ 'ts-1': soundOf(1) });
});

test('an http: address is never offered for playing, nor put in place of one that works', async () => {
  const plain = number => itemOf(number, { url: `http://audio.example/${number}.mp3` });
  replies['/feed'] = feedOf(plain(1), plain(2));
  const sourceDir = courseWith({ 'ts-1': OLD });
  expect(await refresh(sourceDir)).toMatch(/"ts-1" .* http:.* kept.\n.*"ts-2" .* http:.* page/);
  expect(episodesIn(sourceDir)).toMatchObject([OLD, { audioUrl: null }]);
});

test('a redirect is followed, and an announced move is left to the editor', async () => {
  replies['/feed'] = response => response.writeHead(301, { location: '/here/feed' }).end();
  replies['/here/feed'] = feedOf(
    `<itunes:new-feed-url>${origin}/new</itunes:new-feed-url>`,
    itemOf(1),
    itemOf(2, { url: '2.mp3' }),
  );
  const sourceDir = courseWith();
  expect(await refresh(sourceDir)).toContain(`has moved. Set "feed" to ${origin}/new`);
  expect(requests).toEqual(['/feed', '/here/feed']);
  expect(soundsIn(sourceDir)['ts-2'].audioUrl).toBe(`${origin}/here/2.mp3`);
});

test('a damaged feeds.json is not overwritten', async () => {
  const sourceDir = courseWith({}, undefined, { [SOUNDS]: '{"ts-1":' });
  await expect(refresh(sourceDir)).rejects.toThrow('feeds.json is damaged');
  expect(readFileSync(join(sourceDir, SOUNDS), 'utf8')).toBe('{"ts-1":');
});
