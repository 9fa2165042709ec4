// Keeps the store in step with the booth's public documents, for as long as the page is open.

import { boothDeleted, boothReceived, selectBooth } from '#guest/store/booth.js'
import { connectionChanged } from '#guest/store/connection.js'
import { playbackReceived, queueEntriesReceived, sessionEnded } from '#guest/store/queue.js'
import { subscribeToValue } from '#guest/store/subscribe-to-value.js'
import { getBoothPath, getPlaybackPath, getQueueEntriesPath } from '#shared/documents/paths.js'
import { getPublicBooth } from '#shared/guest-page/public-booth.js'
import { sortQueueEntries } from '#shared/queue/queue-order.js'
import { formatThemeCss } from '#shared/theme/theme-css.js'

import { startGuestSync } from './guest-sync.js'
import { subscribeToResume } from './page-lifecycle.js'

const SCHEDULE_CHECK_INTERVAL_MS = 10_000

function startBoothSync ({ store, backend, boothId }) {
  const { dispatch } = store
  let scheduleTimer
  backend.subscribeToDocument({
    path: getBoothPath(boothId),
    onSyncChange: (isConnected) => dispatch(connectionChanged({ source: 'listeners', isConnected })),
    onData (booth) {
      clearInterval(scheduleTimer)
      if (!booth) return dispatch(boothDeleted())
      const publishBooth = () => dispatch(boothReceived(getPublicBooth({ booth, nowMs: Date.now() })))
      publishBooth()
      // A schedule opens and closes the window by the clock, whether or not the document changes.
      if (booth.schedule) scheduleTimer = setInterval(publishBooth, SCHEDULE_CHECK_INTERVAL_MS)
    }
  })
}

function subscribeToSession ({ store, backend, boothId, sessionId }) {
  const { dispatch } = store
  const unsubscribeFromQueue = backend.subscribeToCollection({
    path: getQueueEntriesPath({ boothId, sessionId }),
    onData: (queueEntries) => dispatch(queueEntriesReceived(sortQueueEntries(queueEntries)))
  })
  const unsubscribeFromPlayback = backend.subscribeToDocument({
    path: getPlaybackPath(boothId),
    onData: (playback) => dispatch(playbackReceived(playback?.sessionId === sessionId ? playback : null))
  })
  return () => {
    unsubscribeFromQueue()
    unsubscribeFromPlayback()
    dispatch(sessionEnded())
  }
}

export function startLiveSync ({ store, backend, chime }) {
  const boothId = selectBooth(store.getState()).id
  startBoothSync({ store, backend, boothId })
  startGuestSync({ store, backend, boothId, chime })
  subscribeToValue({
    store,
    selectValue: (state) => selectBooth(state).activeSessionId,
    onValue: (sessionId) => sessionId && subscribeToSession({ store, backend, boothId, sessionId })
  })
  subscribeToValue({
    store,
    selectValue: (state) => selectBooth(state).accentColor,
    onValue (accentColor) { document.getElementById('theme').textContent = formatThemeCss({ accentColor }) }
  })
  subscribeToResume(backend.restartListeners)
}
