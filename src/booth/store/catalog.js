// Catalog searches and lookups, cached so that repeating one costs no provider quota.

import { createSelector } from '@reduxjs/toolkit'

import { getErrorCode } from '#shared/error-codes.js'

import { selectRecords } from './crate.js'
import { liveDataApi } from './live-data.js'

function defineCallableEndpoint (build, functionName) {
  return build.query({
    queryFn: (input, { extra }) => extra.backend.callFunction(functionName, input).then(
      (data) => ({ data }),
      (error) => ({ error: { details: { code: getErrorCode(error) } } })
    )
  })
}

export const { useSearchCatalogQuery, useLookUpAlbumQuery } = liveDataApi.injectEndpoints({
  endpoints: (build) => ({
    searchCatalog: defineCallableEndpoint(build, 'searchCatalog'),
    lookUpAlbum: defineCallableEndpoint(build, 'lookUpAlbum')
  })
})

/** Tells which catalog albums are in the crate already: its keys are those of getRecordKey. */
export const selectRecordIdsByKey = createSelector(selectRecords, (records) => new Map(records.map((record) => [record.recordKey, record.id])))
