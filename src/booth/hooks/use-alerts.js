// Local alerts for what arrives while the operator is elsewhere. Tapping one opens its screen.

import { useEffect, useEffectEvent, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { getCueAlerts, getMessageAlerts, getVisiblePaths } from '#booth/device/alerts.js'
import { selectBooth } from '#booth/store/account.js'
import { selectIsForeground } from '#booth/store/connection.js'
import { screenOpened, selectTopPath } from '#booth/store/navigation.js'
import { selectIsQueueLoaded, selectSessionCues } from '#booth/store/queue.js'

import { useLayout } from './use-layout.js'
import { useServices } from './use-services.js'
import { useThreads } from './use-threads.js'

/** Calls showAlert for each alert that getAlerts finds in a change of items. items is undefined until it is loaded. */
function useChangeAlerts ({ items, getAlerts, showAlert }) {
  const { t } = useTranslation()
  const previousItemsRef = useRef(undefined)
  const handleChange = useEffectEvent((previousItems) => getAlerts({ t, items, previousItems }).forEach(showAlert))

  useEffect(() => {
    if (!items) return
    if (previousItemsRef.current) handleChange(previousItemsRef.current)
    previousItemsRef.current = items
  }, [items])
}

export function useAlerts () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { notifications, push, crashReporter } = useServices().adapters
  const { hasTwoPanes } = useLayout()
  const isForeground = useSelector(selectIsForeground)
  const topPath = useSelector(selectTopPath)
  const hasSession = useSelector((state) => Boolean(selectBooth(state)?.activeSessionId))
  const cues = useSelector((state) => selectIsQueueLoaded(state) ? selectSessionCues(state) : undefined)
  const { data: threads } = useThreads()
  const visiblePaths = useMemo(() => getVisiblePaths({ isForeground, topPath, hasTwoPanes }), [isForeground, topPath, hasTwoPanes])

  function showAlert (alert) {
    if (visiblePaths.includes(alert.path)) return
    notifications.showAlert({ ...alert, channelName: t('device.alerts.channelName') }).catch(crashReporter.captureError)
  }

  useChangeAlerts({ items: cues, getAlerts: getCueAlerts, showAlert })
  useChangeAlerts({ items: threads, getAlerts: getMessageAlerts, showAlert })

  const handlePushMessage = useEffectEvent(showAlert)
  useEffect(() => {
    push?.register().catch(crashReporter.captureError)
    return push?.onMessage((message) => handlePushMessage(message))
  }, [push, crashReporter])

  useEffect(() => (
    notifications.subscribeToPresses((pathname) => dispatch(screenOpened({ location: { pathname } })))
  ), [notifications, dispatch])

  // The system asks once, so it asks when the reason is plain: as the first night starts.
  useEffect(() => {
    if (hasSession) notifications.requestPermission().catch(crashReporter.captureError)
  }, [notifications, crashReporter, hasSession])

  useEffect(() => {
    for (const path of visiblePaths) notifications.removeAlert(path).catch(crashReporter.captureError)
  }, [notifications, crashReporter, visiblePaths])
}
