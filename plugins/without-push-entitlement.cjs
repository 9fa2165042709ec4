// expo-widgets adds the push entitlement even with push turned off. Mods run in reverse order, so this plugin is
// listed before it in app.json.

const { withEntitlementsPlist } = require('expo/config-plugins')

module.exports = (config) => withEntitlementsPlist(config, (mod) => {
  delete mod.modResults['aps-environment']
  return mod
})
