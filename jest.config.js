const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  '@gorhom',
  '@notifee',
  '@bam.tech',
  '@noble',
  'gifted-charts-core',
  'immer',
  'kdbush',
  'nanoid',
  'react-redux',
  'standard-navigation',
  'supercluster',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/native'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/app/setup.js',
  ],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
  testTimeout: 120000,
};
