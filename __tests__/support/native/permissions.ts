import { requestMicrophoneOnAndroid } from './microphone';
import { requestNotificationsOnAndroid } from './notifications';

const PERMISSIONS = {
  POST_NOTIFICATIONS: 'android.permission.POST_NOTIFICATIONS',
  RECORD_AUDIO: 'android.permission.RECORD_AUDIO',
};

const REQUESTS = {
  [PERMISSIONS.POST_NOTIFICATIONS]: requestNotificationsOnAndroid,
  [PERMISSIONS.RECORD_AUDIO]: requestMicrophoneOnAndroid,
};

export const permissionsAndroid = {
  PERMISSIONS,
  RESULTS: { GRANTED: 'granted' },
  request: async (permission: string) => REQUESTS[permission](),
};
