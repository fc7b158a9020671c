import * as Keychain from 'react-native-keychain';

import type { Secrets } from './types';

const service = 'app.stezhka.session';

export const secrets: Secrets = {
  async read() {
    const stored = await Keychain.getGenericPassword({ service });
    return stored ? stored.password : null;
  },
  async write(secret) {
    // Readable while locked, as an episode saves its place then; never copied into a backup.
    const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    const saved = await Keychain.setGenericPassword('session', secret, { service, accessible });
    if (!saved) throw new Error('This device could not store the session.');
  },
  async clear() {
    await Keychain.resetGenericPassword({ service });
  },
};
