// The notification icon, and the type of notifee's foreground service.

const { copyFile } = require('node:fs/promises')
const { join } = require('node:path')

const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = require('expo/config-plugins')

const ICON_FILE_NAME = 'ic_notification.xml'

// Android stops a shortService after 3 minutes and a dataSync service after 6 hours. A night is longer.
const FOREGROUND_SERVICE = {
  $: {
    'android:name': 'app.notifee.core.ForegroundService',
    'android:foregroundServiceType': 'specialUse',
    'tools:replace': 'android:foregroundServiceType'
  },
  property: [{
    $: {
      'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
      'android:value': 'Receives song requests and prints their tickets during a session that the operator starts and ends'
    }
  }]
}

const withServiceType = (config) => withAndroidManifest(config, (mod) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
  application.service = [...application.service ?? [], FOREGROUND_SERVICE]
  return mod
})

const withIcon = (config) => withDangerousMod(config, ['android', async (mod) => {
  const { projectRoot, platformProjectRoot } = mod.modRequest
  await copyFile(join(projectRoot, 'assets/icons', ICON_FILE_NAME), join(platformProjectRoot, 'app/src/main/res/drawable', ICON_FILE_NAME))
  return mod
}])

module.exports = (config) => withPlugins(config, [withServiceType, withIcon])
