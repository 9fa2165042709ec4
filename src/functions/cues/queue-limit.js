// The limit on waiting cues. They are counted outside any transaction, where the query would lock out every other cue,
// so a burst can overshoot the limit. Each instance keeps its last count plus the cues that it has admitted since, and
// a queue far below the limit is not counted again for each cue.

import { LRUCache } from 'lru-cache'

import { fetchDocumentCount } from '#functions/common/document-count.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

import { getWaitingCuesQuery } from './queue.js'

export const MAX_WAITING_CUE_COUNT = 300

// The margin covers cues that other instances have admitted.
const RECOUNT_THRESHOLD = MAX_WAITING_CUE_COUNT / 3

const queueSizesByBoothId = new LRUCache({
  max: 1000,
  ttl: 60_000,
  ignoreFetchAbort: true,
  fetchMethod: async (boothId, staleSize, { context: refs }) => ({ waitingCount: await fetchDocumentCount(getWaitingCuesQuery(refs)) })
})

/** Returns the `queueSize` to pass to reserveQueueSlot. Concurrent callers share one query and one object. */
export function fetchQueueSize (refs) {
  const boothId = refs.booth.id
  const forceRefresh = queueSizesByBoothId.peek(boothId)?.waitingCount >= RECOUNT_THRESHOLD
  return queueSizesByBoothId.fetch(boothId, { context: refs, forceRefresh })
}

/** Counts one more cue in queueSize, or throws QUEUE_FULL. */
export function reserveQueueSlot (queueSize) {
  const { waitingCount } = queueSize
  if (waitingCount >= MAX_WAITING_CUE_COUNT) {
    throw createCodedError({ code: ERROR_CODES.QUEUE_FULL, message: `waitingCount=${waitingCount} has reached the limit of ${MAX_WAITING_CUE_COUNT}` })
  }
  queueSize.waitingCount += 1
}
