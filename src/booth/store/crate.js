// The server's records and sets as last synced. The selectors show them with the queued edits applied.

import { createSelector, createSlice, original } from '@reduxjs/toolkit'

import { applyRecordEdits, applySetEdits } from '#shared/crate/apply-edits.js'
import { mergeDocuments } from '#shared/crate/merge-documents.js'
import { getMaxDocumentCount, getReadOnlyIds, sortByCreation } from '#shared/crate/plan-rules.js'

import { selectBooth } from './account.js'
import { selectPendingEdits } from './edit-queue.js'

export const COLLECTION_NAMES = ['records', 'sets']

// documents holds every write up to syncedUntilMs. isComplete is true once the first download has finished.
const EMPTY_COLLECTION = { documents: [], syncedUntilMs: 0, isComplete: false }

export const crateSlice = createSlice({
  name: 'crate',
  initialState: { records: EMPTY_COLLECTION, sets: EMPTY_COLLECTION, syncError: null },
  reducers: {
    /** syncProgress is any of `{ syncedUntilMs, isComplete }`. */
    documentsReceived (state, { payload: { collectionName, documents: changedDocuments = [], ...syncProgress } }) {
      const collection = original(state)[collectionName]
      const documents = mergeDocuments({ documents: collection.documents, changedDocuments })
      // Immer skips a frozen object. Otherwise it would visit every track of every record on each change.
      state[collectionName] = Object.freeze({ ...collection, ...syncProgress, documents })
      state.syncError = null
    },
    syncFailed (state, { payload: error }) {
      state.syncError = error
    }
  },
  selectors: {
    selectCollection: (state, collectionName) => state[collectionName],
    selectIsCrateLoaded: (state) => state.records.isComplete && state.sets.isComplete,
    selectCrateSyncError: (state) => state.syncError
  }
})

export const { documentsReceived, syncFailed } = crateSlice.actions
export const { selectCollection, selectIsCrateLoaded, selectCrateSyncError } = crateSlice.selectors

const selectRecordsById = createSelector((state) => state.crate.records.documents, selectPendingEdits, applyRecordEdits)
export const selectRecords = createSelector(selectRecordsById, (recordsById) => [...recordsById.values()])
export const selectRecordById = (state, recordId) => selectRecordsById(state).get(recordId)
export const selectRecordCount = (state) => selectRecordsById(state).size

const selectSetsById = createSelector((state) => state.crate.sets.documents, selectPendingEdits, applySetEdits)
export const selectSets = createSelector(selectSetsById, (setsById) => sortByCreation({ documents: setsById.values(), collectionName: 'sets' }))
export const selectSetById = (state, setId) => selectSetsById(state).get(setId)

export const selectSetRecords = createSelector(
  selectRecordsById,
  (state, set) => set.recordIds,
  (recordsById, recordIds) => recordIds.map((recordId) => recordsById.get(recordId)).filter(Boolean)
)

/** Returns null while the whole crate is open, or will be once a queued deletion of the open set is sent. */
export const selectOpenSetId = (state) => selectSetById(state, selectBooth(state)?.activeSetId)?.id ?? null

export function selectMaxDocumentCount (state, collectionName) {
  const booth = selectBooth(state)
  return booth ? getMaxDocumentCount({ booth, collectionName }) : Infinity
}

export function selectIsAtLimit (state, collectionName) {
  const documentsById = collectionName === 'records' ? selectRecordsById(state) : selectSetsById(state)
  return documentsById.size >= selectMaxDocumentCount(state, collectionName)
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
