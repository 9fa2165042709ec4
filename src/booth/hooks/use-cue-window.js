import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectBooth } from '#booth/store/account.js'
import { getWindowState } from '#shared/schedule/window-state.js'

import { useAsyncAction } from './use-async-action.js'
import { useNowMs } from './use-now-ms.js'
import { useServices } from './use-services.js'

const CLOCK_INTERVAL_MS = 15_000

/** Returns `{ isOpen, toggleWindow }`. A toggle shows at once, until the booth document changes or the call fails. */
export function useCueWindow () {
  const { backend } = useServices()
  const booth = useSelector(selectBooth)
  const nowMs = useNowMs(CLOCK_INTERVAL_MS)
  const [requestedState, setRequestedState] = useState(null)

  // The stored state is exact until the next edge, so a render needs Hermes's slow Intl only while the scheduler lags.
  const serverState = nowMs < booth.nextScheduleEdgeAt ? booth.windowState : getWindowState({ booth, nowMs })
  if (requestedState === serverState) setRequestedState(null)
  const isOpen = (requestedState ?? serverState) === 'open'

  const [toggleWindow] = useAsyncAction(async () => {
    const windowState = isOpen ? 'closed' : 'open'
    setRequestedState(windowState)
    try {
      await backend.callFunction('setWindowState', { windowState })
    } catch (error) {
      setRequestedState(null)
      throw error
    }
  })

  return { isOpen, toggleWindow }
}
