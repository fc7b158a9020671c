import { passkeys } from '../../../src/utils/platform/passkeys';
import { device, PHONES } from '../../support/native';

const OPTIONS = { challenge: 'Y2hhbGxlbmdl' };

describe.each(PHONES)('on %s', os => {
  beforeEach(() => device.reset(os));

  test.each(['create', 'get'] as const)('%s gives every field that WebAuthn needs', async kind => {
    const answer = ({ challenge }) => ({ id: 'a2V5', response: { challenge } });
    device.passkeys.use({ create: answer, get: answer });

    expect(await passkeys[kind](OPTIONS)).toEqual({
      id: 'a2V5',
      rawId: 'a2V5',
      type: 'public-key',
      clientExtensionResults: {},
      response: OPTIONS,
    });
  });

  test.each([
    ['UserCancelled', 'cancelled'],
    ['Interrupted', 'cancelled'],
    ['TimedOut', 'cancelled'],
    ['NoCredentials', 'missing'],
    ['CredentialAlreadyExists', 'exists'],
    ['NoCreateOption', 'unsupported'],
    ['RequestFailed', 'failed'],
    ['SomethingNew', 'failed'],
  ])('%s is "%s"', async (code, kind) => {
    device.passkeys.failNext(code);
    await expect(passkeys.create(OPTIONS)).rejects.toMatchObject({ kind });
  });

  test('a system too old for passkeys is "unsupported"', async () => {
    device.system.become(os, os === 'ios' ? '14.8' : 27);
    await expect(passkeys.get(OPTIONS)).rejects.toMatchObject({ kind: 'unsupported' });
  });
});
