const preset = require('jest-expo/ios/jest-preset');

const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@?firebase',
  'lucide-react-native',
  'pretendard',
  'toastify-react-native',
];

/** Screen tests run the iOS files, which the browser tests never reach. */
module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/@react-native/babel-preset/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test-support/nativeModules.ts'],
  // On a cold cache, a file's first test compiles the components that React Native loads lazily.
  testTimeout: 60_000,
};
