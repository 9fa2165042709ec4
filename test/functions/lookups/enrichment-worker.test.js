import { afterEach, expect, test } from 'vitest'

import { runEnrichmentWorker } from '#functions/lookups/enrichment-worker.js'
import { BATCH_SIZE } from '#functions/lookups/pending-batches.js'
import { LEASE_DURATION_MS } from '#functions/lookups/worker-lease.js'
import { backend, catalog, clock, context, fetchBoothCollection } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

const MINUTE_MS = 60_000

afterEach(async () => {
  catalog.setFault({ fault: null })
  await Promise.all(['booths', 'workerLeases'].map((path) => context.firestore.recursiveDelete(context.firestore.collection(path))))
})

async function createPendingBooth (recordCount) {
  const records = Array.from({ length: recordCount }, (_, index) => ({ artist: 'Unknown', title: `Pressing ${index}`, enrichmentStatus: 'pending' }))
  const { boothId } = await createTestBooth({ records })
  return boothId
}

async function fetchPendingCount (boothId) {
  const records = await fetchBoothCollection(boothId, 'records')
  return records.filter((record) => record.enrichmentStatus === 'pending').length
}

/** Runs a worker that calls duringLookup in each of its lookups. */
function runInstrumentedWorker (duringLookup) {
  async function searchAlbums () {
    await duringLookup()
    return []
  }
  return runEnrichmentWorker({ context: { ...context, providers: { background: { ...context.providers.background, apple: { searchAlbums } } } } })
}

function runOneBatch () {
  return runInstrumentedWorker(() => clock.advanceByMs(5 * MINUTE_MS))
}

/** Resolves once a worker holds the lease. That worker never continues, like one whose instance was killed. */
function startStalledWorker () {
  return new Promise((resolve) => runInstrumentedWorker(() => {
    resolve()
    return new Promise(() => {})
  }))
}

test('the scheduled function settles the pending records of every booth', async () => {
  const boothIds = [await createPendingBooth(BATCH_SIZE + 1), await createPendingBooth(1)]

  await backend.functions.runScheduledJobs.run()

  expect(await Promise.all(boothIds.map(fetchPendingCount))).toEqual([0, 0])
})

test('a worker stops when its time is up', async () => {
  const boothId = await createPendingBooth(BATCH_SIZE + 1)

  await runOneBatch()

  expect(await fetchPendingCount(boothId)).toBe(1)
})

test('batches alternate between booths, also across workers', async () => {
  const boothIds = [await createPendingBooth(BATCH_SIZE * 2), await createPendingBooth(BATCH_SIZE * 2)]

  await runOneBatch()
  await runOneBatch()

  expect(await Promise.all(boothIds.map(fetchPendingCount))).toEqual([BATCH_SIZE, BATCH_SIZE])
})

test('a second worker does nothing while the lease is held', async () => {
  const boothId = await createPendingBooth(1)
  await startStalledWorker()

  await runEnrichmentWorker({ context })

  expect(await fetchPendingCount(boothId)).toBe(1)
})

test('a worker resumes after the lease of a killed one expires', async () => {
  const boothId = await createPendingBooth(1)
  await startStalledWorker()
  clock.advanceByMs(LEASE_DURATION_MS)

  await runEnrichmentWorker({ context })

  expect(await fetchPendingCount(boothId)).toBe(0)
})

test.each([[0, 1], [MINUTE_MS, 0]])('%i ms after a provider fault, a worker leaves %i pending', async (elapsedMs, expectedCount) => {
  const boothId = await createPendingBooth(1)
  catalog.setFault({ fault: 'unavailable' })
  await runEnrichmentWorker({ context })
  catalog.setFault({ fault: null })
  clock.advanceByMs(elapsedMs)

  await runEnrichmentWorker({ context })

  expect(await fetchPendingCount(boothId)).toBe(expectedCount)
})

test('an unexpected error in one lookup does not stop the others', async () => {
  const boothId = await createPendingBooth(BATCH_SIZE + 1)
  let lookupCount = 0

  await runInstrumentedWorker(() => {
    if (lookupCount++ === 0) throw new TypeError('injected defect')
  })

  expect(await fetchPendingCount(boothId)).toBe(1)
})
