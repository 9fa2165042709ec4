import { afterEach, beforeEach, expect, test, vi } from 'vitest'

import { subscribeToCollectionChanges } from '#booth/sync/collection-changes.js'
import { MAX_COMMIT_DELAY_MS } from '#shared/crate/crate-limits.js'

beforeEach(() => { vi.useFakeTimers() })
afterEach(() => { vi.useRealTimers() })

async function startSubscription ({ fetchQuery = async () => [] } = {}) {
  const progress = { syncedUntilMs: 1000, isComplete: false }
  const subscribeToQueryChanges = vi.fn(() => vi.fn())
  subscribeToCollectionChanges({
    source: { backend: { fetchQuery, subscribeToQueryChanges }, path: 'records', getSyncedUntilMs: () => progress.syncedUntilMs },
    onData: (changes) => Object.assign(progress, changes)
  })
  await vi.advanceTimersByTimeAsync(0)
  return { progress, getListener: () => subscribeToQueryChanges.mock.lastCall[0] }
}

function createDocuments ({ count = 1, updatedAt }) {
  return Array.from({ length: count }, (_, index) => ({ id: `record-${index}`, updatedAt }))
}

test('syncedUntilMs reaches a write only after MAX_COMMIT_DELAY_MS', async () => {
  const { progress, getListener } = await startSubscription()
  getListener().onData({ documents: createDocuments({ updatedAt: 9000 }), isCurrent: true })

  vi.advanceTimersByTime(MAX_COMMIT_DELAY_MS - 1)
  expect(progress.syncedUntilMs).toBe(1000)
  vi.advanceTimersByTime(1)
  expect(progress.syncedUntilMs).toBe(9000)
})

test('syncedUntilMs stays when the listener loses its connection during the delay', async () => {
  const { progress, getListener } = await startSubscription()
  getListener().onData({ documents: createDocuments({ updatedAt: 9000 }), isCurrent: true })

  getListener().onData({ documents: [], isCurrent: false })
  vi.advanceTimersByTime(MAX_COMMIT_DELAY_MS)

  expect(progress.syncedUntilMs).toBe(1000)
})

test('a listener that has received an import is replaced by one that starts after it', async () => {
  const { getListener } = await startSubscription()

  getListener().onData({ documents: createDocuments({ count: 600, updatedAt: 9000 }), isCurrent: true })
  vi.advanceTimersByTime(MAX_COMMIT_DELAY_MS)

  expect(getListener().descriptor.filters).toEqual([['updatedAt', '>', new Date(9000)]])
})

test('a failed download is retried', async () => {
  const fetchQuery = vi.fn().mockRejectedValueOnce(new Error('unavailable')).mockResolvedValue([])
  const { progress } = await startSubscription({ fetchQuery })
  expect(progress.isComplete).toBe(false)

  await vi.runOnlyPendingTimersAsync()

  expect(progress.isComplete).toBe(true)
})
