const {availableParallelism} = require('node:os');
const {transformIgnorePatterns} = require('jest-expo/jest-preset');

const SHIPPED_UNCOMPILED =
  '@shopify/flash-list|@notifee|immer|react-redux|@reduxjs|@standard-schema|es-hangul|@hyunbinseo';

const platform = process.env.TEST_PLATFORM ?? 'ios';

module.exports = {
  displayName: platform,
  preset: 'jest-expo',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {caller: {name: 'metro', bundler: 'jest', platform}},
    ],
  },
  roots: ['<rootDir>/src'],
  testEnvironment: '<rootDir>/testkit/environment.js',
  globalSetup: '<rootDir>/testkit/startServer.js',
  globalTeardown: '<rootDir>/testkit/stopServer.js',
  setupFiles: ['<rootDir>/testkit/device.js'],
  setupFilesAfterEnv: ['<rootDir>/testkit/eachTest.js'],
  // Each has a server of its own.
  maxWorkers: Math.min(Math.ceil(availableParallelism() / 2), 3),
  testTimeout: 60_000,
  // The Node builds, so that tests reach the real server over real sockets.
  moduleNameMapper: {
    '^axios$': require.resolve('axios'),
    '^socket.io-client$': require.resolve('socket.io-client'),
    '^engine.io-client$': require.resolve('engine.io-client'),
    '^ws$': require.resolve('ws', {
      paths: [require.resolve('engine.io-client')],
    }),
  },
  transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
    pattern.replace('(?!(', `(?!(${SHIPPED_UNCOMPILED}|`),
  ),
};
