// Text for Android notifications, whose title and body notifee parses as HTML.

import { formatDetails } from '#shared/text/format.js'

export function escapeNotificationText (text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
}

/** content comes from live-content.js. */
export function getOngoingNotificationText (content) {
  return {
    title: escapeNotificationText(formatDetails([content.title, content.artist])),
    body: formatDetails([content.waitingText, content.isOffline && content.updatedText])
  }
}
