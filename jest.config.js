// A zone with summer time, east of UTC, so that dates taken through UTC go wrong.
process.env.TZ = 'Europe/Zurich';

const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_ONLY = [
  'p-timeout',
  '@streamparser',
  'make-plural',
  'quick-lru',
  'hucre',
  'linebreak',
  'unicode-trie',
  'uuid',
];

const SOURCE = '\\.[jt]sx?$';
const [, babel] = transform[SOURCE];

const common = {
  roots: ['<rootDir>/tests'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/app/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_ONLY.join('|')}|`),
  ),
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'iOS',
      preset: 'jest-expo',
      transform: { '\\.mjs$': transform[SOURCE] },
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['/tests/android/'],
    },
    {
      ...common,
      displayName: 'Android',
      preset: 'jest-expo/android',
      setupFiles: [...common.setupFiles, '<rootDir>/tests/android/setup.ts'],
      // The Android preset would look for a Babel config file, which this project does not need.
      transform: { [SOURCE]: ['babel-jest', { ...babel, caller: { ...babel.caller, platform: 'android' } }] },
      testMatch: ['**/tests/android/*.test.tsx', '**/tests/screens/everyday.test.tsx'],
    },
  ],
};
