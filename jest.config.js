/** Packages that publish untranspiled source or ES modules. Each entry matches as a prefix. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'immer',
  'react-redux',
  '@reduxjs/toolkit',
  'react-error-boundary',
];

/**
 * The iOS preset runs every test. The Android preset repeats those of code that can differ there:
 * device adapters, shared components and screens.
 */
const TEST_DIRECTORIES = {
  ios: ['test'],
  android: ['test/services', 'test/components', 'test/screens'],
};

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: TEST_DIRECTORIES[platform].map((directory) => `<rootDir>/${directory}`),
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: Object.keys(TEST_DIRECTORIES).map(createProject),
  // The first test of a file also pays for transforming React Native's lazily required modules.
  testTimeout: 180_000,
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
};
