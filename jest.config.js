const esmPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'sonner-native',
  '@gorhom',
  '@google/react-native-make-payment',
  '@reduxjs',
  'react-redux',
  'immer',
  'country-flag-icons',
].join('|');

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    fakeTimers: { enableGlobally: true },
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/build'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${esmPackages}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
