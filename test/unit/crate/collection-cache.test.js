import { expect, test, vi } from 'vitest'

import { createCollectionCache } from '#booth/storage/collection-cache.js'
import { createFakeStorage } from '#dev/booth/fakes/storage.js'
import { MAX_RECORD_BYTES } from '#shared/crate/crate-limits.js'

import { createNumberedRecords } from './support.js'

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024

function createCache ({ storage, signal = new AbortController().signal }) {
  return createCollectionCache({ storage, boothId: 'booth', collectionName: 'records', signal })
}

async function createWrittenCache ({ documents = createNumberedRecords(60) } = {}) {
  const storage = createFakeStorage()
  const cache = createCache({ storage })
  const collection = { documents, syncedUntilMs: 1000, isComplete: true }
  await cache.writeCollection(collection)
  return { storage, cache, collection }
}

function updateDocumentAt (collection, index) {
  return { ...collection, documents: collection.documents.with(index, { ...collection.documents[index], bpm: 77 }), syncedUntilMs: 2000 }
}

test('a written collection is read back unchanged', async () => {
  const { storage, collection } = await createWrittenCache()

  expect(await createCache({ storage }).fetchCollection()).toEqual(collection)
})

test('a change to one record rewrites its chunk and the manifest', async () => {
  const { storage, cache, collection } = await createWrittenCache()
  const setItem = vi.spyOn(storage, 'setItem')

  await cache.writeCollection(updateDocumentAt(collection, 30))

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['booths/booth/records/1', 'booths/booth/records/manifest'])
})

test('records of the largest size stay under the size limit of a value', async () => {
  const documents = Array.from({ length: 60 }, (_, index) => ({ id: `record-${index}`, title: 'x'.repeat(MAX_RECORD_BYTES) }))

  const { storage } = await createWrittenCache({ documents })

  expect(Math.max(...[...storage.valuesByKey.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(ANDROID_MAX_VALUE_BYTES)
})

test.each([
  '{"schemaVersion":1,"val',
  '{"value":[null]}',
  '{"value":7}'
])('the corrupt chunk %s keeps the other records and restarts the download', async (value) => {
  const { storage, collection } = await createWrittenCache()
  storage.valuesByKey.set('booths/booth/records/0', value)

  expect(await createCache({ storage }).fetchCollection()).toEqual({ documents: collection.documents.slice(25), syncedUntilMs: 0, isComplete: false })
})

test('a corrupt manifest restarts the download', async () => {
  const { storage } = await createWrittenCache()
  storage.valuesByKey.set('booths/booth/records/manifest', '\u0000')

  expect(await createCache({ storage }).fetchCollection()).toEqual({ documents: [], syncedUntilMs: 0, isComplete: false })
})

test('syncedUntilMs does not advance on disk when a chunk fails to write', async () => {
  const { storage, cache, collection } = await createWrittenCache()
  vi.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'))

  await expect(cache.writeCollection(updateDocumentAt(collection, 0))).rejects.toThrow()

  expect(await createCache({ storage }).fetchCollection()).toEqual(collection)
})

test('the next write includes a change that a full disk refused', async () => {
  const { storage, cache, collection } = await createWrittenCache()
  const refusedCollection = updateDocumentAt(collection, 0)
  storage.isFull = true
  await expect(cache.writeCollection(refusedCollection)).rejects.toThrow()
  storage.isFull = false
  const latestCollection = updateDocumentAt(refusedCollection, 59)

  await cache.writeCollection(latestCollection)

  expect(await createCache({ storage }).fetchCollection()).toEqual(latestCollection)
})

test('nothing is written after the signal aborts', async () => {
  const storage = createFakeStorage()

  await createCache({ storage, signal: AbortSignal.abort() }).writeCollection({
    documents: createNumberedRecords(1),
    syncedUntilMs: 1,
    isComplete: true
  })

  expect(await storage.getAllKeys()).toEqual([])
})
