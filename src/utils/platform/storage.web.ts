import type { Storage } from './types';

export const storage: Storage = {
  // The app works whatever the answer, and in a browser that cannot be asked.
  askToKeep: () => void navigator.storage?.persist?.().catch(() => undefined),
};
