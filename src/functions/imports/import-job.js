// Works through an import's chunks under a lease. Every step can be repeated, so after a timeout or a crash the
// scheduler continues from the last chunk that was committed.

import * as logger from 'firebase-functions/logger'
import pLimit from 'p-limit'

import { fetchDocument, fetchDocuments, fetchQueryDocuments } from '#functions/common/documents.js'
import { runEnrichmentWorker } from '#functions/lookups/enrichment-worker.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { isItemRetryable } from '#shared/imports/import-status.js'

import { getChunkRefs, getImportRef, getJobsRef } from './import-documents.js'
import { finishImport } from './import-lifecycle.js'
import { fetchHasPendingLookups, stopLookups } from './import-lookups.js'
import { commitItems } from './item-chunks.js'
import { matchSongs } from './match-songs.js'
import { saveItems } from './save-items.js'

export const LEASE_DURATION_MS = 120_000
export const MAX_ATTEMPT_COUNT = 5

const MAX_RUN_DURATION_MS = 180_000
// Saving reads the crate's duplicate keys once per step, so records are saved in large steps.
const RECORD_CHUNKS_PER_STEP = 20
const SONG_CHUNKS_PER_STEP = 1
const MAX_CONCURRENT_JOB_COUNT = 4

function getLeaseExpiry (context) {
  return new Date(context.getNowMs() + LEASE_DURATION_MS)
}

/** Returns `{ job, booth, importDocument }`, or null when the job is leased or it or its booth is deleted. */
function acquireLease ({ target, jobRef }) {
  const { context, boothId } = target
  const importRef = getImportRef(target)
  return context.firestore.runTransaction(async (transaction) => {
    const [job, importDocument] = await fetchDocuments(transaction, [jobRef, importRef])
    if (!job || !importDocument || job.leaseExpiresAt > context.getNowMs()) return null
    const booth = await fetchDocument(context.firestore, context.firestore.doc(getBoothPath(boothId)))
    if (!booth) return null

    transaction.update(jobRef, { leaseExpiresAt: getLeaseExpiry(context), attemptCount: job.attemptCount + 1 })
    if (importDocument.status === 'pending') transaction.update(importRef, { status: 'running' })
    return { job, booth, importDocument }
  })
}

/** Returns false, and writes nothing, when the job was deleted by a cancel or replaced by a resume. */
function updateJob ({ target, jobRef, jobFields, importFields }) {
  return target.context.firestore.runTransaction(async (transaction) => {
    if (!await fetchDocument(transaction, jobRef)) return false
    transaction.update(jobRef, jobFields)
    if (importFields) transaction.update(getImportRef(target), importFields)
    return true
  })
}

/** Returns the number of items in the chunks. */
async function processChunks ({ target, booth, importDocument, chunkRefs }) {
  const { context } = target
  const chunkItems = (await fetchDocuments(context.firestore, chunkRefs)).flatMap((chunk) => chunk.items)
  const items = await matchSongs({ context, booth, items: chunkItems.filter(isItemRetryable) })
  const savedItems = await saveItems({ target, importDocument, items: items.filter((item) => item.fields) })
  await commitItems({ target, chunkRefs, changedItems: [...savedItems, ...items.filter((item) => !item.fields)] })
  return chunkItems.length
}

// A cancel stops the lookups that exist at that moment, and the step that was running has added more since.
async function stopLookupsIfCancelled (target) {
  const importDocument = await fetchDocument(target.context.firestore, getImportRef(target))
  if (importDocument?.status === 'cancelled') await stopLookups(target)
}

/** Returns whether every chunk has been processed. */
async function processRemainingChunks ({ target, jobRef, job, booth, importDocument }) {
  const { context } = target
  const deadlineMs = context.getNowMs() + MAX_RUN_DURATION_MS
  const stepSize = importDocument.kind === 'youtube' ? SONG_CHUNKS_PER_STEP : RECORD_CHUNKS_PER_STEP
  let { processedCount } = importDocument

  for (let startIndex = job.nextChunkIndex; startIndex < importDocument.chunkCount; startIndex += stepSize) {
    if (context.getNowMs() > deadlineMs) return false
    const endIndex = Math.min(startIndex + stepSize, importDocument.chunkCount)
    processedCount += await processChunks({ target, booth, importDocument, chunkRefs: getChunkRefs({ target, startIndex, endIndex }) })

    const jobFields = { nextChunkIndex: endIndex, attemptCount: 0, leaseExpiresAt: getLeaseExpiry(context) }
    if (!await updateJob({ target, jobRef, jobFields, importFields: { processedCount } })) {
      await stopLookupsIfCancelled(target)
      return false
    }
  }
  return true
}

/** Saves what is left of the job's import, and marks the import done once its lookups have ended too. */
export async function runImportJob ({ context, job: { id: jobId, boothId, importId } }) {
  const target = { context, boothId, importId }
  const jobRef = getJobsRef(target).doc(jobId)
  const lease = await acquireLease({ target, jobRef })
  if (!lease) return
  if (lease.job.attemptCount >= MAX_ATTEMPT_COUNT) return finishImport({ target, jobId, status: 'failed' })

  try {
    const isProcessed = await processRemainingChunks({ target, jobRef, ...lease })
    if (isProcessed && !await fetchHasPendingLookups(target)) await finishImport({ target, jobId, status: 'done' })
    else await updateJob({ target, jobRef, jobFields: { leaseExpiresAt: null, attemptCount: 0 } })
  } catch (error) {
    logger.error(`importId=${importId} of boothId=${boothId} failed an attempt`, error)
    await updateJob({ target, jobRef, jobFields: { leaseExpiresAt: null } })
  }
}

export async function handleJobCreated ({ context, document: job }) {
  await runImportJob({ context, job })
  await runEnrichmentWorker({ context })
  // The second run marks a short import as done without waiting for the scheduler.
  await runImportJob({ context, job })
}

export async function runOpenImportJobs ({ context }) {
  const jobs = await fetchQueryDocuments(context.firestore.collectionGroup('importJobs'))
  const limitConcurrency = pLimit(MAX_CONCURRENT_JOB_COUNT)
  await Promise.all(jobs.map((job) => limitConcurrency(() => runImportJob({ context, job }))))
}
