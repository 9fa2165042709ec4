// Xcode and Gradle run this before a release build. Xcode lists a line that starts with "error:" among its issues.

import { assertPhoneSettings } from './phone-settings.js'

try {
  assertPhoneSettings()
} catch (error) {
  console.error(`error: ${error.message}`)
  process.exitCode = 1
}
