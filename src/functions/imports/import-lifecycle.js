// The status changes of an import. Each one creates or deletes its job in the same transaction.

import { fetchDocument } from '#functions/common/documents.js'
import { consumeBoothRateLimit } from '#functions/common/rate-limit.js'
import { isImportActive } from '#shared/imports/import-status.js'

import { assertAppleImportAvailable, changeAppleImportCount } from './apple-import-usage.js'
import { fetchImport, getChunkRef, getImportRef, getJobsRef } from './import-documents.js'
import { restartLookups, stopLookups } from './import-lookups.js'
import { getExpiryDate } from './import-retention.js'
import { createChunkDocument, getItemCounts, splitItems } from './item-chunks.js'

const IMPORT_RATE_LIMIT = { name: 'imports', maxCount: 120, windowMs: 60 * 60 * 1000 }
const RECORDS_PER_CHUNK = 500
// Each song needs catalog requests, so songs are saved, and shown as progress, in small steps.
const SONGS_PER_CHUNK = 20

function createImportDocument ({ target, kind, content, chunkCount }) {
  const { name = null, setId = null, items } = content
  const nowMs = target.context.getNowMs()
  return {
    boothId: target.boothId,
    kind,
    name,
    setId,
    setErrorCode: null,
    chunkCount,
    itemCount: items.length,
    itemCounts: getItemCounts(items),
    matched: 0,
    unmatched: [],
    matchedLookupCount: 0,
    unmatchedLookupCount: 0,
    isUsageCounted: false,
    createdAt: new Date(nowMs),
    expiresAt: getExpiryDate({ kind, nowMs })
  }
}

/** Creates a job for importDocument, counts it against the plan, and returns the fields that mark it as pending. */
async function enqueueJob ({ target, booth, importDocument, transaction }) {
  const isUsageCounted = importDocument.kind === 'apple'
  if (isUsageCounted && !importDocument.isUsageCounted) {
    await assertAppleImportAvailable({ target, booth, transaction })
    changeAppleImportCount({ target, transaction, delta: 1 })
  }
  const jobRef = getJobsRef(target).doc()
  transaction.create(jobRef, { boothId: target.boothId, importId: target.importId, nextChunkIndex: 0, attemptCount: 0, leaseExpiresAt: null })
  return { status: 'pending', jobId: jobRef.id, processedCount: 0, isUsageCounted }
}

/** Stores the `{ name?, setId?, items }` that fetchContent resolves to as a pending import. A retry does nothing. */
export async function startImport ({ target, booth, kind, fetchContent }) {
  const { context, boothId } = target
  const importRef = getImportRef(target)
  if (await fetchDocument(context.firestore, importRef)) return
  await consumeBoothRateLimit({ context, boothId, limit: IMPORT_RATE_LIMIT })

  const content = await fetchContent()
  const chunks = splitItems({ items: content.items, maxItemCount: kind === 'youtube' ? SONGS_PER_CHUNK : RECORDS_PER_CHUNK })
  const importDocument = createImportDocument({ target, kind, content, chunkCount: chunks.length })

  await context.firestore.runTransaction(async (transaction) => {
    if (await fetchDocument(transaction, importRef)) return
    const pendingFields = await enqueueJob({ target, booth, importDocument, transaction })
    transaction.create(importRef, { ...importDocument, ...pendingFields })
    chunks.forEach((items, chunkIndex) => transaction.create(getChunkRef({ target, chunkIndex }), createChunkDocument({ chunkIndex, items })))
  })
}

/** Runs an import again for what it left: unprocessed items, items over the limit, and failed or stopped lookups. */
export async function resumeImport ({ target, booth }) {
  const { context, boothId } = target
  await consumeBoothRateLimit({ context, boothId, limit: IMPORT_RATE_LIMIT })
  await restartLookups(target)

  await context.firestore.runTransaction(async (transaction) => {
    const importDocument = await fetchImport({ target, transaction })
    transaction.update(getImportRef(target), await enqueueJob({ target, booth, importDocument, transaction }))
    if (importDocument.jobId) transaction.delete(getJobsRef(target).doc(importDocument.jobId))
  })
}

// A job that is running when it is cancelled still saves its current step, so that import stays counted.
function shouldRefundUsage ({ importDocument, status }) {
  if (!importDocument.isUsageCounted) return false
  if (status === 'failed') return true
  return importDocument.matched === 0 && (status === 'done' || importDocument.status === 'pending')
}

/** Ends an active import as 'done', 'failed' or 'cancelled'. With jobId, it does so only if that job is still current. */
export async function finishImport ({ target, status, jobId }) {
  await target.context.firestore.runTransaction(async (transaction) => {
    const importDocument = await fetchImport({ target, transaction })
    if (!isImportActive(importDocument) || (jobId && jobId !== importDocument.jobId)) return

    const shouldRefund = shouldRefundUsage({ importDocument, status })
    if (shouldRefund) changeAppleImportCount({ target, transaction, delta: -1 })
    transaction.update(getImportRef(target), { status, jobId: null, isUsageCounted: importDocument.isUsageCounted && !shouldRefund })
    transaction.delete(getJobsRef(target).doc(importDocument.jobId))
  })
}

/** The records that are already saved stay in the crate. */
export async function cancelImport ({ target }) {
  await finishImport({ target, status: 'cancelled' })
  await stopLookups(target)
}
