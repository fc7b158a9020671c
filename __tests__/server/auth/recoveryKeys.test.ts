import { bodyOf, ENGINES, signUp, startTestServer } from '../../support/server';
import { closingAfterEach, createClock, DAY, dumpTables, sharedServer } from '../fixtures';

const open = closingAfterEach();

const offerOn = async server => (await bodyOf(server.request('POST', '/auth/key/options'))).key;
const verifyOn = (server, key, profile) =>
  server.request('POST', '/auth/key/verify', { body: { key, profile } });

describe.each(ENGINES)('recovery keys on %s', engine => {
  const clock = createClock();
  const server = sharedServer({ engine, now: clock.now });
  const offer = () => offerOn(server);
  const verify = (key, profile) => verifyOn(server, key, profile);
  const userOf = async key => (await verify(key)).body.userId;
  const show = async device => (await bodyOf(device.call('POST', '/me/recovery-key'))).key;
  const keep = async (device, key) =>
    (await device.call('PUT', '/me/recovery-key', { key })).status;
  const exists = async device => (await bodyOf(device.call('GET', '/me/recovery-key'))).exists;
  const countUsers = async () => (await dumpTables(server.queries)).users.length;

  test('an offered key makes one account when it comes back, however often it does', async () => {
    const before = await countUsers();
    const key = await offer();
    expect(await countUsers()).toBe(before);

    const sessions = await Promise.all(
      [1, 2, 3].map(() => bodyOf(verify(key, { goal: 'travel' }))),
    );
    expect(await countUsers()).toBe(before + 1);
    const { body } = await server.request('GET', '/me', { token: sessions[0].accessToken });
    expect(body.goal).toBe('travel');
    clock.advance(400 * DAY);
    expect(await userOf(key)).toBe(body.id);
  });

  test('a key that was never offered, or not within a day, makes no account', async () => {
    const key = await offer();
    clock.advance(DAY);
    expect((await verify(key)).status).toBe(401);
    expect((await verify('A'.repeat(30))).status).toBe(401);
  });

  test('case, spaces and dashes do not matter', async () => {
    const key = await offer();
    const userId = (await bodyOf(verify(key))).userId;
    expect(await userOf(` ${key.toLowerCase().replace(/.{5}/g, '$& – ')}\n`)).toBe(userId);
  });

  test.each(['', 'ABCDE', '\0'.repeat(30), 'Ж'.repeat(30), 7, null])('refuses %j', async key => {
    expect((await verify(key)).status).toBe(400);
  });

  test('the old key works until the learner has saved the new one, and then stops', async () => {
    const device = await signUp(server);
    const neverSeen = await show(device);
    expect(await exists(device)).toBe(false);
    const first = await show(device);
    expect([await keep(device, first), await keep(device, first)]).toEqual([204, 204]);
    expect(await exists(device)).toBe(true);
    expect((await verify(neverSeen)).status).toBe(401);

    const second = await show(device);
    expect(await userOf(first)).toBe(device.userId);
    await keep(device, second);
    expect((await verify(first)).status).toBe(401);
    expect(await userOf(second)).toBe(device.userId);
  });

  test('a key that was shown works though its confirmation never arrived', async () => {
    const device = await signUp(server);
    const key = await show(device);
    expect(await userOf(key)).toBe(device.userId);
    await show(device);
    expect(await userOf(key)).toBe(device.userId);
  });

  test("a learner cannot keep a key of their own choosing, or another's", async () => {
    const [anna, bohdan] = [await signUp(server), await signUp(server)];
    const key = await show(anna);
    expect([await keep(bohdan, key), await keep(bohdan, '0'.repeat(30))]).toEqual([409, 409]);
    expect(await userOf(key)).toBe(anna.userId);
  });

  test('the database holds no key, and a deleted account takes its key with it', async () => {
    const device = await signUp(server);
    const keys = [await show(device), await offer()];
    expect(JSON.stringify(await dumpTables(server.queries))).not.toMatch(RegExp(keys.join('|')));
    await device.call('DELETE', '/me');
    expect((await verify(keys[0])).status).toBe(401);
  });
});

test('keys and passkeys share the sign-in rate limit', async () => {
  const server = await open(startTestServer({ env: { RATE_LIMIT_SIGN_IN: '3' } }));
  await signUp(server);
  const guess = async () => (await verifyOn(server, 'A'.repeat(30))).status;
  expect([await guess(), await guess()]).toEqual([401, 429]);
});

test("in the stand-in, a key opens the one learner's account", async () => {
  const server = await open(startTestServer({ standin: true }));
  for (const key of [await offerOn(server), await offerOn(server)]) {
    const { accessToken } = await bodyOf(verifyOn(server, key));
    expect((await server.request('GET', '/me', { token: accessToken })).status).toBe(200);
  }
});
