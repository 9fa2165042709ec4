// Debug builds load the dev entry from Metro. Release builds embed index.js and never read these paths.

const { withAppDelegate, withMainApplication, withPlugins } = require('expo/config-plugins')

const { replaceTemplateText } = require('./replace-template-text.cjs')

const DEBUG_ENTRY = 'dev/booth/device-entry'

const withIosDebugEntry = (config) => withAppDelegate(config, (mod) => (
  replaceTemplateText({ mod, pattern: /forBundleRoot: "[^"]+"/, replacement: `forBundleRoot: "${DEBUG_ENTRY}"` })
))

const withAndroidDebugEntry = (config) => withMainApplication(config, (mod) => (
  replaceTemplateText({ mod, pattern: /( +)context = applicationContext,\n/, replacement: `$&$1jsMainModulePath = "${DEBUG_ENTRY}",\n` })
))

module.exports = (config) => withPlugins(config, [withIosDebugEntry, withAndroidDebugEntry])
