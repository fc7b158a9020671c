import { createAuthenticator } from '../support/authenticator';
import { answerCeremony, ENGINES, signIn, signUp, startTestServer } from '../support/server';
import { createDatabase } from '../support/serverDatabase';
import { startFakeFcm } from '../support/serverFakes';
import { scratchSettings } from '../support/serverSettings';
import { closingAfterEach, createClock, manyXp, MINUTE } from './fixtures';

const open = closingAfterEach();

describe.each(ENGINES)('two instances on %s', engine => {
  /** They start together, on an empty database. */
  async function startPair({ env, now } = {}) {
    const database = await createDatabase(engine);
    const shared = scratchSettings({
      PUBLIC_URL: 'https://stezhka.example',
      ...database.env,
      ...env,
    });
    await open({ close: () => database.drop().then(shared.remove) });
    const start = () => open(startTestServer({ env: shared.env, now }));
    // Two connections to one SQLite file, in one thread, cannot wait for each other.
    return engine === 'sqlite' ? [await start(), await start()] : Promise.all([start(), start()]);
  }

  test("each finishes the other's ceremonies and accepts its tokens", async () => {
    const [one, two] = await startPair();
    const body = await answerCeremony(one, 'create', createAuthenticator(one.origin));
    const session = (await two.request('POST', '/auth/passkey/verify', { body })).body;
    expect((await one.request('POST', '/auth/passkey/verify', { body })).status).toBe(400);
    expect((await one.request('GET', '/me', { token: session.accessToken })).status).toBe(200);
  });

  test('no device misses a record while others write through both', async () => {
    const pair = await startPair();
    const { authenticator } = await signUp(pair[0]);
    const written = [];

    async function study(index) {
      const device = await signIn(pair[0], authenticator);
      const seen = new Set();
      let cursor = null;
      async function sync(records) {
        const reply = await device.sync(records, cursor);
        expect(reply.resend).toBe(false);
        cursor = reply.cursor;
        for (const { id } of [...records, ...reply.records]) seen.add(id);
        written.push(...records.map(({ id }) => id));
        return reply.more ? sync([]) : seen;
      }
      for (let turn = index; turn < index + 40; turn++) {
        device.server = pair[turn % 2];
        await sync(manyXp(turn % 5));
      }
      return sync;
    }

    const devices = await Promise.all([0, 1, 2, 3, 4, 5].map(study));
    for (const sync of devices) expect([...(await sync([]))].sort()).toEqual(written.sort());
  });

  test.each([
    ['forward', '2027-03-27', ['03-27T01:30', '03-28T01:30', '03-29T00:30']],
    ['back', '2027-10-30', ['10-30T00:30', '10-31T00:30', '11-01T01:30']],
  ])('nobody is reminded twice when the clocks go %s', async (_way, firstDay, instants) => {
    const clock = createClock(firstDay);
    const fcm = await open(startFakeFcm(clock));
    const pair = await startPair({ env: fcm.env, now: clock.now });
    const tokens = Array.from({ length: 30 }, (_, index) => `token-${index}`);
    const profile = { reminderTime: '03:30', timezone: 'Europe/Kyiv' };
    for (const fcmToken of tokens) {
      await (await signUp(pair[0], { profile })).call('PUT', '/me/push', { fcmToken });
    }

    for (let halfHours = 0; halfHours < 2.5 * 48; halfHours++) {
      clock.advance(30 * MINUTE);
      await Promise.all(pair.map(server => server.runChores()));
    }
    expect(fcm.tried.map(({ token, at }) => `${token} ${at.slice(5, 16)}`).sort()).toEqual(
      tokens.flatMap(token => instants.map(instant => `${token} ${instant}`)).sort(),
    );
  });
});
