import fc from 'fast-check'
import { expect, test } from 'vitest'

import { getBackgroundRateLimit } from '#functions/providers/provider-transport.js'
import { createRateLimiter } from '#functions/providers/rate-limiter.js'

test('no window holds more than maxCount requests', () => {
  fc.assert(fc.property(fc.array(fc.nat(400), { minLength: 4, maxLength: 40 }), (gapsMs) => {
    const rateLimiter = createRateLimiter({ maxCount: 3, windowMs: 1000 })
    let nowMs = 0
    const sendTimesMs = gapsMs.map((gapMs) => {
      nowMs += gapMs
      return nowMs + rateLimiter.reserveRequest({ nowMs, maxDelayMs: Infinity })
    })

    sendTimesMs.slice(3).forEach((sendTimeMs, index) => expect(sendTimeMs - sendTimesMs[index]).toBeGreaterThanOrEqual(1000))
  }), { seed: 1 })
})

test('a request that would wait longer than maxDelayMs reserves nothing', () => {
  const rateLimiter = createRateLimiter({ maxCount: 1, windowMs: 1000 })

  const delaysMs = [0, 100, 1000].map((nowMs) => rateLimiter.reserveRequest({ nowMs, maxDelayMs: 500 }))

  expect(delaysMs).toEqual([0, null, 0])
})

test('background lookups leave 20 of 60 requests a minute to the owner', () => {
  const rateLimiter = createRateLimiter(getBackgroundRateLimit({ maxCount: 60, windowMs: 60_000 }))

  const delaysMs = Array.from({ length: 60 }, () => rateLimiter.reserveRequest({ nowMs: 0, maxDelayMs: Infinity }))

  expect(delaysMs.filter((delayMs) => delayMs < 60_000)).toHaveLength(40)
})
