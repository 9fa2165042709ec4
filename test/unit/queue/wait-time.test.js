import { expect, test } from 'vitest'

import { getEstimatedWaitMinutes, getQueueDurationMinutes } from '#shared/queue/wait-time.js'

const MINUTE_MS = 60_000
const queueEntries = [{ cueId: 'second', order: 2, durationSec: 600 }, { cueId: 'first', order: 1, durationSec: 180 }]
const nowPlaying = { durationSec: 240, startedAtMs: 0 }

test('getQueueDurationMinutes adds the durations', () => {
  expect(getQueueDurationMinutes(queueEntries)).toBe(13)
})

test('getQueueDurationMinutes assumes 5 minutes for an entry with no duration', () => {
  expect(getQueueDurationMinutes([{ durationSec: null }])).toBe(5)
})

test('getEstimatedWaitMinutes adds the rest of the playing cue to the preceding entries', () => {
  expect(getEstimatedWaitMinutes({ queueEntries, cueId: 'second', nowPlaying, nowMs: MINUTE_MS })).toBe(6)
})

test('getEstimatedWaitMinutes is 0 at the head of the queue when nothing is playing', () => {
  expect(getEstimatedWaitMinutes({ queueEntries, cueId: 'first', nowPlaying: null, nowMs: 0 })).toBe(0)
})

test('getEstimatedWaitMinutes ignores a playing cue that has run past its duration', () => {
  expect(getEstimatedWaitMinutes({ queueEntries, cueId: 'second', nowPlaying, nowMs: 30 * MINUTE_MS })).toBe(3)
})

test('getEstimatedWaitMinutes does not grow when nowMs is behind the server clock', () => {
  expect(getEstimatedWaitMinutes({ queueEntries, cueId: 'first', nowPlaying, nowMs: -60 * MINUTE_MS })).toBe(4)
})

test('getEstimatedWaitMinutes is null for an absent cueId', () => {
  expect(getEstimatedWaitMinutes({ queueEntries, cueId: 'absent', nowPlaying, nowMs: 0 })).toBeNull()
})
