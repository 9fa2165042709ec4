// Firestore's Node build uses gRPC, whose listeners can stall against the emulator, so its browser build is used.

const resolveReactNative = require('@react-native/jest-preset/jest/resolver')
const resolveWorklets = require('react-native-worklets/jest/resolver')

module.exports = (request, options) => {
  if (/^@?firebase\//.test(request)) {
    const platformCondition = /firestore|webchannel/.test(request) ? 'browser' : 'node'
    return options.defaultResolver(request, { ...options, conditions: [platformCondition, 'require', 'default'] })
  }
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) => resolveReactNative(path, { ...workletOptions, defaultResolver: options.defaultResolver })
  })
}
