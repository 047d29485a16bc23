// These ship as ES modules or untranspiled, for Metro to compile.
const UNCOMPILED = [
  '@?(react-native|expo|react-navigation)',
  'standard-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-redux',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/phone'],
  testEnvironment: '<rootDir>/test/phone/support/environment.mjs',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`, '/@react-native/babel-preset/'],
});

export default { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2 };
