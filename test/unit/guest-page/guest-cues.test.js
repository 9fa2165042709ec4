import { expect, test } from 'vitest'

import { getChangedCues, getTonightCues } from '#shared/guest-page/guest-cues.js'

const HOUR_MS = 3_600_000

function getTonightCueIds (options) {
  return getTonightCues(options).map((cue) => cue.id)
}

test('getTonightCues lists playing, then waiting by order, then ended cues, and no withdrawn cue', () => {
  const cues = [
    { id: 'played', status: 'played', endedAt: 1 },
    { id: 'passed', status: 'passed', endedAt: 2 },
    { id: 'withdrawn', status: 'withdrawn', endedAt: 3 },
    { id: 'second', status: 'waiting', order: 2 },
    { id: 'first', status: 'waiting', order: 1 },
    { id: 'playing', status: 'playing' }
  ].map((cue) => ({ ...cue, sessionId: 'active' }))

  expect(getTonightCueIds({ cues, activeSessionId: 'active', nowMs: 9 * HOUR_MS })).toEqual(['playing', 'first', 'second', 'passed', 'played'])
})

test('getTonightCues keeps the cues of an ended session for six hours', () => {
  const cues = [{ id: 'recent', endedAt: 2 * HOUR_MS }, { id: 'expired', endedAt: 0 }].map((cue) => ({ ...cue, status: 'passed', sessionId: 'ended' }))

  expect(getTonightCueIds({ cues, activeSessionId: null, nowMs: 7 * HOUR_MS })).toEqual(['recent'])
})

test('getChangedCues returns nothing for the first snapshot', () => {
  expect(getChangedCues({ previousCues: null, cues: [{ id: 'a', status: 'playing' }], fieldName: 'status' })).toEqual([])
})

test('getChangedCues returns only the cues whose field changed', () => {
  const previousCues = [{ id: 'a', status: 'waiting' }, { id: 'b', status: 'waiting' }]
  const cues = [{ id: 'a', status: 'playing' }, { id: 'b', status: 'waiting', reply: 'Soon' }]

  expect(getChangedCues({ previousCues, cues, fieldName: 'status' })).toEqual([cues[0]])
})
