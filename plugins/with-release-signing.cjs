// Signs Android release builds with the publisher's upload key. Expo's template signs them with its public debug key.

const { withAppBuildGradle } = require('expo/config-plugins')

const { replaceTemplateText } = require('./replace-template-text.cjs')

const SIGNING_CONFIG = `
        release {
            if (findProperty('CUESLIP_KEYSTORE_FILE')) storeFile = file(findProperty('CUESLIP_KEYSTORE_FILE'))
            storePassword = findProperty('CUESLIP_KEYSTORE_PASSWORD')
            keyAlias = findProperty('CUESLIP_KEY_ALIAS')
            keyPassword = findProperty('CUESLIP_KEY_PASSWORD')
        }`

const SIGNING_CHECK = `
def missingSigningProperties = ['CUESLIP_KEYSTORE_FILE', 'CUESLIP_KEYSTORE_PASSWORD', 'CUESLIP_KEY_ALIAS', 'CUESLIP_KEY_PASSWORD']
    .findAll { !findProperty(it) }
def checkSigningSettings = tasks.register('checkSigningSettings') {
    doLast {
        if (missingSigningProperties) throw new GradleException("Missing setting: \${missingSigningProperties.join(', ')}. See docs/phone.md.")
    }
}
tasks.matching { it.name == 'preReleaseBuild' }.configureEach { dependsOn checkSigningSettings }
`

module.exports = (config) => withAppBuildGradle(config, (mod) => {
  replaceTemplateText({ mod, pattern: /release \{\n( +)[^}]*?signingConfigs\.debug/, replacement: 'release {\n$1signingConfig signingConfigs.release' })
  replaceTemplateText({ mod, pattern: /signingConfigs \{/, replacement: `$&${SIGNING_CONFIG}` })
  mod.modResults.contents += SIGNING_CHECK
  return mod
})
