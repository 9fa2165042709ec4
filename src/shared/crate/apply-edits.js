// Predicts what the server will store once the queued edits reach it. An edit is `{ type, input, queuedAtMs }`.

import { getCompleteRecordFields } from './record-defaults.js'
import { getRecordKey } from './record-key.js'

function updateDocument (documentsById, id, getChanges) {
  const document = documentsById.get(id)
  if (document) documentsById.set(id, { ...document, ...getChanges(document) })
}

export function getIdUnion (ids, addedIds) {
  return [...new Set([...ids, ...addedIds])]
}

export function getIdDifference (ids, removedIds) {
  const removedIdSet = new Set(removedIds)
  return ids.filter((id) => !removedIdSet.has(id))
}

// The server's copy of a new document can arrive before the response to its edit, so a creation never overwrites.
const RECORD_REDUCERS = {
  addRecord (recordsById, { recordId, fields }, queuedAtMs) {
    if (!recordsById.has(recordId)) recordsById.set(recordId, { ...getCompleteRecordFields(fields), id: recordId, addedAt: queuedAtMs })
  },
  updateRecords (recordsById, { recordIds, fields }) {
    for (const recordId of recordIds) {
      updateDocument(recordsById, recordId, (record) => getRecordChanges({ record, fields }))
    }
  },
  deleteRecords (recordsById, { recordIds }) {
    for (const recordId of recordIds) recordsById.delete(recordId)
  }
}

const SET_REDUCERS = {
  createSet (setsById, { setId, name }, queuedAtMs) {
    if (!setsById.has(setId)) setsById.set(setId, { id: setId, name, recordIds: [], origin: 'manual', createdAt: queuedAtMs })
  },
  renameSet (setsById, { setId, name }) {
    updateDocument(setsById, setId, () => ({ name }))
  },
  addSetRecords (setsById, { setId, recordIds }) {
    updateDocument(setsById, setId, (set) => ({ recordIds: getIdUnion(set.recordIds, recordIds) }))
  },
  removeSetRecords (setsById, { setId, recordIds }) {
    updateDocument(setsById, setId, (set) => ({ recordIds: getIdDifference(set.recordIds, recordIds) }))
  },
  deleteSet (setsById, { setId }) {
    setsById.delete(setId)
  },
  deleteRecords (setsById, { recordIds }) {
    for (const setId of setsById.keys()) SET_REDUCERS.removeSetRecords(setsById, { setId, recordIds })
  }
}

/** Returns fields, with the new `recordKey` when they rename record. */
export function getRecordChanges ({ record, fields }) {
  return fields.artist || fields.title ? { ...fields, recordKey: getRecordKey({ ...record, ...fields }) } : fields
}

function applyEdits ({ documents, edits, reducers }) {
  const documentsById = new Map()
  for (const document of documents) {
    if (!document.isDeleted) documentsById.set(document.id, document)
  }
  for (const { type, input, queuedAtMs } of edits) reducers[type]?.(documentsById, input, queuedAtMs)
  return documentsById
}

/** Returns a Map by id without tombstones. A record that no edit names keeps its identity. */
export function applyRecordEdits (records, edits) {
  return applyEdits({ documents: records, edits, reducers: RECORD_REDUCERS })
}

export function applySetEdits (sets, edits) {
  return applyEdits({ documents: sets, edits, reducers: SET_REDUCERS })
}
