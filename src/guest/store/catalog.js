// The records that are open to guests. It starts with the first ones, which the server inlined.

import { createSlice } from '@reduxjs/toolkit'

import { parseCatalogRow } from '#shared/guest-page/catalog-rows.js'

/** recordCount is the size of the whole catalog, or null while that is unknown. */
export function createCatalogState ({ rows, facets, recordCount }) {
  return { records: rows.map(parseCatalogRow), recordCount, facets, hasTrackTitles: false }
}

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState: {},
  reducers: {
    // Immer skips a frozen array. It would otherwise walk every track of every record.
    catalogReceived: (state, { payload }) => ({ ...payload, records: Object.freeze(payload.records), recordCount: payload.records.length })
  },
  selectors: {
    selectRecords: (state) => state.records,
    selectRecordById: (state, recordId) => state.records.find((record) => record.id === recordId),
    selectRecordCount: (state) => state.recordCount,
    selectFacets: (state) => state.facets,
    selectHasAllRecords: (state) => state.records.length === state.recordCount,
    selectHasTrackTitles: (state) => state.hasTrackTitles
  }
})

export const { catalogReceived } = catalogSlice.actions
export const {
  selectRecords, selectRecordById, selectRecordCount, selectFacets, selectHasAllRecords, selectHasTrackTitles
} = catalogSlice.selectors
