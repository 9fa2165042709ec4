// Looks records up in the background, in three passes. A pass runs only when those before it have nothing due, so the
// small quota of Discogs never holds up a cover that Apple Music or Deezer has.

import { randomUUID } from 'node:crypto'

import * as logger from 'firebase-functions/logger'

import { applyRecordLookup } from './enrich-record.js'
import { generateDueBatches, generateNewBatches } from './lookup-batches.js'
import { DETAIL_LOOKUP, DIGITAL_LOOKUP, FALLBACK_LOOKUP } from './record-lookups.js'
import { acquireLease, releaseLease } from './worker-lease.js'

// Well inside a function's timeout, and just short of a whole minute, so that the next scheduled run follows at once.
const LONG_RUN_DURATION_MS = 270_000
// The last batch ends within the minute, so the next scheduled run looks for new records on time.
const SHORT_RUN_DURATION_MS = 40_000

const DIGITAL_PASS = { priority: 3, lookup: DIGITAL_LOOKUP, generateBatches: generateNewBatches, maxRunDurationMs: LONG_RUN_DURATION_MS }
const FALLBACK_PASS = { priority: 2, lookup: FALLBACK_LOOKUP, generateBatches: generateDueBatches, maxRunDurationMs: SHORT_RUN_DURATION_MS }
const DETAIL_PASS = { priority: 1, lookup: DETAIL_LOOKUP, generateBatches: generateDueBatches, maxRunDurationMs: SHORT_RUN_DURATION_MS }

/** A defect that one record exposes is logged, and does not stop the others. */
function enrichBatch ({ context, lookup, batch }) {
  const backgroundContext = { ...context, providers: context.providers.background }
  return Promise.all(batch.map(({ boothId, recordId }) => (
    applyRecordLookup({ context: backgroundContext, lookup, boothId, recordId }).catch((error) => {
      logger.error(`lookup failed for boothId=${boothId} recordId=${recordId}`, error)
    })
  )))
}

/** Returns when no lookup is due, when its time is up, or as soon as another worker holds the lease. */
async function runPasses ({ context, passes }) {
  const workerId = randomUUID()
  const startedAtMs = context.getNowMs()
  let hasLease = false

  try {
    for (const { priority, lookup, generateBatches, maxRunDurationMs } of passes) {
      for await (const batch of generateBatches({ context, enrichmentStatus: lookup.enrichmentStatus })) {
        if (context.getNowMs() - startedAtMs >= maxRunDurationMs) return
        hasLease = await acquireLease({ context, workerId, priority, boothId: batch[0].boothId })
        if (!hasLease) return
        await enrichBatch({ context, lookup, batch })
      }
    }
  } finally {
    if (hasLease) await releaseLease({ context, workerId })
  }
}

/** Settles pending records, which is all that an import waits for. */
export function runEnrichmentWorker ({ context }) {
  return runPasses({ context, passes: [DIGITAL_PASS, FALLBACK_PASS] })
}

/** Resumes the pending records, then completes the matched ones. */
export function runScheduledLookups ({ context }) {
  return runPasses({ context, passes: [DIGITAL_PASS, FALLBACK_PASS, DETAIL_PASS] })
}
