// Follows the active session on every tab: its cues, a haptic for each new one, and a screen that stays awake.

import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { getSessionCuesQuery } from '#booth/backend/night-queries.js'
import { selectBooth } from '#booth/store/account.js'
import { cuesReceived } from '#booth/store/queue.js'

import { useServices } from './use-services.js'

export function useQueueSync () {
  const dispatch = useDispatch()
  const { backend, adapters, i18n } = useServices()
  const { id: boothId, activeSessionId: sessionId } = useSelector(selectBooth)

  useEffect(() => {
    if (!sessionId) {
      dispatch(cuesReceived([]))
      return
    }

    let knownCueIds = null
    function handleCues (cues) {
      const newCue = knownCueIds && cues.find((cue) => cue.guestId && !knownCueIds.has(cue.id))
      knownCueIds = new Set(cues.map((cue) => cue.id))
      dispatch(cuesReceived(cues))
      if (!newCue) return
      adapters.haptics.playHaptic('success')
      AccessibilityInfo.announceForAccessibility(i18n.t('cue.newCueAnnouncement', { nickname: newCue.nickname, title: newCue.title }))
    }
    return backend.subscribeToQuery({ descriptor: getSessionCuesQuery({ boothId, sessionId }), onData: handleCues })
  }, [backend, adapters, i18n, dispatch, boothId, sessionId])

  useEffect(() => {
    if (!sessionId) return
    adapters.keepAwake.setIsAwake(true)
    return () => adapters.keepAwake.setIsAwake(false)
  }, [adapters, sessionId])
}
