// The owner's edits to records and sets. Each thunk rejects at once when the cached crate shows that the server would
// refuse it, and otherwise resolves when the edit is queued on disk.

import { nanoid } from '@reduxjs/toolkit'

import { getIdUnion } from '#shared/crate/apply-edits.js'
import { getBatches } from '#shared/crate/batches.js'
import { assertSetSize, MAX_EDIT_RECORD_COUNT } from '#shared/crate/crate-limits.js'
import { createDuplicateError, getDuplicateRecord } from '#shared/crate/duplicates.js'
import { createLimitError, createReadOnlyError } from '#shared/crate/plan-rules.js'

import {
  selectIsAtLimit, selectMaxDocumentCount, selectReadOnlyRecordIds, selectReadOnlySetIds, selectRecordById, selectRecords,
  selectSetById
} from './crate.js'
import { enqueueEdit } from './edit-queue-thunks.js'

function assertUnderLimit ({ state, collectionName }) {
  if (selectIsAtLimit(state, collectionName)) throw createLimitError({ collectionName, maxCount: selectMaxDocumentCount(state, collectionName) })
}

function assertSetEditable ({ state, setId }) {
  if (selectReadOnlySetIds(state).has(setId)) throw createReadOnlyError({ collectionName: 'sets', id: setId })
}

/** Queues one edit for each MAX_EDIT_RECORD_COUNT of `input.recordIds`. */
function enqueueBatchedEdits ({ type, input }) {
  return async (dispatch, getState) => {
    for (const recordIds of getBatches({ values: input.recordIds, batchSize: MAX_EDIT_RECORD_COUNT })) {
      const subject = input.setId ? selectSetById(getState(), input.setId)?.name : selectRecordById(getState(), recordIds[0])?.title
      await dispatch(enqueueEdit({ type, input: { ...input, recordIds }, subject }))
    }
  }
}

/** Resolves to the id of the new record. */
export function addRecord ({ fields }) {
  return async (dispatch, getState) => {
    const duplicate = getDuplicateRecord({ records: selectRecords(getState()), fields })
    if (duplicate) throw createDuplicateError(duplicate.id)
    assertUnderLimit({ state: getState(), collectionName: 'records' })

    const recordId = nanoid()
    await dispatch(enqueueEdit({ type: 'addRecord', input: { recordId, fields }, subject: fields.title }))
    return recordId
  }
}

export function updateRecords ({ recordIds, fields }) {
  return async (dispatch, getState) => {
    const readOnlyIds = selectReadOnlyRecordIds(getState())
    const readOnlyId = recordIds.find((recordId) => readOnlyIds.has(recordId))
    if (readOnlyId) throw createReadOnlyError({ collectionName: 'records', id: readOnlyId })
    await dispatch(enqueueBatchedEdits({ type: 'updateRecords', input: { recordIds, fields } }))
  }
}

export function updateRecord ({ recordId, fields }) {
  return updateRecords({ recordIds: [recordId], fields })
}

export function deleteRecords ({ recordIds }) {
  return enqueueBatchedEdits({ type: 'deleteRecords', input: { recordIds } })
}

/** Resolves to the id of the new set. */
export function createSet ({ name, recordIds = [] }) {
  return async (dispatch, getState) => {
    assertUnderLimit({ state: getState(), collectionName: 'sets' })
    assertSetSize(recordIds)

    const setId = nanoid()
    await dispatch(enqueueEdit({ type: 'createSet', input: { setId, name }, subject: name }))
    await dispatch(enqueueBatchedEdits({ type: 'addSetRecords', input: { setId, recordIds } }))
    return setId
  }
}

export function renameSet ({ setId, name }) {
  return async (dispatch, getState) => {
    assertSetEditable({ state: getState(), setId })
    await dispatch(enqueueEdit({ type: 'renameSet', input: { setId, name }, subject: name }))
  }
}

export function addSetRecords ({ setId, recordIds }) {
  return async (dispatch, getState) => {
    assertSetEditable({ state: getState(), setId })
    assertSetSize(getIdUnion(selectSetById(getState(), setId)?.recordIds ?? [], recordIds))
    await dispatch(enqueueBatchedEdits({ type: 'addSetRecords', input: { setId, recordIds } }))
  }
}

export function removeSetRecords ({ setId, recordIds }) {
  return async (dispatch, getState) => {
    assertSetEditable({ state: getState(), setId })
    await dispatch(enqueueBatchedEdits({ type: 'removeSetRecords', input: { setId, recordIds } }))
  }
}

export function deleteSet ({ setId }) {
  return (dispatch, getState) => dispatch(enqueueEdit({ type: 'deleteSet', input: { setId }, subject: selectSetById(getState(), setId)?.name }))
}
