import type { Push } from './types';

const REASON = 'Reminders need the phone app. A browser cannot receive them.';

export const push: Push = {
  unavailableReason: () => REASON,
  requestPermission: async () => false,
  hasPermission: async () => false,
  getToken: () => Promise.reject(new Error(REASON)),
  deleteToken: async () => undefined,
  onTokenRefresh: () => () => undefined,
  openSettings: async () => undefined,
};
