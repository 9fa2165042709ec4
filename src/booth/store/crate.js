// The server's records and sets as last synced. The selectors show them with the queued edits applied.

import { createSelector, createSlice, original } from '@reduxjs/toolkit'

import { applyRecordEdits, applySetEdits } from '#shared/crate/apply-edits.js'
import { mergeDocuments } from '#shared/crate/merge-documents.js'
import { getMaxDocumentCount, getReadOnlyIds, sortByCreation } from '#shared/crate/plan-rules.js'

import { selectBooth } from './account.js'
import { selectPendingEdits } from './edit-queue.js'

// isComplete is true once the whole collection has been downloaded, in this run or an earlier one.
const EMPTY_COLLECTION = { documents: [], isComplete: false }

export const crateSlice = createSlice({
  name: 'crate',
  initialState: { records: EMPTY_COLLECTION, sets: EMPTY_COLLECTION, syncError: null },
  reducers: {
    documentsReceived (state, { payload: { collectionName, documents: changedDocuments, isComplete = false } }) {
      const { documents } = original(state)[collectionName]
      // Immer skips a frozen array. Otherwise it would visit every track of every record on each change.
      state[collectionName].documents = Object.freeze(mergeDocuments({ documents, changedDocuments }))
      state[collectionName].isComplete ||= isComplete
      state.syncError = null
    },
    syncFailed (state, { payload: error }) {
      state.syncError = error
    }
  },
  selectors: {
    selectIsCrateLoaded: (state) => state.records.isComplete && state.sets.isComplete,
    selectCrateSyncError: (state) => state.syncError
  }
})

export const { documentsReceived, syncFailed } = crateSlice.actions
export const { selectIsCrateLoaded, selectCrateSyncError } = crateSlice.selectors

export const selectRecordsById = createSelector((state) => state.crate.records.documents, selectPendingEdits, applyRecordEdits)
export const selectRecords = createSelector(selectRecordsById, (recordsById) => [...recordsById.values()])
export const selectRecordById = (state, recordId) => selectRecordsById(state).get(recordId)
export const selectRecordCount = (state) => selectRecordsById(state).size

const selectSetsById = createSelector((state) => state.crate.sets.documents, selectPendingEdits, applySetEdits)
export const selectSets = createSelector(selectSetsById, (setsById) => sortByCreation({ documents: setsById.values(), collectionName: 'sets' }))
export const selectSetById = (state, setId) => selectSetsById(state).get(setId)

export function selectMaxDocumentCount (state, collectionName) {
  const booth = selectBooth(state)
  return booth ? getMaxDocumentCount({ booth, collectionName }) : Infinity
}

function createReadOnlyIdsSelector ({ collectionName, selectDocuments }) {
  return createSelector(
    selectDocuments,
    (state) => selectMaxDocumentCount(state, collectionName),
    (documents, maxCount) => getReadOnlyIds({ documents, collectionName, maxCount })
  )
}

export const selectReadOnlyRecordIds = createReadOnlyIdsSelector({ collectionName: 'records', selectDocuments: selectRecords })
export const selectReadOnlySetIds = createReadOnlyIdsSelector({ collectionName: 'sets', selectDocuments: selectSets })
