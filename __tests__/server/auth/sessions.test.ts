import { jwtDecode } from 'jwt-decode';

import { MAX_SESSIONS } from '../../../server/auth/RotatingSessions';
import { Tokens } from '../../../server/auth/Tokens';
import { FIXED_SESSION } from '../../../server/standin/FixedIdentity';
import { ENGINES, signIn, signUp } from '../../support/server';
import { createClock, DAY, dumpTables, MINUTE, sharedServer } from '../fixtures';

const encode = value => Buffer.from(JSON.stringify(value)).toString('base64url');

test('the tokens that version 1.0.0 issued still hold', () => {
  const tokens = new Tokens('the secret of a released server');
  const access =
    'eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJzdWIiOiJvbGhhIiwic2lkIjoicGhvbmUiLCJpYXQiOjE4MDAwMDAwMDAsImV4cCI6MTgwMDAwMDkwMH0.2hJBfV-qd0yzbeFGc3F40hW9Fyt9VpDSDQO68ZvtfL8';
  const refresh =
    'fffffffffffffffffffffffffffffffffffffffffff.3.2e_XgwdJBUcBz6F_4Dy6Mx78aKYBwSyzajWhzxXEFOI';
  expect(tokens.readAccess(access, 1_800_000_000_000)).toEqual({
    userId: 'olha',
    sessionId: 'phone',
  });
  expect(tokens.readRefresh(refresh)).toEqual({ family: 'f'.repeat(43), generation: 3 });
});

describe.each(ENGINES)('sessions on %s', engine => {
  const clock = createClock();
  const server = sharedServer({ engine, now: clock.now });
  const post = (path, refreshToken) => server.request('POST', path, { body: { refreshToken } });
  const statusWith = async token => (await server.request('GET', '/me', { token })).status;

  test('an access token lasts fifteen minutes, and a refresh gives another', async () => {
    const device = await signUp(server);
    const { iat, exp } = jwtDecode(device.accessToken);
    expect([iat, exp - iat]).toEqual([clock.now() / 1000, 900]);
    clock.advance(15 * MINUTE);
    expect(await statusWith(device.accessToken)).toBe(401);
    await device.refresh();
    expect(await statusWith(device.accessToken)).toBe(200);
  });

  test('a refresh whose reply was lost can be repeated', async () => {
    const device = await signUp(server);
    const first = device.refreshToken;
    await Promise.all([post('/auth/refresh', first), post('/auth/refresh', first)]);
    clock.advance(30 * DAY);
    expect((await device.refresh()).status).toBe(200);
    expect(device.refreshToken).not.toBe(first);
    expect((await device.refresh()).status).toBe(200);
  });

  test('a token whose successor has been used ends its session, and no other', async () => {
    const device = await signUp(server);
    const other = await signIn(server, device.authenticator);
    const copied = device.refreshToken;
    await device.refresh();
    await device.refresh();
    expect((await post('/auth/refresh', copied)).status).toBe(401);
    expect(await statusWith(device.accessToken)).toBe(401);
    expect((await device.refresh()).status).toBe(401);
    expect(await statusWith(other.accessToken)).toBe(200);
  });

  test('signing out holds at once, for that device alone, and can be repeated', async () => {
    const device = await signUp(server);
    const other = await signIn(server, device.authenticator);
    expect((await post('/auth/sign-out', device.refreshToken)).status).toBe(204);
    expect((await post('/auth/sign-out', device.refreshToken)).status).toBe(204);
    expect(await statusWith(device.accessToken)).toBe(401);
    expect((await device.refresh()).status).toBe(401);
    expect(await statusWith(other.accessToken)).toBe(200);
  });

  test("a session's id ends it, and opens nothing", async () => {
    const device = await signUp(server);
    const sessionId = jwtDecode(device.accessToken).sid;
    expect([await statusWith(sessionId), (await post('/auth/refresh', sessionId)).status]).toEqual([
      401, 401,
    ]);
    await server.request('POST', '/auth/sign-out', { body: { sessionId } });
    expect((await device.refresh()).status).toBe(401);
  });

  test('past the limit, a sign-in ends the session that has been idle longest', async () => {
    const [stranger, daily] = [await signUp(server), await signUp(server)];
    const idle = await signIn(server, daily.authenticator);
    clock.advance(MINUTE);
    for (let count = 2; count < MAX_SESSIONS; count++) await signIn(server, daily.authenticator);
    await daily.refresh();
    expect(await statusWith(idle.accessToken)).toBe(200);

    const newest = await signIn(server, daily.authenticator);
    const statuses = [idle, daily, newest, stranger].map(each => statusWith(each.accessToken));
    expect(await Promise.all(statuses)).toEqual([401, 200, 200, 200]);
  });

  test('a session lasts while it is used, and ends after 180 idle days', async () => {
    const device = await signUp(server);
    for (const [days, status] of [
      [179, 200],
      [179, 200],
      [180, 401],
    ]) {
      clock.advance(days * DAY);
      expect((await device.refresh()).status).toBe(status);
    }
    await server.runChores();
    expect((await dumpTables(server.queries)).sessions).toEqual([]);
  });

  test('the database holds no part of a refresh token', async () => {
    const [family, , signature] = (await signUp(server)).refreshToken.split('.');
    expect(JSON.stringify(await dumpTables(server.queries))).not.toMatch(
      new RegExp(`${family}|${signature}`),
    );
  });

  test("refuses forged access tokens, and the stand-in's", async () => {
    const [device, victim] = [await signUp(server), await signUp(server)];
    const [header, payload, signature] = device.accessToken.split('.');
    const claims = jwtDecode(device.accessToken);
    const caller = { userId: claims.sub, sessionId: claims.sid };
    for (const token of [
      undefined,
      'nonsense',
      `${header}.${encode({ ...claims, sub: victim.userId })}.${signature}`,
      `${encode({ alg: 'none' })}.${payload}.`,
      new Tokens('another secret').access(caller, clock.now()),
      device.refreshToken,
      FIXED_SESSION.accessToken,
    ]) {
      expect(await statusWith(token)).toBe(401);
    }
  });

  test("refuses forged refresh tokens, and the stand-in's, with no harm to the session", async () => {
    const device = await signUp(server);
    for (const token of [
      '',
      '\0',
      device.refreshToken.replace('.0.', '.7.'),
      device.refreshToken.replace('.0.', '.00.'),
      device.accessToken,
      FIXED_SESSION.refreshToken,
    ]) {
      expect((await post('/auth/refresh', token)).status).toBe(401);
      await post('/auth/sign-out', token);
    }
    expect((await device.refresh()).status).toBe(200);
  });
});
