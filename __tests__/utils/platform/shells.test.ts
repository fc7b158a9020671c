import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { fonts, PALETTES } from '../../../src/components/theme/tokens';

const ROOT = path.join(__dirname, '../../..');
const read = (file: string) => readFileSync(path.join(ROOT, file), 'utf8');

test("both shells bundle exactly the theme's fonts", () => {
  const files = Object.values(fonts)
    .map(name => `${name}.ttf`)
    .sort();

  expect(readdirSync(path.join(ROOT, 'assets/fonts')).sort()).toEqual([...files, 'OFL.txt']);
  expect(read('ios/Stezhka/Info.plist').match(/[\w-]+\.ttf/g)).toEqual(files);
});

test.each([
  ['light', 'values', 0],
  ['dark', 'values-night', 1],
] as const)("the %s launch screens have the theme's ground", (scheme, folder, index) => {
  const { ground, action } = PALETTES[scheme];
  const android = read(`android/app/src/main/res/${folder}/colors.xml`);
  const ios = JSON.parse(read('ios/Stezhka/Images.xcassets/Ground.colorset/Contents.json'));
  const { red, green, blue } = ios.colors[index].color.components;

  expect(android).toContain(`"ground">${ground}<`);
  expect(android).toContain(`"action">${action}<`);
  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(ground);
});

test.each([
  [[], { android: null, ios: null }],
  [['android/app/google-services.json'], { ios: null }],
  [['ios/Stezhka/GoogleService-Info.plist'], { android: null }],
])('with %j, Firebase is left out of %j', (files, platforms) => {
  const project = mkdtempSync(path.join(tmpdir(), 'stezhka-'));
  const config = path.join(project, 'react-native.config.js');
  cpSync(path.join(ROOT, 'react-native.config.js'), config);
  for (const file of files.map(name => path.join(project, name))) {
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, '');
  }
  const { dependencies } = require(config);
  rmSync(project, { recursive: true });

  expect(dependencies).toEqual({
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/messaging': { platforms },
  });
});

test('every iOS build needs version 16, the first with passkeys', () => {
  const targets = read('ios/Stezhka.xcodeproj/project.pbxproj').match(
    /(?<=DEPLOYMENT_TARGET = )[\d.]+/g,
  );
  expect(new Set(targets)).toEqual(new Set(['16.0']));
  expect(read('ios/Podfile')).toContain("platform :ios, '16.0'");
});

test.each(['app', 'messaging'])('Firebase %s asks for no Kotlin other than ours', name => {
  const [, ours] = /kotlinVersion = "(.+)"/.exec(read('android/build.gradle'));
  const gradle = read(`node_modules/@react-native-firebase/${name}/android/build.gradle`);
  const asked = gradle.match(/(?<=kotlin-gradle-plugin.*)\d+\.\d+\.\d+/g) ?? [];
  expect(asked.filter(version => version !== ours)).toEqual([]);
});

test('both shells may ask for the microphone, and neither requires one', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('<uses-permission android:name="android.permission.RECORD_AUDIO" />');
  expect(manifest).toContain('"android.hardware.microphone" android:required="false"');
  expect(read('ios/Stezhka/Info.plist')).toMatch(
    /<key>NSMicrophoneUsageDescription<\/key>\s*<string>.+<\/string>/,
  );
});
