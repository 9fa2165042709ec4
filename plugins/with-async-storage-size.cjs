// AsyncStorage on Android holds 6 MB by default, which a crate of about 2,500 records fills.

const { withGradleProperties } = require('expo/config-plugins')

module.exports = (config, { sizeMb }) => withGradleProperties(config, (mod) => {
  mod.modResults.push({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: String(sizeMb) })
  return mod
})
