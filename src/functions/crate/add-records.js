// The one path that adds records, so the plan limit and the duplicate check hold for every source.

import { getBatches } from '#shared/crate/batches.js'
import { getBoothPath } from '#shared/documents/paths.js'

import { addToDuplicateIndex, fetchDuplicateIndex, getStoredRecordId } from './duplicate-index.js'
import { fetchCapacity, runWithInsertLock } from './plan-limits.js'
import { createRecordDocument } from './record-document.js'

const BATCH_SIZE = 500

function insertBatch ({ transaction, recordsRef, batch, duplicateIndex, remainingCount }) {
  let insertedCount = 0
  return batch.map((record) => {
    const { id: recordId, ...document } = record
    const storedRecordId = getStoredRecordId({ duplicateIndex, record })
    if (storedRecordId) return { recordId: storedRecordId, status: storedRecordId === recordId ? 'added' : 'duplicate' }
    if (insertedCount === remainingCount) return { recordId, status: 'overLimit' }

    transaction.create(recordsRef.doc(recordId), document)
    addToDuplicateIndex({ duplicateIndex, record })
    insertedCount++
    return { recordId, status: 'added' }
  })
}

/**
 * records is `[{ recordId, fields }]`. Returns `[{ recordId, status }]` in the same order, where status is 'added',
 * 'duplicate' (with the id of the existing record) or 'overLimit'. A recordId that was added before is 'added' again.
 */
export async function addRecords ({ context, boothId, records }) {
  const collection = { context, boothId, collectionName: 'records' }
  const recordsRef = context.firestore.collection(getBoothPath(boothId, 'records'))
  // One millisecond apart, so that `addedAt` keeps the input order.
  const firstAddedAtMs = context.getNowMs() - records.length + 1
  const newRecords = records.map(({ recordId, fields }, recordIndex) => (
    { ...createRecordDocument({ boothId, fields, nowMs: firstAddedAtMs + recordIndex }), id: recordId }
  ))

  const results = []
  let previousCommit = null
  for (const batch of getBatches({ values: newRecords, batchSize: BATCH_SIZE })) {
    previousCommit = await runWithInsertLock(collection, async ({ transaction, revision }) => {
      // The previous batch's index is current unless another caller inserted since. An attempt may abort, so it is copied.
      const isIndexCurrent = previousCommit?.revision === revision - 1
      const [duplicateIndex, { remainingCount }] = await Promise.all([
        isIndexCurrent ? new Map(previousCommit.duplicateIndex) : fetchDuplicateIndex({ recordsRef, records: newRecords }),
        fetchCapacity(collection)
      ])
      return { revision, duplicateIndex, results: insertBatch({ transaction, recordsRef, batch, duplicateIndex, remainingCount }) }
    })
    results.push(...previousCommit.results)
  }
  return results
}
