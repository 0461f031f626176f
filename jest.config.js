// A zone with summer time, east of UTC, so that dates taken through UTC go wrong.
process.env.TZ = 'Europe/Zurich';

const preset = require('jest-expo/jest-preset');

const ESM_ONLY = ['p-timeout', '@streamparser', 'make-plural'];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/tests'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/app/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_ONLY.join('|')}|`),
  ),
  testTimeout: 120_000,
};
