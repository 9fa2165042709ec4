// Applies Google sign-in's own plugin, when the optional iOS client id is set.

const { withPlugins } = require('expo/config-plugins')

const { getGoogleUrlScheme } = require('./google-url-scheme.cjs')

module.exports = (config) => {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
  if (!iosClientId) return config
  return withPlugins(config, [['@react-native-google-signin/google-signin', { iosUrlScheme: getGoogleUrlScheme(iosClientId) }]])
}
