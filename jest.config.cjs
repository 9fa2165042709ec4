// Renders the booth app as React Native, against the emulators.

// Firebase Auth needs a working fetch, which Expo's own does not provide under Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1'

const PACKAGES_TO_TRANSFORM = [
  'react-native', '@react-native', 'expo', '@expo', '@shopify/flash-list', 'react-router-native', 'react-redux', 'immer',
  '@formatjs', '@point-of-sale', 'uqr', 'react-error-boundary'
]

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test/booth'],
  testMatch: ['<rootDir>/test/booth/**/*.test.{js,jsx}'],
  testTimeout: 90_000,
  maxWorkers: 2,
  // RTK Query keeps an unused listener for a minute, on a timer that outlives the last test.
  forceExit: true,
  resolver: '<rootDir>/test/booth/support/resolver.cjs',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/booth/support/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/'
  ]
}
