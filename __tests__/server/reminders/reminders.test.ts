import { MAX_TRIES } from '../../../server/reminders/Reminders';
import { bodyOf, ENGINES, signIn, signUp, startTestServer } from '../../support/server';
import { fcmError, startFakeFcm } from '../../support/serverFakes';
import { createClock, xp } from '../fixtures';

const BAD_REQUEST = { '@type': 'type.googleapis.com/google.rpc.BadRequest' };

describe.each(ENGINES)('reminders on %s', engine => {
  const clock = createClock();
  let fcm, server, phone;

  const register = (device, fcmToken) => bodyOf(device.call('PUT', '/me/push', { fcmToken }));
  const times = messages => messages.map(({ at }) => at.slice(8, 16));
  const registered = async () =>
    (await server.queries.selectFrom('pushDevices').select('token').execute()).map(
      row => row.token,
    );

  /** Moments of June 2026 in UTC, as `10T16:00`. Kyiv is three hours ahead. */
  async function visit(...moments) {
    for (const moment of moments) {
      clock.set(`2026-06-${moment}Z`);
      await server.runChores();
    }
    await phone.refresh();
  }

  beforeAll(async () => {
    fcm = await startFakeFcm(clock);
    const env = { ...fcm.env, LOG_LEVEL: 'silent' };
    server = await startTestServer({ engine, env, now: clock.now });
  });
  afterAll(() => Promise.all([server.close(), fcm.close()]));

  beforeEach(async () => {
    clock.set('2026-06-10T09:00Z');
    Object.assign(fcm, { tried: [], delivered: [], script: [], grantScript: [] });
    await server.queries.deleteFrom('users').execute();
    phone = await signUp(server, { profile: { reminderTime: '19:00', timezone: 'Europe/Kyiv' } });
    await register(phone, 'phone');
  });

  test('tries again when Google gives no access token', async () => {
    fcm.grantScript.push({ status: 503, body: 'Unavailable' });
    await visit('10T16:00', '10T16:02');
    expect(times(fcm.delivered)).toEqual(['10T16:02']);
  });

  test('one comes each day at the chosen time, and expires at local midnight', async () => {
    await visit('10T15:59', '10T16:00', '10T16:01', '10T21:00', '11T15:59', '11T16:00');
    expect(times(fcm.delivered)).toEqual(['10T16:00', '11T16:00']);
    expect(fcm.delivered[0]).toMatchObject({
      token: 'phone',
      notification: { title: expect.any(String), body: expect.any(String) },
      android: { ttl: '18000s' },
      apns: {
        headers: { 'apns-expiration': String(Date.parse('2026-06-10T21:00Z') / 1000) },
        payload: { aps: { sound: 'default' } },
      },
    });
  });

  test('a day with XP has none', async () => {
    await phone.sync(['2026-06-09', '2026-06-11'].map(localDate => xp({ localDate })));
    await visit('10T16:00', '11T16:00', '12T16:00');
    expect(times(fcm.delivered)).toEqual(['10T16:00', '12T16:00']);
  });

  test('it follows the learner from Kyiv to Toronto', async () => {
    await phone.call('PUT', '/me', { timezone: 'America/Toronto' });
    await visit('10T16:00', '10T22:59', '10T23:00');
    expect(times(fcm.delivered)).toEqual(['10T23:00']);
  });

  test.each([
    [{ reminderTime: '20:00' }, 'T17:00'],
    [{ timezone: 'America/Toronto' }, 'T23:00'],
  ])('a change to %j brings no second one that day', async (change, time) => {
    await visit('10T16:00');
    await phone.call('PUT', '/me', change);
    await visit(`10${time}`, `11${time}`);
    expect(times(fcm.delivered)).toEqual(['10T16:00', `11${time}`]);
  });

  test('saving the same settings just as it falls due does not skip it', async () => {
    await visit('10T15:59');
    clock.advance(61_000);
    await bodyOf(phone.call('PUT', '/me', { reminderTime: '19:00', timezone: 'Europe/Kyiv' }));
    await register(phone, 'phone');
    await server.runChores();
    expect(times(fcm.delivered)).toEqual(['10T16:00']);
  });

  test("a server that was away sends today's late, and none for earlier days", async () => {
    await visit('12T08:00', '14T18:00', '14T18:01');
    expect(times(fcm.delivered)).toEqual(['14T18:00']);
  });

  test.each([
    ['clearing the time', () => phone.call('PUT', '/me', { reminderTime: null })],
    ['removing the device', () => phone.call('DELETE', '/me/push')],
    [
      'signing out',
      () => phone.call('POST', '/auth/sign-out', { refreshToken: phone.refreshToken }),
    ],
  ])('%s stops them', async (_name, stop) => {
    await stop();
    await visit('10T16:00');
    expect(fcm.tried).toEqual([]);
  });

  test('each device has one token, and a token has one owner', async () => {
    const longest = Buffer.from(crypto.getRandomValues(new Uint8Array(3072))).toString('base64url');
    const tablet = await signIn(server, phone.authenticator);
    await register(tablet, 'old');
    await register(tablet, longest);
    await visit('10T16:00');
    expect(fcm.delivered.map(({ token }) => token).sort()).toEqual([longest, 'phone'].sort());

    await register(await signUp(server), 'phone');
    await phone.call('DELETE', '/me/push');
    await visit('11T16:00');
    expect(fcm.delivered.slice(2).map(({ token }) => token)).toEqual([longest]);
    expect(await registered()).toContain('phone');
    await expect(register(phone, 'a\0b')).rejects.toThrow('400');
  });

  test.each([
    ['UNREGISTERED', fcmError(404, 'UNREGISTERED'), []],
    ['an invalid token', fcmError(400, 'INVALID_ARGUMENT'), []],
    [
      'an invalid payload',
      fcmError(400, 'INVALID_ARGUMENT', { details: [BAD_REQUEST] }),
      ['phone'],
    ],
    ['a bare 404', fcmError(404), ['phone']],
    ['SENDER_ID_MISMATCH', fcmError(403, 'SENDER_ID_MISMATCH'), ['phone']],
    ['THIRD_PARTY_AUTH_ERROR', fcmError(401, 'THIRD_PARTY_AUTH_ERROR'), ['phone']],
    ['a reply that never came', { hangUp: true }, ['phone']],
  ])('after %s it does not try again, and keeps only a live token', async (_name, reply, kept) => {
    fcm.script.push(reply);
    await visit('10T16:00', '10T17:00');
    expect(times(fcm.tried)).toEqual(['10T16:00']);
    expect(await registered()).toEqual(kept);
  });

  const unavailable = wait => fcmError(503, 'UNAVAILABLE', { headers: { 'retry-after': wait } });

  test.each([
    ['QUOTA_EXCEEDED', fcmError(429, 'QUOTA_EXCEEDED'), '10T16:02'],
    ['INTERNAL', fcmError(500, 'INTERNAL'), '10T16:02'],
    ['a revoked access token', fcmError(401), '10T16:02'],
    ['Retry-After in seconds', unavailable('600'), '10T16:10'],
    ['Retry-After as a date', unavailable('Wed, 10 Jun 2026 16:10:00 GMT'), '10T16:10'],
  ])('after %s it waits and tries again', async (_name, reply, expected) => {
    fcm.script.push(reply);
    await visit('10T16:00', '10T16:00:59', '10T16:02', '10T16:10', '10T17:00');
    expect(times(fcm.delivered)).toEqual([expected]);
  });

  test('tries again when FCM could not be reached', async () => {
    await fcm.goOffline();
    await visit('10T16:00');
    await fcm.goOnline();
    await visit('10T16:02');
    expect(times(fcm.delivered)).toEqual(['10T16:02']);
  });

  test('retries end with XP, with the day, and after a few tries', async () => {
    fcm.script.push(...Array(20).fill(fcmError(500, 'INTERNAL')));
    await visit('10T16:00');
    await phone.sync([xp({ localDate: '2026-06-10' })]);
    await visit('10T17:00', '11T16:00', '11T21:00');
    expect(times(fcm.tried)).toEqual(['10T16:00', '11T16:00']);
    await visit(...[16, 17, 18, 19, 20].flatMap(hour => [`12T${hour}:00`, `12T${hour}:30`]));
    expect(fcm.tried).toHaveLength(2 + MAX_TRIES);
  });
});
