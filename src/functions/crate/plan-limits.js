// Enforces the plan's limits on `records` and `sets`. Counts come from queries, so no counter can drift.

import { fetchDocumentCount } from '#functions/common/document-count.js'
import { fetchDocument } from '#functions/common/documents.js'
import { createReadOnlyError, getCreationField, getMaxDocumentCount } from '#shared/crate/plan-rules.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

const MAX_LOCK_ATTEMPT_COUNT = 10

export function createLiveQuery ({ context, boothId, collectionName }) {
  return context.firestore.collection(getBoothPath(boothId, collectionName)).where('isDeleted', '==', false)
}

function fetchLiveCount (collection) {
  return fetchDocumentCount(createLiveQuery(collection))
}

/** Returns `{ maxCount, remainingCount }`: the plan's limit, and how many more documents fit under it. */
export async function fetchCapacity ({ context, boothId, collectionName }) {
  const booth = await fetchDocument(context.firestore, context.firestore.doc(getBoothPath(boothId)))
  if (!booth) throw createCodedError({ code: ERROR_CODES.BOOTH_NOT_FOUND, message: `boothId=${boothId} does not exist` })

  const maxCount = getMaxDocumentCount({ booth, collectionName })
  const liveCount = maxCount === Infinity ? 0 : await fetchLiveCount({ context, boothId, collectionName })
  return { maxCount, remainingCount: Math.max(0, maxCount - liveCount) }
}

/**
 * Runs insertDocuments({ transaction, revision }) in a transaction that conflicts with every other insertion into the
 * collection. It can therefore query the collection outside the transaction, without locking the documents that cues
 * and lookups use. revision grows by one with each insertion.
 */
export function runWithInsertLock ({ context, boothId, collectionName }, insertDocuments) {
  const lockRef = context.firestore.doc(getBoothPath(boothId, 'insertLocks', collectionName))
  return context.firestore.runTransaction(async (transaction) => {
    const lock = await fetchDocument(transaction, lockRef)
    const revision = (lock?.revision ?? 0) + 1
    const result = await insertDocuments({ transaction, revision })
    transaction.set(lockRef, { revision })
    return result
  }, { maxAttempts: MAX_LOCK_ATTEMPT_COUNT })
}

/** Throws READ_ONLY_ON_FREE unless each of ids is among the oldest documents that the plan holds. */
export async function assertEditable ({ context, booth, collectionName, ids }) {
  const maxCount = getMaxDocumentCount({ booth, collectionName })
  if (maxCount === Infinity || await fetchLiveCount({ context, boothId: booth.id, collectionName }) <= maxCount) return

  // A tombstone has no creation time, so the ordering excludes it.
  const oldestSnapshot = await context.firestore.collection(getBoothPath(booth.id, collectionName))
    .orderBy(getCreationField(collectionName)).limit(maxCount).select().get()
  const editableIds = oldestSnapshot.docs.map((snapshot) => snapshot.id)
  const readOnlyId = ids.find((id) => !editableIds.includes(id))
  if (readOnlyId) throw createReadOnlyError({ collectionName, id: readOnlyId })
}
