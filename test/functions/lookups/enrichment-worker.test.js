import { Query } from 'firebase-admin/firestore'
import { afterEach, expect, onTestFinished, test, vi } from 'vitest'

import { runEnrichmentWorker, runScheduledLookups } from '#functions/lookups/enrichment-worker.js'
import { DUE_BATCH_SIZE, NEW_BATCH_SIZE } from '#functions/lookups/lookup-batches.js'
import { LEASE_DURATION_MS } from '#functions/lookups/worker-lease.js'
import { backend, catalog, clock, context, fetchBoothCollection } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

import { createInstrumentedContext, MINUTE_MS, resetLookups } from './worker-support.js'

const DIGITAL_ALBUM = { artist: 'Miles Davis', title: 'Kind of Blue' }
const DISCOGS_ONLY_ALBUM = { artist: '김정미', title: 'Now' }

afterEach(resetLookups)

async function createPendingBooth (recordCount, names = DIGITAL_ALBUM) {
  const { boothId } = await createTestBooth({ records: Array(recordCount).fill({ ...names, enrichmentStatus: 'pending' }) })
  return boothId
}

async function fetchIncompleteCount (boothId) {
  const records = await fetchBoothCollection(boothId, 'records')
  return records.filter((record) => record.nextLookup).length
}

async function fetchPendingCount (boothId) {
  const records = await fetchBoothCollection(boothId, 'records')
  return records.filter((record) => record.enrichmentStatus === 'pending').length
}

function runInstrumentedWorker (beforeCall, provider = 'apple') {
  return runScheduledLookups({ context: createInstrumentedContext({ provider, beforeCall }) })
}

function runOneBatch () {
  return runInstrumentedWorker(() => clock.advanceByMs(5 * MINUTE_MS))
}

/** Resolves once a worker holds the lease and calls provider. The worker waits until the returned function runs it to its end. */
function startStalledWorker (provider) {
  let releaseCalls
  const release = new Promise((resolve) => { releaseCalls = resolve })
  return new Promise((resolve) => {
    const workerRun = runInstrumentedWorker(() => {
      resolve(resumeWorker)
      return release
    }, provider)

    function resumeWorker () {
      releaseCalls()
      return workerRun
    }
  })
}

test('the scheduled function settles the pending records of every booth', async () => {
  const boothIds = [await createPendingBooth(NEW_BATCH_SIZE + 1), await createPendingBooth(1)]

  await backend.functions.runScheduledLookups.run()

  expect(await Promise.all(boothIds.map(fetchPendingCount))).toEqual([0, 0])
})

test('a worker stops when its time is up', async () => {
  const boothId = await createPendingBooth(NEW_BATCH_SIZE + 1)

  await runOneBatch()

  expect(await fetchPendingCount(boothId)).toBe(1)
})

test('batches alternate between booths, also across workers', async () => {
  const boothIds = [await createPendingBooth(NEW_BATCH_SIZE * 2), await createPendingBooth(NEW_BATCH_SIZE * 2)]

  await runOneBatch()
  await runOneBatch()

  expect(await Promise.all(boothIds.map(fetchPendingCount))).toEqual([NEW_BATCH_SIZE, NEW_BATCH_SIZE])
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
  const boothId = await createPendingBooth(NEW_BATCH_SIZE + 1)
  let lookupCount = 0

  await runInstrumentedWorker(() => {
    if (lookupCount++ === 0) throw new TypeError('injected defect')
  })

  expect(await fetchPendingCount(boothId)).toBe(1)
})

test('Discogs is not asked while another record can still match on Apple Music', async () => {
  await createPendingBooth(1, DISCOGS_ONLY_ALBUM)
  const boothId = await createPendingBooth(NEW_BATCH_SIZE + 1)

  await startStalledWorker('discogs')

  expect(await fetchPendingCount(boothId)).toBe(0)
})

test.each([['fallback', DISCOGS_ONLY_ALBUM], ['detail', DIGITAL_ALBUM]])('a new import does not wait for a running %s pass', async (_, names) => {
  await createPendingBooth(1, names)
  await startStalledWorker('discogs')
  const boothId = await createPendingBooth(1)

  await runEnrichmentWorker({ context })

  expect(await fetchPendingCount(boothId)).toBe(0)
})

test('a preempted detail pass stops after its batch', async () => {
  const boothId = await createPendingBooth(DUE_BATCH_SIZE + 1)
  const resumeDetailPass = await startStalledWorker('discogs')
  await createPendingBooth(1)
  await startStalledWorker()

  await resumeDetailPass()

  expect(await fetchIncompleteCount(boothId)).toBe(1)
})

test('the detail pass takes a later record before an earlier import', async () => {
  await createPendingBooth(DUE_BATCH_SIZE + 1)
  const boothId = await createPendingBooth(1)
  await runEnrichmentWorker({ context })

  await runOneBatch()

  expect(await fetchIncompleteCount(boothId)).toBe(0)
})

test('the scheduled function completes more than one batch of matched records', async () => {
  const boothId = await createPendingBooth(DUE_BATCH_SIZE + 1)
  await runEnrichmentWorker({ context })

  await backend.functions.runScheduledLookups.run()

  expect(await fetchIncompleteCount(boothId)).toBe(0)
})

test('a worker reads no record that is waiting for a retry', async () => {
  await createPendingBooth(1)
  await createPendingBooth(1, DISCOGS_ONLY_ALBUM)
  catalog.setFault({ provider: 'discogs', fault: 'unavailable' })
  await runScheduledLookups({ context })
  const querySpy = vi.spyOn(Query.prototype, 'get')
  onTestFinished(() => querySpy.mockRestore())

  await runScheduledLookups({ context })

  expect(querySpy.mock.settledResults.map(({ value }) => value.size)).toEqual([0, 0, 0, 0])
})
