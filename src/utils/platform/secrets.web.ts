import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Secrets } from './types';

const storage = createAsyncStorage('secrets');

export const secrets: Secrets = {
  read: () => storage.getItem('session'),
  write: secret => storage.setItem('session', secret),
  clear: () => storage.clear(),
};
