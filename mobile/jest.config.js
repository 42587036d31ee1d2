/** Packages that ship only ES modules or untranspiled source. */
const TRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify/flash-list',
  '@notifee',
  'victory',
  'uuid',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  setupFiles: ['<rootDir>/src/testing/nativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/eachTest.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // Generous, because a busy machine must not fail a test that measures no time.
  testTimeout: 120_000,
};
