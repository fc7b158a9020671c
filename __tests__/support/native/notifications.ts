import { NativeModules, Platform } from 'react-native';

const AuthorizationStatus = { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 };

const newInstall = () => ({
  /** What the learner says to the system's prompt. */
  answer: 'allow' as 'allow' | 'deny',
  /** Undefined until asked. A test sets it to play a visit to the system's settings. */
  allowed: undefined as boolean | undefined,
  /** How many prompts the learner has seen. */
  prompts: 0,
  /** Makes Firebase unable to give a token. */
  tokenFails: false,
  token: undefined as string | undefined,
  autoInit: false,
});

const refreshListeners = new Set<(token: string) => void>();
let issued = 0;

const issueToken = () => (notifications.token = `fcm-token-${++issued}`);

function prompt() {
  if (notifications.allowed !== undefined) return;
  notifications.prompts++;
  notifications.allowed = notifications.answer === 'allow';
}

function status() {
  const { allowed } = notifications;
  if (Platform.OS === 'android') return Number(allowed ?? Platform.Version < 33);
  return allowed === undefined ? AuthorizationStatus.NOT_DETERMINED : Number(allowed);
}

export const firebaseMessaging = {
  AuthorizationStatus,
  getMessaging() {
    if (!NativeModules.NativeRNFBTurboMessaging) throw new Error('Firebase is not linked.');
    return {};
  },
  hasPermission: async () => status(),
  async requestPermission() {
    if (Platform.OS === 'android') return AuthorizationStatus.AUTHORIZED;
    prompt();
    return status();
  },
  setAutoInitEnabled: async (_: unknown, on: boolean) => void (notifications.autoInit = on),
  async getToken() {
    if (notifications.tokenFails) throw new Error('[messaging/unknown] SERVICE_NOT_AVAILABLE');
    return notifications.token ?? issueToken();
  },
  deleteToken: async () => void (notifications.token = undefined),
  onTokenRefresh(_: unknown, listener: (token: string) => void) {
    refreshListeners.add(listener);
    return () => void refreshListeners.delete(listener);
  },
};

export function requestNotificationsOnAndroid() {
  if (Number(Platform.Version) < 33) return 'never_ask_again';
  prompt();
  return notifications.allowed ? 'granted' : 'denied';
}

export const notifications = {
  ...newInstall(),
  /** Whether the app was built with a Firebase project. */
  setFirebase(linked: boolean) {
    NativeModules.NativeRNFBTurboMessaging = linked ? {} : undefined;
  },
  refreshToken() {
    const token = issueToken();
    refreshListeners.forEach(listener => listener(token));
  },
  reset() {
    Object.assign(notifications, newInstall());
    notifications.setFirebase(true);
  },
};
