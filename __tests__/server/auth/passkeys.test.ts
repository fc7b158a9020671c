import { MAX_PASSKEYS } from '../../../server/auth/PasskeyCeremonies';
import { createAuthenticator } from '../../support/authenticator';
import { answerCeremony, bodyOf, ENGINES, signIn, signUp } from '../../support/server';
import { createClock, MINUTE, sharedServer } from '../fixtures';

const CERTIFICATE = Buffer.alloc(32, 0xfb);
const env = {
  PUBLIC_URL: 'https://stezhka.example',
  ANDROID_CERT_FINGERPRINTS: Array(32).fill('fb').join(':'),
  APPLE_APP_IDS: 'ABCDE12345.app.stezhka',
};

describe.each(ENGINES)('passkeys on %s', engine => {
  const clock = createClock();
  const server = sharedServer({ engine, env, now: clock.now });
  const verify = body => server.request('POST', '/auth/passkey/verify', { body });
  const begin = mode => bodyOf(server.request('POST', '/auth/passkey/options', { body: { mode } }));
  const newAuthenticator = () => createAuthenticator(server.origin);

  async function answerAdding(device, authenticator) {
    const { ceremonyId, options } = await bodyOf(device.call('POST', '/me/passkeys/options', {}));
    return { ceremonyId, credential: await authenticator.create(options) };
  }
  const addPasskey = async (device, authenticator) =>
    device.call('POST', '/me/passkeys', await answerAdding(device, authenticator));

  test('asks for a discoverable passkey and a verified user', async () => {
    expect((await begin('create')).options).toMatchObject({
      rp: { id: 'stezhka.example' },
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      pubKeyCredParams: [{ alg: -7 }, { alg: -257 }],
    });
    const { options } = await begin('signIn');
    expect(options.userVerification).toBe('required');
    expect(options.allowCredentials).toBeUndefined();
  });

  test('a passkey made in a browser signs in on Android', async () => {
    const { userId, authenticator } = await signUp(server);
    const origin = `android:apk-key-hash:${CERTIFICATE.toString('base64url')}`;
    const phone = createAuthenticator(origin, { credentials: authenticator.credentials });
    expect((await signIn(server, phone)).userId).toBe(userId);
  });

  test('serves the files that let the phone apps use the domain', async () => {
    const apple = await server.request('GET', '/.well-known/apple-app-site-association');
    expect(apple.body).toEqual({ webcredentials: { apps: [env.APPLE_APP_IDS] } });
    const [link] = (await server.request('GET', '/.well-known/assetlinks.json')).body;
    expect(link.relation).toContain('delegate_permission/common.get_login_creds');
    expect(link.target).toEqual({
      namespace: 'android_app',
      package_name: 'app.stezhka',
      sha256_cert_fingerprints: [env.ANDROID_CERT_FINGERPRINTS.toUpperCase()],
    });
  });

  test.each([
    ['another site', 'https://other.example', true],
    ['another Android app', `android:apk-key-hash:${'A'.repeat(43)}`, true],
    ['an unverified user', env.PUBLIC_URL, false],
  ])('refuses %s', async (_name, origin, verifiesUser) => {
    const { credentials } = (await signUp(server)).authenticator;
    const authenticator = createAuthenticator(origin, { credentials, verifiesUser });
    await expect(signIn(server, authenticator)).rejects.toThrow('400: That passkey could not');
    await expect(signUp(server, { authenticator })).rejects.toThrow('400: That passkey could not');
  });

  test('a challenge is answered once, even by two requests together', async () => {
    const { authenticator } = await signUp(server);
    const answer = await answerCeremony(server, 'signIn', authenticator);
    const replies = await Promise.all([verify(answer), verify(answer)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);

    const { ceremonyId } = await begin('signIn');
    expect((await verify({ ...answer, ceremonyId })).status).toBe(400);
  });

  test('a challenge expires after five minutes, and is then forgotten', async () => {
    const answer = await answerCeremony(server, 'create', newAuthenticator());
    clock.advance(5 * MINUTE);
    expect((await verify(answer)).body.message).toMatch('expired');
    await server.runChores();
    expect(await server.queries.selectFrom('ceremonies').selectAll().execute()).toEqual([]);
  });

  test("refuses one passkey's id with another's signature", async () => {
    const [owner, other] = [await signUp(server), await signUp(server)];
    other.authenticator.credentials[0].id = owner.authenticator.credentials[0].id;
    await expect(signIn(server, other.authenticator)).rejects.toThrow('400');
  });

  test('says when a passkey has no account', async () => {
    const authenticator = newAuthenticator();
    await answerCeremony(server, 'create', authenticator);
    await expect(signIn(server, authenticator)).rejects.toThrow('401: That passkey has no account');
  });

  test.each([null, { id: 'abc' }, { id: 'a\0b' }, { id: 'abc', rawId: 'abc', response: 7 }])(
    'refuses the credential %j',
    async credential => {
      for (const mode of ['create', 'signIn']) {
        const { status } = await verify({ ceremonyId: (await begin(mode)).ceremonyId, credential });
        expect([400, 401]).toContain(status);
      }
      expect((await verify({ ceremonyId: '\0', credential })).status).toBe(400);
    },
  );

  test('a second passkey opens the same account, and so does the first', async () => {
    const device = await signUp(server);
    const spare = newAuthenticator();
    expect((await addPasskey(device, spare)).status).toBe(204);
    expect((await signIn(server, spare)).userId).toBe(device.userId);
    expect((await signIn(server, device.authenticator)).userId).toBe(device.userId);
    await expect(addPasskey(device, spare)).rejects.toThrow('CredentialAlreadyExists');
  });

  test('a ceremony to add a passkey serves no other user or purpose', async () => {
    const [owner, other] = [await signUp(server), await signUp(server)];
    const answer = await answerAdding(owner, newAuthenticator());
    expect((await verify(answer)).status).toBe(400);
    expect((await other.call('POST', '/me/passkeys', answer)).status).toBe(400);
    const creation = await answerCeremony(server, 'create', newAuthenticator());
    expect((await other.call('POST', '/me/passkeys', creation)).status).toBe(400);
  });

  test('an account has a limited number of passkeys', async () => {
    const device = await signUp(server);
    for (let count = 1; count < MAX_PASSKEYS; count++) await addPasskey(device, newAuthenticator());
    await expect(addPasskey(device, newAuthenticator())).rejects.toThrow('409');
  });
});
