// Fixed-window rate limits. A limit is `{ name, maxCount, windowMs }`; its usage is `{ windowStartMs, count }`.

import { getBoothPath } from '#shared/documents/paths.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

import { fetchDocument } from './documents.js'

/** Returns the usage after one more request, or throws RATE_LIMITED. */
export function getNextRateUsage ({ usage, limit, nowMs }) {
  const retryAfterMs = usage ? usage.windowStartMs + limit.windowMs - nowMs : 0
  if (retryAfterMs <= 0) return { windowStartMs: nowMs, count: 1 }
  if (usage.count < limit.maxCount) return { windowStartMs: usage.windowStartMs, count: usage.count + 1 }
  throw createCodedError({
    code: ERROR_CODES.RATE_LIMITED,
    message: `limit=${limit.name} has reached maxCount=${limit.maxCount} in windowMs=${limit.windowMs}`,
    details: { retryAfterMs }
  })
}

/** Counts one request against a per-booth limit, or throws RATE_LIMITED. */
export async function consumeBoothRateLimit ({ context, boothId, limit }) {
  const usageRef = context.firestore.doc(getBoothPath(boothId, 'rateLimits', limit.name))
  await context.firestore.runTransaction(async (transaction) => {
    const usage = await fetchDocument(transaction, usageRef)
    transaction.set(usageRef, getNextRateUsage({ usage, limit, nowMs: context.getNowMs() }))
  })
}
