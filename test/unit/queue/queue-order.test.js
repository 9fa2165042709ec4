import { expect, test } from 'vitest'

import { getOrderBetween, getQueuePosition, sortQueueEntries } from '#shared/queue/queue-order.js'

const QUEUE_ENTRIES = Object.freeze([{ cueId: 'last', order: 30 }, { cueId: 'first', order: 10 }, { cueId: 'middle', order: 20 }])

test('sortQueueEntries returns a copy in ascending order', () => {
  expect(sortQueueEntries(QUEUE_ENTRIES).map(({ cueId }) => cueId)).toEqual(['first', 'middle', 'last'])
})

test('sortQueueEntries breaks a tie by the code units of cueId', () => {
  const tiedEntries = ['a', '_', 'B'].map((cueId) => ({ cueId, order: 10 }))

  expect(sortQueueEntries(tiedEntries).map(({ cueId }) => cueId)).toEqual(['B', '_', 'a'])
})

test('getQueuePosition is 1 plus the number of entries with a lower order', () => {
  expect(getQueuePosition({ queueEntries: QUEUE_ENTRIES, cueId: 'middle' })).toBe(2)
})

test('getQueuePosition is null for an absent cueId', () => {
  expect(getQueuePosition({ queueEntries: QUEUE_ENTRIES, cueId: 'absent' })).toBeNull()
})

test.each([
  { previousOrder: undefined, nextOrder: 10, expectedPosition: 1 },
  { previousOrder: 10, nextOrder: 20, expectedPosition: 2 },
  { previousOrder: 30, nextOrder: undefined, expectedPosition: 4 }
])('getOrderBetween $previousOrder and $nextOrder gives position $expectedPosition', ({ expectedPosition, ...adjacentOrders }) => {
  const queueEntries = [...QUEUE_ENTRIES, { cueId: 'moved', order: getOrderBetween(adjacentOrders) }]

  expect(getQueuePosition({ queueEntries, cueId: 'moved' })).toBe(expectedPosition)
})

test('getOrderBetween is finite for the only entry', () => {
  expect(getOrderBetween({})).toSatisfy(Number.isFinite)
})
