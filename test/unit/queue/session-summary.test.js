import { expect, test } from 'vitest'

import { getSessionSummary } from '#shared/queue/session-summary.js'

test('getSessionSummary totals plays, requests, guests and hearts', () => {
  const summary = getSessionSummary([
    { guestId: 'mina', status: 'played', hearts: 4 },
    { guestId: 'mina', status: 'playing', hearts: 1 },
    { guestId: 'ren', status: 'passed', hearts: 0 }
  ])

  expect(summary).toEqual({ playedCount: 2, cueCount: 3, guestCount: 2, heartCount: 5 })
})

test('getSessionSummary counts an operator cue as a play but not as a request', () => {
  expect(getSessionSummary([{ guestId: null, status: 'played', hearts: 2 }])).toEqual({ playedCount: 1, cueCount: 0, guestCount: 0, heartCount: 2 })
})

test('getSessionSummary excludes a withdrawn cue', () => {
  expect(getSessionSummary([{ guestId: 'mina', status: 'withdrawn', hearts: 0 }])).toMatchObject({ cueCount: 0, guestCount: 0 })
})
