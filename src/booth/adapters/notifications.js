// Local notifications. A notification's id is the path that it opens.

import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native'
import escapeHtml from 'escape-html'
import { Platform } from 'react-native'

const CHANNEL_ID = 'alerts'

// Without a press action, tapping an Android notification does not open the app.
export const ANDROID_NOTIFICATION_DEFAULTS = { smallIcon: 'ic_notification', pressAction: { id: 'default' } }

let onPress = null
let pendingPath = null

// A tap that launches the app arrives before the booth has subscribed.
async function handleEvent ({ type, detail }) {
  const path = detail.notification?.data?.path
  if (type !== EventType.PRESS || !path) return
  if (onPress) onPress(path)
  else pendingPath = path
}

notifee.onForegroundEvent(handleEvent)
notifee.onBackgroundEvent(handleEvent)

function isAuthorized ({ authorizationStatus }) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED
}

// On Android, notifee parses a title and a body as HTML.
function formatText (text) {
  return Platform.OS === 'android' ? escapeHtml(text) : text
}

export const notifications = {
  fetchIsPermitted: () => notifee.getNotificationSettings().then(isAuthorized),
  requestPermission: () => notifee.requestPermission().then(isAuthorized),

  async showAlert ({ title, body, path, channelName }) {
    await notifee.createChannel({ id: CHANNEL_ID, name: channelName, importance: AndroidImportance.HIGH })
    await notifee.displayNotification({
      id: path,
      title: formatText(title),
      body: formatText(body),
      data: { path },
      android: { ...ANDROID_NOTIFICATION_DEFAULTS, channelId: CHANNEL_ID }
    })
  },

  removeAlert: (path) => notifee.cancelDisplayedNotification(path),

  subscribeToPresses (listener) {
    onPress = listener
    if (pendingPath) listener(pendingPath)
    pendingPath = null
    return () => { onPress = null }
  }
}
