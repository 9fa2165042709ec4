// Which changes of the queue and the inbox become an alert, `{ title, body, path }`. An alert replaces the one with
// the same path, so a burst of cues is one notification, and so is each guest's thread.

import { PATHS } from '#booth/routes.js'
import { getCueTitle } from '#shared/queue/cue-text.js'
import { formatDetails } from '#shared/text/format.js'

/** cues and previousCues hold the whole session, so a cue that Undo returns to the queue is not new. */
export function getCueAlerts ({ t, items: cues, previousItems: previousCues }) {
  const previousIds = new Set(previousCues.map((cue) => cue.id))
  const newCues = cues.filter((cue) => !previousIds.has(cue.id) && cue.guestId && cue.status === 'waiting')
  return newCues.slice(-1).map((cue) => ({
    title: t('device.alerts.newCue', { nickname: cue.nickname }),
    body: formatDetails([getCueTitle(cue), cue.artist]),
    path: PATHS.cue
  }))
}

export function getMessageAlerts ({ t, items: threads, previousItems: previousThreads }) {
  const previousTimesById = new Map(previousThreads.map((thread) => [thread.id, thread.lastMessageAt]))
  return threads
    .filter((thread) => thread.lastMessageFrom === 'guest' && thread.lastMessageAt !== previousTimesById.get(thread.id))
    .map((thread) => ({
      title: t('device.alerts.newMessage', { nickname: thread.nickname }),
      body: thread.lastMessageText,
      path: PATHS.thread.replace(':guestId', thread.id)
    }))
}

/** Returns the paths that the operator is looking at. With two panes the Cue is always one of them. */
export function getVisiblePaths ({ isForeground, topPath, hasTwoPanes }) {
  if (!isForeground) return []
  return hasTwoPanes ? [PATHS.cue, topPath] : [topPath]
}
