const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/Stezhka/GoogleService-Info.plist',
};

/** Firebase fails at launch without its project file, so it is linked only where there is one. */
const platforms = Object.fromEntries(
  Object.entries(FIREBASE_FILES)
    .filter(([, file]) => !existsSync(path.join(__dirname, file)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/messaging': { platforms },
  },
};
