import { expect, test } from 'vitest'

import { getPublicBooth } from '#shared/guest-page/public-booth.js'

const BOOTH = { plan: 'pro', ownerId: 'owner', windowState: 'closed', windowOverride: null, schedule: null, accentColor: '#2b6fd6', tipUrl: 'https://tips.test/a' }
const SCHEDULE = { start: '19:00', end: '02:00', tz: 'UTC' }
const NOON_MS = Date.parse('2027-01-09T12:00Z')

test('getPublicBooth leaves out the owner', () => {
  expect(getPublicBooth({ booth: BOOTH, nowMs: NOON_MS })).not.toHaveProperty('ownerId')
})

test('getPublicBooth suspends the accent color and tip link on the free plan', () => {
  expect(getPublicBooth({ booth: { ...BOOTH, plan: 'free' }, nowMs: NOON_MS })).toMatchObject({ accentColor: null, tipUrl: null })
})

test.each([
  ['https://tips.test/a', 'https://tips.test/a'], ['http://tips.test/a', null], ['javascript:alert(1)', null]
])('getPublicBooth maps tipUrl=%s to %s', (tipUrl, expectedUrl) => {
  expect(getPublicBooth({ booth: { ...BOOTH, tipUrl }, nowMs: NOON_MS }).tipUrl).toBe(expectedUrl)
})

test('openingTimeMs is the start of the schedule', () => {
  expect(getPublicBooth({ booth: { ...BOOTH, schedule: SCHEDULE }, nowMs: NOON_MS }).openingTimeMs).toBe(Date.parse('2027-01-09T19:00Z'))
})

test('openingTimeMs is the next day when the operator closed the window during its scheduled hours', () => {
  const booth = { ...BOOTH, schedule: SCHEDULE, windowOverride: { windowState: 'closed', untilMs: Date.parse('2027-01-10T02:00Z') } }

  expect(getPublicBooth({ booth, nowMs: Date.parse('2027-01-09T22:00Z') }).openingTimeMs).toBe(Date.parse('2027-01-10T19:00Z'))
})
