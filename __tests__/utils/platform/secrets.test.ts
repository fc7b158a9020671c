import { secrets } from '../../../src/utils/platform/secrets';
import { device, PHONES } from '../../support/native';

describe.each(PHONES)('on %s', os => {
  beforeEach(() => device.reset(os));

  test('the latest session stays on this device until it is cleared', async () => {
    await secrets.write('old');
    await secrets.write('new');

    expect(await secrets.read()).toBe('new');
    expect([...device.keychain.items.values()]).toMatchObject([
      { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    ]);

    await secrets.clear();
    expect(await secrets.read()).toBeNull();
  });
});
