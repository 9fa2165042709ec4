// The mocks that the native libraries ship for Jest.

import { configure } from '@testing-library/react-native'

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-localize', () => require('react-native-localize/mock'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

configure({ asyncUtilTimeout: 20_000 })

// The app runs on real listeners and timers, whose updates arrive outside act(). Tests wait for them with findBy.
const logError = console.error
console.error = (message, ...values) => String(message).includes('not wrapped in act(') || logError(message, ...values)
