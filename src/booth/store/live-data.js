// Firestore listeners as RTK Query cache entries, so components that ask for the same data share one listener.

import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react'

function defineLiveEndpoint (build, subscribe) {
  return build.query({
    queryFn: () => ({ data: { data: undefined, error: null } }),
    async onCacheEntryAdded (argument, { extra, cacheDataLoaded, cacheEntryRemoved, updateCachedData }) {
      await cacheDataLoaded
      const unsubscribe = subscribe(extra.backend, argument, {
        onData: (data) => updateCachedData(() => ({ data, error: null })),
        onError: (error) => updateCachedData(() => ({ data: undefined, error }))
      })
      await cacheEntryRemoved
      unsubscribe()
    }
  })
}

export const liveDataApi = createApi({
  reducerPath: 'liveData',
  baseQuery: fakeBaseQuery(),
  endpoints: (build) => ({
    document: defineLiveEndpoint(build, (backend, path, handlers) => backend.subscribeToDocument({ path, ...handlers })),
    collection: defineLiveEndpoint(build, (backend, descriptor, handlers) => backend.subscribeToQuery({ descriptor, ...handlers }))
  })
})

/** Converts the promise of a one-time request into the result of a queryFn. */
export function getQueryResult (request) {
  return request.then((data) => ({ data }), (error) => ({ error }))
}
