// The records that are open to guests. It starts with the first ones, which the server inlined.

import { createSlice } from '@reduxjs/toolkit'

import { parseCatalogRow } from '#shared/guest-page/catalog-rows.js'

/** recordCount is the size of the whole catalog, or null while that is unknown. */
export function createCatalogState ({ rows, facets, recordCount }) {
  return { records: rows.map(parseCatalogRow), recordCount, facets, recordsWithTracks: null, invalidationCount: 0 }
}

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState: {},
  reducers: {
    // Immer skips a frozen array. It would otherwise walk every record and every track.
    recordsReceived (state, { payload: { records, facets } }) {
      Object.assign(state, { records: Object.freeze(records), recordCount: records.length, facets, recordsWithTracks: null })
    },
    recordsWithTracksReceived (state, { payload }) { state.recordsWithTracks = Object.freeze(payload) },
    /** The server has refused a record that the catalog lists. */
    catalogInvalidated (state) { state.invalidationCount += 1 }
  },
  selectors: {
    selectRecords: (state) => state.records,
    selectRecordById: (state, recordId) => state.records.find((record) => record.id === recordId),
    selectRecordCount: (state) => state.recordCount,
    selectFacets: (state) => state.facets,
    selectHasAllRecords: (state) => state.records.length === state.recordCount,
    selectRecordsWithTracks: (state) => state.recordsWithTracks,
    selectInvalidationCount: (state) => state.invalidationCount
  }
})

export const { recordsReceived, recordsWithTracksReceived, catalogInvalidated } = catalogSlice.actions
export const {
  selectRecords, selectRecordById, selectRecordCount, selectFacets, selectHasAllRecords, selectRecordsWithTracks, selectInvalidationCount
} = catalogSlice.selectors
