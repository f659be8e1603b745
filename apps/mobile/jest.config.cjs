// Name prefixes of the packages that publish ES modules, Flow or TypeScript instead of CommonJS.
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  'nativewind',
  'hpke',
  '@panva',
  '@noble',
  '@scure',
  'supercluster',
  'kdbush',
  'p-timeout',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/{__tests__,__integration__}/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    // The React Native build of axios needs XMLHttpRequest, which the test environment lacks.
    '^axios$': require.resolve('axios'),
    // The worklets plugin has to compile the sheet from its source, as it does under Metro.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  clearMocks: true,
  // With an empty cache, the first render of a file compiles React Native's lazily loaded modules.
  testTimeout: 60_000,
};
