// Fills the empty fields of a pending record from the catalogs.

import { FieldValue } from 'firebase-admin/firestore'

import { fetchDocument, fetchDocuments } from '#functions/common/documents.js'
import { isProviderError } from '#functions/providers/provider-request.js'
import { isEmptyField } from '#shared/crate/match-changes.js'
import { getBoothPath } from '#shared/documents/paths.js'

import { findAlbum } from './find-album.js'
import { tryConsumeLookup } from './lookup-rate-limit.js'

const MINUTE_MS = 60_000
// The delays after each lookup that a provider fault left undecided. After the last, the record stays as it was typed.
const RETRY_DELAYS_MS = [1, 10, 60, 6 * 60].map((minutes) => minutes * MINUTE_MS)

const IMPORT_COUNTERS_BY_STATUS = { matched: 'matchedLookupCount', unmatched: 'unmatchedLookupCount' }

function getLookupChanges ({ record, album }) {
  if (!album) return { enrichmentStatus: 'unmatched' }
  const missingEntries = Object.entries(album).filter(([name]) => isEmptyField(record[name]))
  return { ...Object.fromEntries(missingEntries), sourceLinks: album.sourceLinks ?? [], enrichmentStatus: 'matched' }
}

function getRetryChanges ({ record, nowMs }) {
  const failureCount = record.lookupRetry?.failureCount ?? 0
  if (failureCount === RETRY_DELAYS_MS.length) return { enrichmentStatus: 'unmatched' }
  return { lookupRetry: { failureCount: failureCount + 1, dueAtMs: nowMs + RETRY_DELAYS_MS[failureCount] } }
}

async function fetchLookupResult ({ context, booth, record }) {
  try {
    return { album: await findAlbum({ context, booth, query: record }) }
  } catch (error) {
    if (!isProviderError(error)) throw error
    return { hasFailed: true }
  }
}

export function isLookupDue ({ record, nowMs }) {
  return (record.lookupRetry?.dueAtMs ?? 0) <= nowMs
}

/** Does nothing unless the record is pending. After a provider fault it stays pending, with a `lookupRetry`. */
export async function applyRecordLookup ({ context, boothId, recordId }) {
  const { firestore } = context
  const recordRef = firestore.doc(getBoothPath(boothId, 'records', recordId))
  const [booth, queriedRecord] = await fetchDocuments(firestore, [firestore.doc(getBoothPath(boothId)), recordRef])
  if (!booth || queriedRecord?.enrichmentStatus !== 'pending') return

  const { album, hasFailed } = await fetchLookupResult({ context, booth, record: queriedRecord })
  // Read outside the transaction, so that concurrent lookups of one import do not contend for its lock.
  const importRef = queriedRecord.importId && firestore.doc(getBoothPath(boothId, 'imports', queriedRecord.importId))
  const [importSnapshot] = importRef ? await firestore.getAll(importRef, { fieldMask: [] }) : []

  await firestore.runTransaction(async (transaction) => {
    // The owner can edit, rename or delete the record during the lookup, and the worker can settle it first.
    const record = await fetchDocument(transaction, recordRef)
    if (record?.enrichmentStatus !== 'pending' || record.recordKey !== queriedRecord.recordKey) return

    const changes = hasFailed ? getRetryChanges({ record, nowMs: context.getNowMs() }) : getLookupChanges({ record, album })
    transaction.update(recordRef, { lookupRetry: FieldValue.delete(), ...changes, updatedAt: FieldValue.serverTimestamp() })
    const counterName = IMPORT_COUNTERS_BY_STATUS[changes.enrichmentStatus]
    if (counterName && importSnapshot?.exists) transaction.update(importRef, { [counterName]: FieldValue.increment(1) })
  })
}

/** Looks up a record that its owner has just saved. Past the booth's rate limit, the worker does it later instead. */
export async function enrichRecord ({ context, boothId, recordId }) {
  if (await tryConsumeLookup({ context, boothId })) await applyRecordLookup({ context, boothId, recordId })
}
