// What the three catalog clients share: the enable flag, the rate limit, retries when throttled, and body validation.

import { setTimeout as waitMs } from 'node:timers/promises'

import { z } from 'zod'

import { ERROR_CODES } from '#shared/error-codes.js'

import { createProviderError, fetchProviderResponse } from './provider-request.js'
import { createRateLimiter } from './rate-limiter.js'

const MAX_ATTEMPT_COUNT = 3
const MAX_PAUSE_MS = 30_000
const MAX_INTERACTIVE_DELAY_MS = 5000
// Background lookups leave the remaining third of a quota to scans, search and type-in.
const BACKGROUND_QUOTA_SHARE = 2 / 3

/** Background requests are evenly spaced, so that two consecutive worker processes cannot each send a burst. */
export function getBackgroundRateLimit ({ maxCount, windowMs }) {
  return { maxCount: 1, windowMs: windowMs / (maxCount * BACKGROUND_QUOTA_SHARE) }
}

function getPauseMs ({ response, windowMs, attemptIndex }) {
  const retryAfterMs = Number(response.headers.get('retry-after')) * 1000
  return Math.min(MAX_PAUSE_MS, retryAfterMs || windowMs / 4 * 2 ** attemptIndex)
}

function parseResponseBody ({ provider, path, status, body, schema }) {
  if (status === 404) return null
  if (status !== 200) throw createProviderError({ provider, message: `path=${path} returned status=${status}` })

  const result = schema.safeParse(body)
  if (result.success) return result.data
  throw createProviderError({ provider, message: `path=${path} returned a malformed body: ${z.prettifyError(result.error)}` })
}

/**
 * Returns fetchBody({ path, searchParams, schema }), which resolves to the parsed body, or to null for an unknown
 * resource. getStatus lets a provider report errors inside an HTTP 200.
 */
export function createProviderTransport ({ provider, getSettings, isBackground, getHeaders, getStatus = (response) => response.status }) {
  let rateLimiter

  return async function fetchBody ({ path, searchParams, schema }) {
    const { timeoutMs, [provider]: settings } = getSettings()
    if (!settings.isEnabled) throw createProviderError({ provider, code: ERROR_CODES.PROVIDER_NOT_CONFIGURED, message: 'is not enabled' })
    rateLimiter ??= createRateLimiter(isBackground ? getBackgroundRateLimit(settings.rateLimit) : settings.rateLimit)

    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
      const delayMs = rateLimiter.reserveRequest({ nowMs: performance.now(), maxDelayMs: isBackground ? Infinity : MAX_INTERACTIVE_DELAY_MS })
      if (delayMs === null) break
      if (delayMs > 0) await waitMs(delayMs)

      const headers = await getHeaders(settings)
      const response = await fetchProviderResponse({ provider, url: `${settings.baseUrl}${path}`, searchParams, headers, timeoutMs })
      const status = getStatus(response)
      if (status !== 429) return parseResponseBody({ provider, path, status, body: response.body, schema })

      const pauseMs = getPauseMs({ response, windowMs: settings.rateLimit.windowMs, attemptIndex })
      rateLimiter.pauseRequests({ untilMs: performance.now() + pauseMs })
    }
    throw createProviderError({ provider, code: ERROR_CODES.PROVIDER_QUOTA_REACHED, message: `is over its rate limit for path=${path}` })
  }
}
