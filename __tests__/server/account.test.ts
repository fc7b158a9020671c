import { sha256 } from '../../server/secrets';
import { profileSchema } from '../../src/utils/contract/account';
import { reportOf } from '../support/reports';
import { bodyOf, ENGINES, signIn, signUp, startTestServer } from '../support/server';
import { startFakeFcm } from '../support/serverFakes';
import { closingAfterEach, DAY, deck, dumpTables, sharedServer, xp } from './fixtures';

const open = closingAfterEach();

describe.each(ENGINES)('accounts on %s', engine => {
  const server = sharedServer({ engine });
  const profileOf = device => bodyOf(device.call('GET', '/me'));

  test('a new account takes the profile, and a later sign-in leaves it alone', async () => {
    const profile = { goal: 'family', dailyGoalXp: 50, timezone: 'Europe/Kyiv' };
    const device = await signUp(server, { profile });
    const again = await signIn(server, device.authenticator, { goal: 'travel' });
    const stored = await profileOf(again);
    expect(stored).toMatchObject({ ...profile, id: device.userId, reminderTime: null });
    expect(profileSchema.parse(stored)).toEqual(stored);
  });

  test('a zone that the server does not know stops nobody from signing up', async () => {
    const device = await signUp(server, { profile: { timezone: 'Mars/Olympus' } });
    expect((await profileOf(device)).timezone).toBe('UTC');
  });

  test('changes to different fields, made together, are all kept', async () => {
    const device = await signUp(server);
    const before = await profileOf(device);
    const changes = [{ goal: 'travel' }, { dailyGoalXp: 10 }, { reminderTime: '07:30' }, {}];
    const ignored = { id: 'someone-else', createdAt: '2000-01-01T00:00:00.000Z' };
    await Promise.all([...changes, ignored].map(change => device.call('PUT', '/me', change)));
    expect(await profileOf(device)).toEqual(
      Object.assign(before, ...changes, { changedAt: expect.any(Object) }),
    );
  });

  test("a device's second change wins, though its first was longer on the way", async () => {
    const device = await signUp(server);
    const change = (dailyGoalXp, ms) =>
      bodyOf(
        device.call('PUT', '/me', {
          dailyGoalXp,
          waited: { dailyGoalXp: { ms, replaces: 0, device: 'phone' } },
        }),
      );
    await change(10, 0);
    expect((await change(50, 5000)).dailyGoalXp).toBe(50);
  });

  test('a change that waited offline replaces what its device had seen, and nothing later', async () => {
    const device = await signUp(server);
    const change = (fields, ms, replaces = 0) => {
      const waited = Object.fromEntries(Object.keys(fields).map(name => [name, { ms, replaces }]));
      return bodyOf(device.call('PUT', '/me', { ...fields, waited }));
    };
    const { changedAt } = await change({ dailyGoalXp: 50 }, DAY);
    expect(await change({ dailyGoalXp: 10, goal: 'travel' }, 4 * DAY)).toMatchObject({
      dailyGoalXp: 50,
      goal: 'travel',
    });
    // The device's clock was set back, and then forward, while these waited.
    expect((await change({ dailyGoalXp: 10 }, -DAY)).dailyGoalXp).toBe(50);
    expect((await change({ dailyGoalXp: 20 }, 9999 * DAY, changedAt.dailyGoalXp)).dailyGoalXp).toBe(
      20,
    );
    expect((await change({ dailyGoalXp: 10 }, 0)).dailyGoalXp).toBe(10);
  });

  test.each([
    ['timezone', 'Kyiv'],
    ['timezone', 'Europe/Kyiv\0'],
    ['timezone', 'local'],
    ['reminderTime', '24:00'],
    ['dailyGoalXp', 15],
    ['goal', null],
  ])('refuses %s = %j by name, and changes nothing', async (field, value) => {
    const device = await signUp(server);
    const before = await profileOf(device);
    const { status, body } = await device.call('PUT', '/me', { goal: 'culture', [field]: value });
    expect([status, body.message]).toEqual([400, expect.stringContaining(field)]);
    expect(await profileOf(device)).toEqual(before);
  });

  test("the same record ids, or another's cursor, reach nothing of another user", async () => {
    const [anna, bohdan] = [await signUp(server), await signUp(server)];
    const records = [deck('Anna'), xp()];
    const { cursor } = await anna.sync(records);
    expect((await bohdan.sync([deck('Bohdan', 9)], cursor)).records).toEqual([]);
    expect(await anna.download()).toEqual(records);
    expect(await bohdan.download()).toEqual([deck('Bohdan', 9)]);
  });

  test('deletion erases every row of the user and no other, and signs every device out', async () => {
    const fcm = await open(startFakeFcm());
    const own = await open(startTestServer({ engine, env: fcm.env }));
    async function activeUser(fcmToken) {
      const device = await signUp(own);
      await device.sync([xp(), deck('Family')]);
      await bodyOf(device.call('PUT', '/me/push', { fcmToken }));
      await bodyOf(device.call('POST', '/me/passkeys/options', {}));
      await bodyOf(device.call('POST', '/me/recovery-key', {}));
      await device.call('POST', '/me/reports', reportOf());
      return device;
    }
    await activeUser('staying');
    const before = await dumpTables(own.queries);
    const { deletedAccounts, ...used } = before;
    expect(Object.values(used)).not.toContainEqual([]);

    const leaver = await activeUser('leaving');
    const tablet = await signIn(own, leaver.authenticator);
    expect((await leaver.call('DELETE', '/me')).status).toBe(204);
    expect(await dumpTables(own.queries)).toEqual({
      ...before,
      deletedAccounts: [{ hash: sha256(leaver.userId) }],
    });
    await expect(tablet.sync([xp()])).rejects.toThrow('401');
    expect((await tablet.refresh()).status).toBe(401);
    await expect(signIn(own, leaver.authenticator)).rejects.toThrow('401');
  });

  test('tells a live account from a deleted one, and from one that it does not have', async () => {
    const ask = userId => server.request('POST', '/auth/status', { body: { userId } });
    const { userId, call } = await signUp(server);
    expect((await ask(userId)).body).toEqual({ status: 'active' });
    await call('DELETE', '/me');
    await server.runChores();
    expect((await ask(userId)).body).toEqual({ status: 'deleted' });
    expect((await ask('someone-else')).body).toEqual({ status: 'lost' });
    expect((await ask('\0')).status).toBe(400);
  });

  test('syncs that race a deletion leave nothing behind', async () => {
    const device = await signUp(server);
    const write = () => device.call('PUT', '/me/progress', { records: [xp()], cursor: null });
    const replies = await Promise.all([write(), device.call('DELETE', '/me'), write(), write()]);
    expect(replies.filter(({ status }) => ![200, 204, 401].includes(status))).toEqual([]);
    expect(JSON.stringify(await dumpTables(server.queries))).not.toContain(device.userId);
  });

  test('with no Firebase project, says that reminders are not set up', async () => {
    const device = await signUp(server);
    expect(await device.call('PUT', '/me/push', { fcmToken: 'token' })).toMatchObject({
      status: 409,
      body: { message: 'Reminders are not set up on this server.' },
    });
    expect((await device.call('DELETE', '/me/push')).status).toBe(204);
  });
});
