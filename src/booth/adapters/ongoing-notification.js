// Android's counterpart of the Live Activity: an ongoing notification on a foreground service.

import notifee, { AndroidImportance, AndroidVisibility } from '@notifee/react-native'

import { getOngoingNotificationText } from '#booth/device/live-content.js'

import { ANDROID_NOTIFICATION_DEFAULTS } from './notifications.js'

async function displayContent ({ content }) {
  // The lock screen hides notifications of lower importance by default. The channel has no sound.
  const channelId = await notifee.createChannel({
    id: 'session',
    name: content.channelName,
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false
  })
  await notifee.displayNotification({
    id: 'session',
    ...getOngoingNotificationText(content),
    android: {
      ...ANDROID_NOTIFICATION_DEFAULTS,
      channelId,
      asForegroundService: true,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      color: content.textColor,
      visibility: AndroidVisibility.PUBLIC
    }
  })
}

export function createOngoingNotification () {
  // React Native pauses timers in the background unless a headless task is running, and Firestore needs them to
  // reconnect. This task is that one. It never resolves, since stopForegroundService is what ends the service.
  notifee.registerForegroundService(() => new Promise(() => {}))

  return {
    startActivity: (update) => displayContent(update).then(() => true),
    updateActivity: displayContent,
    endActivity: () => notifee.stopForegroundService()
  }
}
