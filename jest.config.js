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

/** No code that these directories test depends on the platform, so one preset runs them. */
const PLATFORM_INDEPENDENT_TESTS = '<rootDir>/test/(api|domain|redux|theme)/';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: platform === 'ios' ? [] : [PLATFORM_INDEPENDENT_TESTS],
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
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also pays for transforming React Native's lazily required modules.
  testTimeout: 180_000,
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
};
