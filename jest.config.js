const { availableParallelism } = require('node:os')

// Packages that ship untranspiled JSX, Flow or ES modules.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@gorhom',
  '@kingstinct',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'standard-navigation',
  'uuid',
]

const BABEL_TRANSFORM = ['babel-jest', {
  babelrc: false,
  configFile: require.resolve('./test/support/babel.config.js'),
  caller: { name: 'metro', bundler: 'jest', platform: 'ios' },
}]

module.exports = {
  preset: 'jest-expo',
  globalSetup: '<rootDir>/test/support/jest-global-setup.js',
  // One extra worker uses the time that the server tests wait. More than four would exceed PostgreSQL's 100 connections.
  maxWorkers: Math.min(4, availableParallelism() + 1),
  // A worker's heap grows with each test file that renders the app.
  workerIdleMemoryLimit: '1GB',
  // The React Native build of axios needs XMLHttpRequest, which Node lacks.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  resolver: 'react-native-worklets/jest/resolver',
  // Reading a global through Jest's sandbox is slow.
  sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Math', 'Number', 'Object', 'String'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
  testEnvironment: '<rootDir>/test/support/jest-environment.js',
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  transform: { '\\.[jt]sx?$': BABEL_TRANSFORM, '\\.mjs$': BABEL_TRANSFORM },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))(?!.*\\.mjs$)`,
    '/node_modules/@react-native/babel-preset/',
  ],
}
