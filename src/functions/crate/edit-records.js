// The callables that add, update and delete records.

import { FieldValue } from 'firebase-admin/firestore'

import { fetchDocuments, fetchQueryDocuments } from '#functions/common/documents.js'
import { passWaitingRecordCues } from '#functions/cues/pass-record-cues.js'
import { deleteImageByUrl } from '#functions/images/stored-images.js'
import { enrichRecord } from '#functions/lookups/enrich-record.js'
import { getIdDifference, getRecordChanges } from '#shared/crate/apply-edits.js'
import { createDuplicateError } from '#shared/crate/duplicates.js'
import { createLimitError, getMaxDocumentCount } from '#shared/crate/plan-rules.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

import { addRecords } from './add-records.js'
import { assertEditable, createLiveQuery } from './plan-limits.js'
import { createTombstone, isLiveDocument } from './record-document.js'
import { fetchEditResponse, getDocumentRefs, runOperation } from './run-operation.js'

async function fetchLiveRecords ({ context, transaction, boothId, recordIds }) {
  const records = await fetchDocuments(transaction, getDocumentRefs({ context, boothId, collectionName: 'records', ids: recordIds }))
  return records.filter(isLiveDocument)
}

/** Skips the records that another device has deleted, and throws RECORD_NOT_FOUND when that leaves none. */
export async function fetchEditedRecords ({ context, transaction, boothId, recordIds }) {
  const records = await fetchLiveRecords({ context, transaction, boothId, recordIds })
  if (records.length > 0) return records
  throw createCodedError({ code: ERROR_CODES.RECORD_NOT_FOUND, message: `none of recordIds=${recordIds} exists` })
}

function deleteUploadedCovers ({ context, boothId, coverUrls }) {
  return Promise.all(coverUrls.map((url) => deleteImageByUrl({ context, boothId, url })))
}

function getUploadedCoverUrls (records) {
  return records.map((record) => record.coverUrl).filter((coverUrl) => coverUrl?.startsWith('/'))
}

export async function addRecord ({ context, caller: { boothId, booth }, input: { recordId, fields } }) {
  const [result] = await addRecords({ context, boothId, records: [{ recordId, fields }] })
  if (result.status === 'duplicate') throw createDuplicateError(result.recordId)
  if (result.status === 'overLimit') {
    throw createLimitError({ collectionName: 'records', maxCount: getMaxDocumentCount({ booth, collectionName: 'records' }) })
  }

  if (fields.enrichmentStatus === 'pending') await enrichRecord({ context, boothId, recordId })
  return fetchEditResponse({ context, boothId, recordIds: [recordId] })
}

export async function updateRecords ({ context, caller: { boothId, booth }, input: { operationId, recordIds, fields } }) {
  const { coverUrls } = await runOperation({ context, boothId, operationId }, async (transaction) => {
    const records = await fetchEditedRecords({ context, transaction, boothId, recordIds })
    await assertEditable({ context, booth, collectionName: 'records', ids: records.map((record) => record.id) })

    for (const record of records) {
      const recordRef = context.firestore.doc(getBoothPath(boothId, 'records', record.id))
      transaction.update(recordRef, { ...getRecordChanges({ record, fields }), updatedAt: FieldValue.serverTimestamp() })
    }
    const replacedCoverUrls = 'coverUrl' in fields ? getUploadedCoverUrls(records) : []
    return { coverUrls: replacedCoverUrls.filter((coverUrl) => coverUrl !== fields.coverUrl) }
  })

  await deleteUploadedCovers({ context, boothId, coverUrls })
  // The enrichment worker looks up any other record that this edit left pending.
  if (fields.enrichmentStatus === 'pending') await enrichRecord({ context, boothId, recordId: recordIds[0] })
  return fetchEditResponse({ context, boothId, recordIds })
}

/** Deletion is allowed on a read-only record, since that is how a downgraded booth gets back under its limit. */
export async function deleteRecords ({ context, caller: { boothId }, input: { operationId, recordIds } }) {
  const { coverUrls, setIds } = await runOperation({ context, boothId, operationId }, async (transaction) => {
    const records = await fetchLiveRecords({ context, transaction, boothId, recordIds })
    const sets = await fetchQueryDocuments(createLiveQuery({ context, boothId, collectionName: 'sets' }), transaction)
    const affectedSets = sets.filter((set) => set.recordIds.some((recordId) => recordIds.includes(recordId)))

    for (const record of records) transaction.set(context.firestore.doc(getBoothPath(boothId, 'records', record.id)), createTombstone())
    for (const set of affectedSets) {
      const setRef = context.firestore.doc(getBoothPath(boothId, 'sets', set.id))
      transaction.update(setRef, { recordIds: getIdDifference(set.recordIds, recordIds), updatedAt: FieldValue.serverTimestamp() })
    }
    return { coverUrls: getUploadedCoverUrls(records), setIds: affectedSets.map((set) => set.id) }
  })

  // Both steps are idempotent and run on a retry too, which completes a call that died after its commit.
  await Promise.all([passWaitingRecordCues({ context, boothId, recordIds }), deleteUploadedCovers({ context, boothId, coverUrls })])
  return fetchEditResponse({ context, boothId, recordIds, setIds })
}
