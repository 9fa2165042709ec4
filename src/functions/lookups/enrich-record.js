// Runs one lookup for a record and saves its result.

import { FieldValue } from 'firebase-admin/firestore'

import { fetchDocument, fetchDocuments } from '#functions/common/documents.js'
import { isProviderError } from '#functions/providers/provider-request.js'
import { getBoothPath } from '#shared/documents/paths.js'

import { createFallThrough } from './fall-through.js'
import { tryConsumeLookup } from './lookup-rate-limit.js'
import { FULL_LOOKUP } from './record-lookups.js'

const IMPORT_COUNTERS_BY_STATUS = { matched: 'matchedLookupCount', unmatched: 'unmatchedLookupCount' }

function isLookupNeeded ({ lookup, record }) {
  if (record?.enrichmentStatus !== lookup.enrichmentStatus) return false
  return record.enrichmentStatus === 'pending' || Boolean(record.nextLookup)
}

async function fetchLookupResult ({ context, lookup, booth, record }) {
  const fallThrough = createFallThrough()
  try {
    const album = await lookup.findMatch({ context, booth, query: record, fallThrough })
    return { album, hasFailure: fallThrough.hasFailure() }
  } catch (error) {
    if (!isProviderError(error)) throw error
    return { album: null, hasFailure: true }
  }
}

/** lookup is from record-lookups.js. Does nothing when the record no longer needs it. */
export async function applyRecordLookup ({ context, lookup, boothId, recordId }) {
  const { firestore } = context
  const recordRef = firestore.doc(getBoothPath(boothId, 'records', recordId))
  const [booth, queriedRecord] = await fetchDocuments(firestore, [firestore.doc(getBoothPath(boothId)), recordRef])
  if (!booth || !isLookupNeeded({ lookup, record: queriedRecord })) return

  const result = await fetchLookupResult({ context, lookup, booth, record: queriedRecord })
  // Read outside the transaction, so that concurrent lookups of one import do not contend for its lock.
  const isCountedInImport = queriedRecord.importId && queriedRecord.enrichmentStatus === 'pending'
  const importRef = isCountedInImport && firestore.doc(getBoothPath(boothId, 'imports', queriedRecord.importId))
  const [importSnapshot] = importRef ? await firestore.getAll(importRef, { fieldMask: [] }) : []

  await firestore.runTransaction(async (transaction) => {
    // The owner can edit, rename or delete the record during the lookup, and the worker can settle it first.
    const record = await fetchDocument(transaction, recordRef)
    if (!isLookupNeeded({ lookup, record }) || record.recordKey !== queriedRecord.recordKey) return

    const changes = lookup.getChanges({ ...result, record, nowMs: context.getNowMs() })
    transaction.update(recordRef, { ...changes, updatedAt: FieldValue.serverTimestamp() })
    const counterName = IMPORT_COUNTERS_BY_STATUS[changes.enrichmentStatus]
    if (counterName && importSnapshot?.exists) transaction.update(importRef, { [counterName]: FieldValue.increment(1) })
  })
}

/** Looks up a record that its owner has just saved. Past the booth's rate limit, the worker does it later instead. */
export async function enrichRecord ({ context, boothId, recordId }) {
  if (await tryConsumeLookup({ context, boothId })) await applyRecordLookup({ context, lookup: FULL_LOOKUP, boothId, recordId })
}
