// `npm run build`: the functions with the guest page, and the iOS and Android release bundles.
// `--functions-only` skips the phone bundles.

import { getReleaseSettings } from '#booth/build-settings.js'

import { buildFunctions } from './build-functions.js'
import { buildPhoneBundles } from './build-phone-bundles.js'
import { assertPhoneSettings } from './phone-settings.js'

try {
  assertPhoneSettings()
  await buildFunctions({ outputDirectory: 'build/functions', settings: getReleaseSettings() })
  if (!process.argv.includes('--functions-only')) await buildPhoneBundles({ outputDirectory: 'build/phone' })
} catch (error) {
  console.error(`Build failed: ${error.message}`)
  process.exitCode = 1
}
