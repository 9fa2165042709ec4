import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import { getNextScheduleEdgeMs, getScheduledWindowState, getWindowState } from '#shared/schedule/window-state.js'

const SEOUL_SCHEDULE = { start: '19:00', end: '02:00', tz: 'Asia/Seoul' }

// In 2027 New York skips 02:00 to 03:00 on March 14, and repeats 01:00 to 02:00 on November 7.
describe.each([
  {
    name: 'within one day',
    schedule: { start: '12:00', end: '18:00', tz: 'UTC' },
    cases: [['2027-01-09T11:59:59Z', 'closed'], ['2027-01-09T12:00Z', 'open'], ['2027-01-09T17:59:59Z', 'open'], ['2027-01-09T18:00Z', 'closed']]
  },
  {
    name: 'across midnight',
    schedule: SEOUL_SCHEDULE,
    cases: [['2026-12-31T18:59+09:00', 'closed'], ['2026-12-31T19:00+09:00', 'open'], ['2027-01-01T01:59+09:00', 'open'], ['2027-01-01T02:00+09:00', 'closed']]
  },
  {
    name: 'across a DST change',
    schedule: { start: '20:00', end: '04:00', tz: 'America/New_York' },
    cases: [['2027-03-14T03:59-04:00', 'open'], ['2027-03-14T04:00-04:00', 'closed'], ['2027-11-07T03:59-05:00', 'open'], ['2027-11-07T04:00-05:00', 'closed']]
  },
  {
    name: 'that ends at a skipped time',
    schedule: { start: '20:00', end: '02:30', tz: 'America/New_York' },
    cases: [['2027-03-14T01:59-05:00', 'open'], ['2027-03-14T03:00-04:00', 'closed']]
  },
  {
    name: 'that starts at a skipped time',
    schedule: { start: '02:30', end: '06:00', tz: 'America/New_York' },
    cases: [['2027-03-14T01:59-05:00', 'closed'], ['2027-03-14T03:00-04:00', 'open']]
  },
  {
    name: 'that ends at a repeated time',
    schedule: { start: '20:00', end: '01:30', tz: 'America/New_York' },
    cases: [['2027-11-07T01:29-04:00', 'open'], ['2027-11-07T01:30-04:00', 'closed'], ['2027-11-07T01:15-05:00', 'closed']]
  }
])('a schedule $name', ({ schedule, cases }) => {
  test.each(cases)('at %s is %s', (isoTime, expectedState) => {
    expect(getScheduledWindowState({ schedule, nowMs: Date.parse(isoTime) })).toBe(expectedState)
  })
})

test.each([
  ['2027-01-09T12:00+09:00', '2027-01-09T19:00+09:00'],
  ['2027-01-09T19:00+09:00', '2027-01-10T02:00+09:00'],
  ['2027-01-10T01:00+09:00', '2027-01-10T02:00+09:00']
])('the next edge after %s is %s', (isoTime, expectedIsoTime) => {
  expect(getNextScheduleEdgeMs({ schedule: SEOUL_SCHEDULE, nowMs: Date.parse(isoTime) })).toBe(Date.parse(expectedIsoTime))
})

test('the state is constant until the next edge, around any DST change', () => {
  const twoDaysMs = 2 * 24 * 60 * 60 * 1000
  const clockTime = fc.nat(95).map((quarterHourIndex) => new Date(quarterHourIndex * 900_000).toISOString().slice(11, 16))
  const dstChange = fc.constantFrom(
    ['America/New_York', '2027-03-14'], ['Europe/London', '2027-10-31'], ['America/Santiago', '2027-09-05'], ['Australia/Lord_Howe', '2027-10-03']
  )

  fc.assert(fc.property(clockTime, clockTime, dstChange, fc.integer({ min: -twoDaysMs, max: twoDaysMs }), (start, end, [tz, isoDate], offsetMs) => {
    const schedule = { start, end, tz }
    const nowMs = Date.parse(isoDate) + offsetMs
    const edgeMs = getNextScheduleEdgeMs({ schedule, nowMs })

    expect(edgeMs).toBeGreaterThan(nowMs)
    expect(getScheduledWindowState({ schedule, nowMs: edgeMs - 1 })).toBe(getScheduledWindowState({ schedule, nowMs }))
  }), { seed: 1, numRuns: 200 })
})

describe('getWindowState', () => {
  const nowMs = Date.parse('2027-01-09T20:00+09:00')

  test('is the stored state without a schedule', () => {
    expect(getWindowState({ booth: { windowState: 'open', schedule: null, windowOverride: null }, nowMs })).toBe('open')
  })

  test.each([
    { name: 'follows the schedule over a stale stored state', windowOverride: null, expectedState: 'open' },
    { name: 'follows an override before its untilMs', windowOverride: { windowState: 'closed', untilMs: nowMs + 1 }, expectedState: 'closed' },
    { name: 'ignores an override from its untilMs on', windowOverride: { windowState: 'closed', untilMs: nowMs }, expectedState: 'open' }
  ])('$name', ({ windowOverride, expectedState }) => {
    expect(getWindowState({ booth: { windowState: 'closed', schedule: SEOUL_SCHEDULE, windowOverride }, nowMs })).toBe(expectedState)
  })
})
