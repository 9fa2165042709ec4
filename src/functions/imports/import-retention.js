// Deletes an import's history. Its records and its set stay.

import { fetchDocument, fetchQueryDocuments } from '#functions/common/documents.js'

import { getChunkRefs, getImportRef, getJobsRef } from './import-documents.js'

// YouTube's terms allow its API data to be stored for 30 days. The last day is a margin for a late scheduler.
const YOUTUBE_RETENTION_MS = 29 * 24 * 60 * 60 * 1000
const MAX_DELETION_COUNT_PER_RUN = 100

export function getExpiryDate ({ kind, nowMs }) {
  return kind === 'youtube' ? new Date(nowMs + YOUTUBE_RETENTION_MS) : null
}

export async function deleteImport ({ target }) {
  const importRef = getImportRef(target)
  await target.context.firestore.runTransaction(async (transaction) => {
    const importDocument = await fetchDocument(transaction, importRef)
    if (!importDocument) return

    transaction.delete(importRef)
    for (const chunkRef of getChunkRefs({ target, endIndex: importDocument.chunkCount })) transaction.delete(chunkRef)
    if (importDocument.jobId) transaction.delete(getJobsRef(target).doc(importDocument.jobId))
  })
}

export async function deleteExpiredImports ({ context }) {
  const expiredQuery = context.firestore.collectionGroup('imports').where('expiresAt', '<=', new Date(context.getNowMs()))
  for (const { id: importId, boothId } of await fetchQueryDocuments(expiredQuery.limit(MAX_DELETION_COUNT_PER_RUN))) {
    await deleteImport({ target: { context, boothId, importId } })
  }
}
