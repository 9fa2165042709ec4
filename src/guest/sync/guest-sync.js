// Listens to the guest's own documents, and raises an alert for each change that they should notice.

import { alertAdded, cueAlertsDismissed } from '#guest/store/alerts.js'
import { selectBooth } from '#guest/store/booth.js'
import { cuesReceived, messagesReceived, profileReceived, selectGuestCues, selectMessages } from '#guest/store/guest.js'
import { selectIsChimeMuted } from '#guest/store/preferences.js'
import { receiptsChanged, selectReceipts } from '#guest/store/receipts.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { getChangedCues } from '#shared/guest-page/guest-cues.js'

const VIBRATION_PATTERN_MS = [200, 100, 200]

export function startGuestSync ({ store, backend, boothId, chime }) {
  const { dispatch, getState } = store
  let unsubscribers = []

  function announcePlayingCue (cue) {
    dispatch(alertAdded({ kind: 'playing', cue }))
    navigator.vibrate?.(VIBRATION_PATTERN_MS)
    if (!selectIsChimeMuted(getState()) && !selectBooth(getState()).isQuietRoom) chime.playChime()
  }

  function receiveCues (cues) {
    const previousCues = selectGuestCues(getState())
    dispatch(cuesReceived(cues))
    for (const cue of getChangedCues({ previousCues, cues, fieldName: 'status' })) {
      dispatch(cueAlertsDismissed(cue.id))
      if (cue.status === 'playing') announcePlayingCue(cue)
      if (cue.status === 'passed') dispatch(alertAdded({ kind: 'passed', cue }))
    }
    for (const cue of getChangedCues({ previousCues, cues, fieldName: 'reply' })) {
      if (cue.reply && cue.status !== 'passed') dispatch(alertAdded({ kind: 'reply', cue }))
    }
  }

  function receiveMessages (messages) {
    const previousMessages = selectMessages(getState())
    const [latestMessage] = messages
    dispatch(messagesReceived(messages))
    if (previousMessages && latestMessage?.from === 'booth' && latestMessage.id !== previousMessages[0]?.id) {
      dispatch(alertAdded({ kind: 'message', text: latestMessage.text }))
    }
  }

  function receiveProfile (profile) {
    dispatch(profileReceived(profile))
    const { celebratedBadges } = selectReceipts(getState())
    const badgeNames = profile?.badges.filter((badgeName) => !celebratedBadges.includes(badgeName)) ?? []
    if (badgeNames.length === 0) return
    dispatch(receiptsChanged({ celebratedBadges: profile.badges }))
    dispatch(alertAdded({ kind: 'badges', badgeNames }))
  }

  backend.subscribeToGuestId((guestId) => {
    unsubscribers.forEach((unsubscribe) => unsubscribe())
    if (!guestId) {
      receiveProfile(null)
      receiveCues([])
      receiveMessages([])
      return
    }
    unsubscribers = [
      backend.subscribeToDocument({ path: getBoothPath(boothId, 'guests', guestId), onData: receiveProfile }),
      backend.subscribeToGuestDocuments({ path: getBoothPath(boothId, 'cues'), guestId, onData: receiveCues }),
      backend.subscribeToGuestDocuments({ path: getBoothPath(boothId, 'messages'), guestId, onData: receiveMessages })
    ]
  })
}
