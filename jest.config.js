const APP_TESTS = '<rootDir>/__tests__/(acceptance|components|screens|store|utils/(api|platform))/';
const BROWSER_TESTS = '<rootDir>/__tests__/browser/';

const shared = {
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/server', '<rootDir>/content/tools'],
  testMatch: ['**/*.test.ts?(x)'],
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

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...onNode, displayName: 'node', testPathIgnorePatterns: [APP_TESTS, BROWSER_TESTS] },
    { ...onNode, displayName: 'browser', roots: [BROWSER_TESTS] },
  ],
};
