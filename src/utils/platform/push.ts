import { Linking, PermissionsAndroid, Platform, TurboModuleRegistry } from 'react-native';

import type { Push } from './types';

const NO_FIREBASE =
  'This copy of the app was built without a Firebase project, which reminders need.';

/** Android 13 is the first to ask before an app may notify. */
const FIRST_PROMPTING_ANDROID = 33;

/** react-native.config.js links Firebase only into builds that have its project file. */
const isLinked = () => Boolean(TurboModuleRegistry.get('NativeRNFBTurboMessaging'));

async function loadFirebase() {
  if (!isLinked()) throw new Error(NO_FIREBASE);
  const sdk = await import('@react-native-firebase/messaging');
  return { sdk, messaging: sdk.getMessaging() };
}

async function hasPermission(): Promise<boolean> {
  if (!isLinked()) return false;
  const { sdk, messaging } = await loadFirebase();
  const status = await sdk.hasPermission(messaging);
  const { AUTHORIZED, PROVISIONAL } = sdk.AuthorizationStatus;
  return status === AUTHORIZED || status === PROVISIONAL;
}

async function prompt(): Promise<void> {
  if (Platform.OS !== 'android') {
    const { sdk, messaging } = await loadFirebase();
    await sdk.requestPermission(messaging, { alert: true, sound: true, badge: false });
  } else if (Platform.Version >= FIRST_PROMPTING_ANDROID) {
    // Firebase's own request never prompts on Android, and always says yes.
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
}

export const push: Push = {
  unavailableReason: () => (isLinked() ? undefined : NO_FIREBASE),
  hasPermission,
  async requestPermission() {
    if (isLinked()) await prompt();
    return hasPermission();
  },
  async getToken() {
    const { sdk, messaging } = await loadFirebase();
    // firebase.json keeps it off until now, so that Google hears nothing of learners without reminders.
    await sdk.setAutoInitEnabled(messaging, true);
    return sdk.getToken(messaging);
  },
  async deleteToken() {
    if (!isLinked()) return;
    const { sdk, messaging } = await loadFirebase();
    await sdk.setAutoInitEnabled(messaging, false);
    await sdk.deleteToken(messaging);
  },
  onTokenRefresh(listener) {
    const listening = loadFirebase()
      .then(({ sdk, messaging }) => sdk.onTokenRefresh(messaging, listener))
      .catch(() => undefined);
    return () => void listening.then(stop => stop?.());
  },
  openSettings: () => Linking.openSettings(),
};
