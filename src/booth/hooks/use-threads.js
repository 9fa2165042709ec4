import { useSelector } from 'react-redux'

import { getThreadsQuery } from '#booth/backend/night-queries.js'
import { selectBoothId } from '#booth/store/account.js'

import { useLiveQuery } from './use-live-data.js'

/** Subscribes to the guests who have messages, latest first. */
export function useThreads () {
  return useLiveQuery(getThreadsQuery(useSelector(selectBoothId)))
}
