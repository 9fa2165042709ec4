// Looks up pending records in the background. An import starts it, and the scheduled function resumes it.

import { randomUUID } from 'node:crypto'

import * as logger from 'firebase-functions/logger'

import { applyRecordLookup, isLookupDue } from './enrich-record.js'
import { generatePendingBatches } from './pending-batches.js'
import { acquireLease, fetchLastBoothId, releaseLease } from './worker-lease.js'

// Well inside a function's timeout, and just short of a whole minute, so that the next scheduled run follows at once.
const MAX_RUN_DURATION_MS = 270_000

/** A defect that one record exposes is logged, and does not stop the others. */
function enrichBatch ({ context, boothId, records }) {
  const backgroundContext = { ...context, providers: context.providers.background }
  return Promise.all(records.map(({ id: recordId }) => (
    applyRecordLookup({ context: backgroundContext, boothId, recordId }).catch((error) => {
      logger.error(`lookup failed for boothId=${boothId} recordId=${recordId}`, error)
    })
  )))
}

/** Returns when no lookup is due, when its time is up, or at once when another worker holds the lease. */
export async function runEnrichmentWorker ({ context }) {
  const workerId = randomUUID()
  const deadlineMs = context.getNowMs() + MAX_RUN_DURATION_MS
  const batches = generatePendingBatches({ firestore: context.firestore, previousBoothId: await fetchLastBoothId(context) })
  let hasLease = false

  try {
    for await (const { boothId, records } of batches) {
      const nowMs = context.getNowMs()
      if (nowMs >= deadlineMs) return
      const dueRecords = records.filter((record) => isLookupDue({ record, nowMs }))
      if (dueRecords.length === 0) continue

      hasLease = await acquireLease({ context, workerId, boothId })
      if (!hasLease) return
      await enrichBatch({ context, boothId, records: dueRecords })
    }
  } finally {
    if (hasLease) await releaseLease({ context, workerId })
  }
}
