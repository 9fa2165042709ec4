// Applies a queued edit exactly once, however often the phone sends it.

import { fetchDocument, fetchDocuments } from '#functions/common/documents.js'
import { getBoothPath } from '#shared/documents/paths.js'

// A time-to-live policy on `expiresAt` removes the operation documents.
const OPERATION_RETENTION_MS = 90 * 24 * 60 * 60 * 1000

export function getDocumentRefs ({ context, boothId, collectionName, ids }) {
  return ids.map((id) => context.firestore.doc(getBoothPath(boothId, collectionName, id)))
}

/** Runs applyEdit(transaction) unless operationId is recorded. Returns its result, on a retry too. */
export function runOperation ({ context, boothId, operationId }, applyEdit) {
  const operationRef = context.firestore.doc(getBoothPath(boothId, 'operations', operationId))
  return context.firestore.runTransaction(async (transaction) => {
    const operation = await fetchDocument(transaction, operationRef)
    if (operation) return operation.result

    const result = await applyEdit(transaction) ?? null
    transaction.create(operationRef, { result, expiresAt: new Date(context.getNowMs() + OPERATION_RETENTION_MS) })
    return result
  })
}

/**
 * Returns an edit's response, `{ records, sets }`: the documents that it wrote, as they are now. The phone swaps its
 * optimistic copy for them, so the old values never show between the response and the listener's snapshot.
 */
export async function fetchEditResponse ({ context, boothId, recordIds = [], setIds = [] }) {
  async function fetchExistingDocuments (collectionName, ids) {
    const documents = await fetchDocuments(context.firestore, getDocumentRefs({ context, boothId, collectionName, ids }))
    return documents.filter(Boolean)
  }

  const [records, sets] = await Promise.all([fetchExistingDocuments('records', recordIds), fetchExistingDocuments('sets', setIds)])
  return { records, sets }
}
