/** Google sign-in returns to an iOS app through its client id, reversed. */
exports.getGoogleUrlScheme = (iosClientId) => iosClientId.split('.').reverse().join('.')
