// Catalog searches and lookups, cached so that repeating one costs no provider quota.

import { createSelector } from '@reduxjs/toolkit'

import { getDuplicateRecord } from '#shared/crate/duplicates.js'
import { getRecordKey } from '#shared/crate/record-key.js'

import { selectRecords } from './crate.js'
import { getQueryResult, liveDataApi } from './live-data.js'

export const { useSearchCatalogInfiniteQuery, useLookUpAlbumQuery } = liveDataApi.injectEndpoints({
  endpoints: (build) => ({
    searchCatalog: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: { cursors: null },
        getNextPageParam: ({ nextCursors }) => nextCursors.length > 0 ? { cursors: nextCursors } : undefined
      },
      queryFn: ({ queryArg, pageParam }, { extra: { backend } }) => (
        getQueryResult(backend.callFunction('searchCatalog', { ...queryArg, ...pageParam }))
      )
    }),
    lookUpAlbum: build.query({
      queryFn: (input, { extra: { backend } }) => getQueryResult(backend.callFunction('lookUpAlbum', input))
    })
  })
})

const selectRecordsByKey = createSelector(selectRecords, (records) => {
  const recordsByKey = new Map()
  for (const record of records) recordsByKey.set(record.recordKey, [...recordsByKey.get(record.recordKey) ?? [], record])
  return recordsByKey
})

/** Returns the id of the record that a search result's fields duplicate, or undefined. */
export function selectDuplicateRecordId (state, fields) {
  const records = selectRecordsByKey(state).get(getRecordKey(fields))
  return records && getDuplicateRecord({ records, fields })?.id
}
