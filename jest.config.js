const APP_TESTS = '<rootDir>/__tests__/(acceptance|components|screens|store|utils/(api|platform))/';
const BROWSER_TESTS = '<rootDir>/__tests__/browser/';

/** Packages that the app's tests must pass through Babel. */
const NOT_COMMONJS = [
  '[^/]*react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'react-redux',
  'immer',
  'nanoid',
  'yaml',
  'feedsmith',
  'entities',
  'cookie',
  'content-disposition',
];

const shared = {
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/server', '<rootDir>/content/tools'],
  testMatch: ['**/*.test.ts?(x)'],
  globalSetup: '<rootDir>/__tests__/support/globalSetUp.ts',
};

const onNode = {
  ...shared,
  testEnvironment: 'node',
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: '20' } }], '@babel/preset-typescript'],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!(feedsmith|entities|cookie|content-disposition)/)'],
};

const onPhone = {
  ...shared,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/appSetUp.ts'],
  setupFiles: ['<rootDir>/__tests__/support/native/setUp.ts'],
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${NOT_COMMONJS.join('|')})/)`],
};

module.exports = {
  testTimeout: 300_000,
  projects: [
    { ...onNode, displayName: 'node', testPathIgnorePatterns: [APP_TESTS, BROWSER_TESTS] },
    { ...onPhone, displayName: 'app', testMatch: [`${APP_TESTS}**/*.test.ts?(x)`] },
    {
      ...onNode,
      displayName: 'browser',
      roots: [BROWSER_TESTS],
      globalSetup: '<rootDir>/__tests__/support/browserSetUp.ts',
    },
  ],
};
