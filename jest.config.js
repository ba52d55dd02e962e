const typescript = require('./scripts/babelForNode.cjs');

/** Rules, storage, sync and the server: plain TypeScript under Node. */
const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{core,backend,mobile}/**/*.test.ts'],
  transform: { '\\.[jt]s$': ['babel-jest', typescript] },
  transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
};

/** Components, with the modules that a phone would get. */
const phone = (platform) => ({
  displayName: platform,
  rootDir: 'mobile',
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  setupFiles: ['<rootDir>/test/phoneSetup.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns: [
    '/node_modules/(?!.*(react-native|expo|react-navigation|uuid|i18n-js|make-plural))',
  ],
});

module.exports = { testTimeout: 60_000, projects: [node, phone('ios'), phone('android')] };
