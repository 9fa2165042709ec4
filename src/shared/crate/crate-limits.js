// Size limits of the crate that hold on every plan.

import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

export const BPM_RANGE = { min: 20, max: 400 }
export const MAX_TRACK_COUNT = 200
export const MAX_ALIAS_COUNT = 20
export const MAX_RECORD_BYTES = 80_000
export const MAX_SET_RECORD_COUNT = 5000

/** The records that one edit may name. The phone splits a larger selection into several edits. */
export const MAX_EDIT_RECORD_COUNT = 200

/**
 * Firestore assigns a server timestamp when it receives a write, so a slow commit can become visible after one with a
 * later `updatedAt`. A delta query looks back this far.
 */
export const MAX_COMMIT_DELAY_MS = 3000

export function assertSetSize (recordIds) {
  if (recordIds.length <= MAX_SET_RECORD_COUNT) return
  throw createCodedError({ code: ERROR_CODES.SET_TOO_LARGE, message: `recordCount=${recordIds.length} exceeds maxCount=${MAX_SET_RECORD_COUNT}` })
}
