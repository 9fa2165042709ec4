import { useSelector } from 'react-redux'

import { getSessionCuesQuery } from '#booth/backend/night-queries.js'
import { selectBooth } from '#booth/store/account.js'
import { selectIsQueueLoaded, selectSessionCues } from '#booth/store/queue.js'

import { useLiveQuery } from './use-live-data.js'

/** Returns `{ data, error }`: the cues of a past session, or the store's for the active one or for a null sessionId. */
export function useSessionCues (sessionId) {
  const { id: boothId, activeSessionId } = useSelector(selectBooth)
  const activeCues = useSelector(selectSessionCues)
  const isQueueLoaded = useSelector(selectIsQueueLoaded)
  const isPastSession = Boolean(sessionId) && sessionId !== activeSessionId
  const pastCues = useLiveQuery(isPastSession ? getSessionCuesQuery({ boothId, sessionId }) : null)
  return isPastSession ? pastCues : { data: isQueueLoaded ? activeCues : undefined, error: null }
}
