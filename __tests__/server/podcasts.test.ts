import { download, LIMITS } from '../../content/tools/feeds/download';
import { reachFrom } from '../../content/tools/feeds/reach';
import { readStandinConfig } from '../../server/standin/standin';
import { audioUrlOf, curatedShow, feedOf, itemOf } from '../content/support/feeds';
import { servePack } from '../support/backend';
import { bodyOf, signUp, startTestServer } from '../support/server';
import { startFakePublisher } from '../support/serverFakes';
import { scratchSettings } from '../support/serverSettings';
import { closingAfterEach, createClock, DAY, MINUTE } from './fixtures';

const open = closingAfterEach();
const audioOf = number => ({ audioUrl: audioUrlOf(number), durationSec: 600 });
const redirectTo = location => ({ status: 302, headers: { location }, body: '' });

async function setUp(feedAt = url => ({ url: `${url}/feed` })) {
  const clock = createClock();
  const publisher = await open(startFakePublisher());
  publisher.replies['/feed'] = feedOf(itemOf(2), itemOf(1));
  const env = { ...publisher.env, LOG_LEVEL: 'silent' };
  const server = await open(startTestServer({ env, now: clock.now }));
  const show = curatedShow(feedAt(publisher.url));
  const publish = (version, changes = {}) =>
    servePack(server.env.CONTENT_DIR, { version, podcasts: [{ ...show, ...changes }] });
  publish(1);
  const device = await signUp(server);
  async function find(id, body) {
    return (await bodyOf(device.call('POST', `/me/episodes/${id}/audio`, body))).audio;
  }
  const wait = ms => (clock.advance(ms), device.refresh());
  return { publisher, server, device, show, publish, find, wait };
}

test('no feed is read until an episode is played, and one read then serves them all', async () => {
  const { publisher, server, find, wait } = await setUp();
  await server.request('GET', '/content/manifest');
  await server.runChores();
  expect(publisher.requests).toEqual([]);

  const found = await Promise.all(['ts-1', 'ts-2', 'ts-1', 'ts-3'].map(id => find(id)));
  expect(found).toEqual([audioOf(1), audioOf(2), audioOf(1), null]);
  await wait(30 * MINUTE);
  expect(await find('ts-2')).toEqual(audioOf(2));
  expect(publisher.requests).toEqual(['/feed']);
  await wait(DAY);
  await find('ts-2');
  expect(publisher.requests).toHaveLength(2);
});

test('a show with no feed of its own is found through Apple, and through a redirect', async () => {
  const { publisher, find } = await setUp(() => ({ appleId: '42' }));
  publisher.replies['/lookup'] = { body: { results: [{ feedUrl: `${publisher.url}/old` }] } };
  publisher.replies['/old'] = redirectTo('/feed');
  expect(await find('ts-1')).toEqual(audioOf(1));
  expect(publisher.requests).toEqual(['/lookup?id=42&media=podcast', '/old', '/feed']);
});

test('an address that did not play is looked up again, at most once a minute', async () => {
  const { publisher, find, wait } = await setUp();
  await find('ts-1');
  publisher.replies['/feed'] = feedOf(itemOf(1, { url: audioUrlOf(9) }));
  expect(await find('ts-1', { afresh: true })).toEqual(audioOf(1));
  await wait(MINUTE);
  expect(await find('ts-1')).toEqual(audioOf(1));
  expect(await find('ts-1', { afresh: true })).toEqual(audioOf(9));
  expect(publisher.requests).toHaveLength(2);
});

test.each([
  ['an error', { status: 503, body: '' }],
  ['a web page', '<html><body>Sign in</body></html>'],
  ['nothing', { hangUp: true }],
  ['no episodes', feedOf()],
  ['too much', feedOf(itemOf(1), ' '.repeat(10_000_000))],
])('a feed that answers with %s is left for a minute, and loses nothing', async (_, fault) => {
  const { publisher, find, wait } = await setUp();
  const good = publisher.replies['/feed'];
  publisher.replies['/feed'] = fault;
  expect([await find('ts-1'), await find('ts-2', { afresh: true })]).toEqual([null, null]);
  expect(publisher.requests).toHaveLength(1);

  publisher.replies['/feed'] = good;
  await wait(MINUTE);
  expect(await find('ts-1')).toEqual(audioOf(1));
  publisher.replies['/feed'] = fault;
  await wait(DAY);
  expect(await find('ts-2')).toEqual(audioOf(2));
  expect(publisher.requests).toHaveLength(3);
});

test('an episode that is there twice, or only on http:, is not played', async () => {
  const { publisher, find } = await setUp();
  publisher.replies['/feed'] = feedOf(
    itemOf(1),
    itemOf(1, { url: audioUrlOf(9) }),
    itemOf(2, { url: 'http://audio.example/2.mp3' }),
  );
  expect([await find('ts-1'), await find('ts-2')]).toEqual([null, null]);
});

test("neither a redirect, Apple's reply nor the client leads it to another local server", async () => {
  const { publisher, publish, find } = await setUp();
  const other = await open(startFakePublisher());
  const url = `${other.url}/feed`;
  other.replies['/feed'] = feedOf(itemOf(1));
  publisher.replies['/feed'] = redirectTo(url);
  publisher.replies['/lookup'] = { body: { results: [{ feedUrl: url }] } };
  expect(await find('ts-1', { url, feed: { url } })).toBeNull();
  publish(2, { feed: { appleId: '42', prefix: 'TS' } });
  expect(await find('ts-1')).toBeNull();
  expect([publisher.requests.length, other.requests]).toEqual([2, []]);
});

test('a name that resolves to this machine is not connected to for a public feed', async () => {
  const local = await open(startFakePublisher());
  const reach = reachFrom(new URL('https://feeds.example'), 'public');
  const byName = local.url.replace('127.0.0.1', 'localhost');
  await expect(download(byName, { ...LIMITS, reach })).rejects.toThrow('could not be downloaded');
  expect(local.requests).toEqual([]);
  await expect(download(byName, LIMITS)).rejects.toThrow('answered with status 404');
});

test('nothing is asked for a stranger, an unknown episode, or one that the pack has settled', async () => {
  const { publisher, server, device, show, publish, find } = await setUp();
  expect((await server.request('POST', '/me/episodes/ts-1/audio')).status).toBe(401);
  expect((await device.call('POST', '/me/episodes/other/audio')).status).toBe(404);
  expect((await device.call('POST', '/me/episodes/ts-1/audio', { afresh: 1 })).status).toBe(400);
  publish(2, { episodes: [{ ...show.episodes[0], ...audioOf(7) }] });
  expect(await find('ts-1', { afresh: true })).toEqual(audioOf(7));
  publish(3, { feed: undefined });
  expect(await find('ts-1')).toBeNull();
  expect(publisher.requests).toEqual([]);
});

test("no setting lets a test's server or the stand-in ask a real feed", () => {
  const { env, remove } = scratchSettings({ PODCAST_FEEDS: 'public' });
  remove();
  expect(env.PODCAST_FEEDS).toBe('loopback');
  expect(readStandinConfig({ PODCAST_FEEDS: 'public' }).podcasts.scope).toBe('loopback');
});
