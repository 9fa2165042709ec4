// Keeps one booth from spending the provider quota that all booths share.

import { consumeBoothRateLimit } from '#functions/common/rate-limit.js'
import { ERROR_CODES, getErrorCode } from '#shared/error-codes.js'

export const LOOKUP_RATE_LIMIT = { name: 'lookups', maxCount: 90, windowMs: 60_000 }

/** Counts one lookup, or throws RATE_LIMITED. */
export function consumeLookup ({ context, boothId }) {
  return consumeBoothRateLimit({ context, boothId, limit: LOOKUP_RATE_LIMIT })
}

/** Like consumeLookup, but resolves to whether the booth was under its limit. */
export async function tryConsumeLookup ({ context, boothId }) {
  try {
    await consumeLookup({ context, boothId })
    return true
  } catch (error) {
    if (getErrorCode(error) !== ERROR_CODES.RATE_LIMITED) throw error
    return false
  }
}
