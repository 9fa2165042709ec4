// Keeps the record now playing and the waiting count on the lock screen for as long as the session lasts.

import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { createLiveActivityController, LIVE_REFRESH_INTERVAL_MS } from '#booth/device/live-activity-controller.js'
import { getLiveContent } from '#booth/device/live-content.js'
import { selectBooth } from '#booth/store/account.js'
import { selectIsForeground, selectIsOnline } from '#booth/store/connection.js'
import { selectIsQueueLoaded, selectPlayingCue, selectWaitingCount } from '#booth/store/queue.js'
import { useColors } from '#booth/theme/theme.js'

import { useServices } from './use-services.js'

export function useLiveActivity () {
  const { t } = useTranslation()
  const colors = useColors()
  const { liveActivity, crashReporter } = useServices().adapters
  const [controller] = useState(() => createLiveActivityController({ liveActivity, onError: crashReporter.captureError }))
  const { name: boothName, activeSessionId } = useSelector(selectBooth)
  const isQueueLoaded = useSelector(selectIsQueueLoaded)
  const playingCue = useSelector(selectPlayingCue)
  const waitingCount = useSelector(selectWaitingCount)
  const isOnline = useSelector(selectIsOnline)
  const isForeground = useSelector(selectIsForeground)
  const hasSession = Boolean(activeSessionId)

  // An activity outlives the app's process, so one left by a session that ended meanwhile is removed at launch.
  useEffect(() => {
    if (hasSession) return () => { controller.endActivity() }
    controller.endActivity()
  }, [controller, hasSession])

  useEffect(() => {
    if (!hasSession || !isQueueLoaded) return
    const getContent = (updatedAtMs) => getLiveContent({ t, colors, boothName, playingCue, waitingCount, isOnline, updatedAtMs })
    const refreshContent = () => controller.showContent({ getContent, isOnline, isForeground, nowMs: Date.now() })
    refreshContent()
    const timer = setInterval(refreshContent, LIVE_REFRESH_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [controller, hasSession, isQueueLoaded, t, colors, boothName, playingCue, waitingCount, isOnline, isForeground])
}
