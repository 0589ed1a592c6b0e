const { availableParallelism } = require('node:os')
const expoPreset = require('jest-expo/jest-preset')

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

module.exports = {
  preset: 'jest-expo',
  // More workers would exceed PostgreSQL's default limit of 100 connections in the server tests.
  maxWorkers: Math.min(4, availableParallelism()),
  // A worker's heap grows with each test file that renders the app.
  workerIdleMemoryLimit: '1GB',
  // The React Native build of axios needs XMLHttpRequest, which Node lacks.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
  testEnvironment: '<rootDir>/test/support/time-zone-environment.js',
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))(?!.*\\.mjs$)`,
    '/node_modules/@react-native/babel-preset/',
  ],
}
