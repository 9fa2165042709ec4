// Both hooks return `{ data, error, isLoading }`, and subscribe to nothing when their argument is null.

import { skipToken } from '@reduxjs/toolkit/query/react'

import { liveDataApi } from '#booth/store/live-data.js'

const { useDocumentQuery, useCollectionQuery } = liveDataApi

function getLiveState ({ argument, cacheValue }) {
  const { data, error = null } = cacheValue ?? {}
  return { data, error, isLoading: Boolean(argument) && data === undefined && !error }
}

export function useLiveDocument (path) {
  const { currentData } = useDocumentQuery(path ?? skipToken)
  return getLiveState({ argument: path, cacheValue: currentData })
}

/** descriptor is described in backend/create-backend.js. */
export function useLiveQuery (descriptor) {
  const { currentData } = useCollectionQuery(descriptor ?? skipToken)
  return getLiveState({ argument: descriptor, cacheValue: currentData })
}
