import '@shopify/flash-list/jestSetup';
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

import { device } from '.';
import { routedFetch } from './network';
import { nativePasskey } from './passkeys';
import { nativePlayer } from './player';
import { nativeHaptics } from './signals';

jest.mock('@react-native-async-storage/async-storage', () => require('./disk'));
jest.mock('@react-native-community/netinfo', () => require('./network').netInfo);
jest.mock('@react-native-firebase/messaging', () => require('./notifications').firebaseMessaging);
jest.mock('react-native-blob-util', () => require('./files').blobUtil);
jest.mock('react-native-keychain', () => require('./keychain').keychainModule);
jest.mock('react-native-localize', () => require('./system').localize);
jest.mock('react-native-nitro-modules', () => require('./microphone').nitroModules);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: require('./system').appState,
}));
jest.mock('react-native/Libraries/Utilities/BackHandler', () => ({
  default: require('./system').backHandler,
}));
jest.mock('react-native/Libraries/PermissionsAndroid/PermissionsAndroid', () => ({
  default: require('./permissions').permissionsAndroid,
}));
// The carousel passes dependency lists that only browsers need, and Reanimated warns of each.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error });
  return reanimated;
});
// Under Jest, React Native gives its version as 1000.0, which Modalize takes for one before 0.65.
jest.mock('react-native-modalize/lib/utils/libraries', () => ({
  isBelowRN65: false,
  isRNGH2: () => true,
}));

NativeModules.Passkey = nativePasskey;
NativeModules.RNHapticFeedback = nativeHaptics;
NativeModules.TrackPlayer = nativePlayer;
globalThis.fetch = routedFetch;
device.reset();
