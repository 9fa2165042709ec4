// Stops a release build from Xcode or Gradle with the name of a missing setting.

const { withAppBuildGradle, withPlugins, withXcodeProject } = require('expo/config-plugins')

const XCODE_PHASE_NAME = 'Bundle React Native code and images'
const XCODE_ANCHOR = 'if [[ -z "$ENTRY_FILE" ]]; then'
const XCODE_CHECK = `if [[ "$CONFIGURATION" != *Debug* ]]; then
  "$NODE_BINARY" "$PROJECT_ROOT/scripts/check-phone-settings.js" || exit 1
fi
`

const GRADLE_CHECK = `
def checkPhoneSettings = tasks.register('checkPhoneSettings', Exec) {
    commandLine 'node', "$projectRoot/scripts/check-phone-settings.js"
}
tasks.matching { it.name == 'preReleaseBuild' || it.name == 'createBundleReleaseJsAndAssets' }.configureEach {
    dependsOn checkPhoneSettings
}
`

const withXcodeCheck = (config) => withXcodeProject(config, (mod) => {
  const phase = mod.modResults.pbxItemByComment(XCODE_PHASE_NAME, 'PBXShellScriptBuildPhase')
  const script = JSON.parse(phase.shellScript)
  if (!script.includes(XCODE_ANCHOR)) throw new Error(`phase="${XCODE_PHASE_NAME}" does not contain ${XCODE_ANCHOR}`)
  phase.shellScript = JSON.stringify(script.replace(XCODE_ANCHOR, () => XCODE_CHECK + XCODE_ANCHOR))
  return mod
})

const withGradleCheck = (config) => withAppBuildGradle(config, (mod) => {
  mod.modResults.contents += GRADLE_CHECK
  return mod
})

module.exports = (config) => withPlugins(config, [withXcodeCheck, withGradleCheck])
