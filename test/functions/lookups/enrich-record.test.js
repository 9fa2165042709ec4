import { afterEach, expect, test } from 'vitest'

import { enrichRecord } from '#functions/lookups/enrich-record.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { catalog, context, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'

afterEach(() => catalog.setFault({ fault: null }))

async function createPendingRecord (fields) {
  const records = [{ artist: 'miles davis', title: 'kind of blue', enrichmentStatus: 'pending', ...fields }]
  const { boothId, ownerClient, recordIds } = await createTestBooth({ records })
  const [recordId] = recordIds

  /** duringLookup runs after enrichRecord has read the record and before it writes. */
  async function runLookup (duringLookup) {
    const { apple } = context.providers
    async function searchAlbums (search) {
      await duringLookup?.()
      return apple.searchAlbums(search)
    }
    await enrichRecord({ context: { ...context, providers: { ...context.providers, apple: { ...apple, searchAlbums } } }, boothId, recordId })
    return fetchBoothDocument(boothId, 'records', recordId)
  }
  return { boothId, ownerClient, recordIds, runLookup }
}

test('a pending record gets its cover, year and tracks', async () => {
  const { runLookup } = await createPendingRecord()

  const record = await runLookup()

  expect(record).toMatchObject({ enrichmentStatus: 'matched', year: 1959, coverUrl: expect.stringContaining('/covers/') })
  expect(record.tracks).toHaveLength(5)
})

test('a match that every provider answered needs no further lookup', async () => {
  const { runLookup } = await createPendingRecord()

  expect(await runLookup()).toMatchObject({ enrichmentStatus: 'matched', nextLookup: null })
})

test('what the owner typed is not overwritten', async () => {
  const typedFields = { artist: 'miles davis', year: 1997, genre: 'Modal', bpm: 70, aliases: ['KOB'], tracks: [{ position: 'A', title: 'Side one' }] }
  const { runLookup } = await createPendingRecord(typedFields)

  expect(await runLookup()).toMatchObject({ ...typedFields, enrichmentStatus: 'matched' })
})

test('an edit made during the lookup is not overwritten', async () => {
  const { ownerClient, recordIds, runLookup } = await createPendingRecord()

  const record = await runLookup(() => ownerClient.updateRecords({ operationId: 'edit', recordIds, fields: { year: 1997 } }))

  expect(record).toMatchObject({ year: 1997, enrichmentStatus: 'matched' })
})

test('a record renamed during the lookup does not get the old name’s match', async () => {
  const { ownerClient, recordIds, runLookup } = await createPendingRecord()

  const record = await runLookup(() => ownerClient.updateRecords({ operationId: 'edit', recordIds, fields: { title: 'Milestones' } }))

  expect(record).toMatchObject({ tracks: [], enrichmentStatus: 'pending' })
})

test('a record deleted during the lookup stays a bare tombstone', async () => {
  const { ownerClient, recordIds, runLookup } = await createPendingRecord()

  const record = await runLookup(() => ownerClient.deleteRecords({ operationId: 'delete', recordIds }))

  expect(record).toEqual({ id: recordIds[0], isDeleted: true, updatedAt: expect.any(Number) })
})

test('a record with no match stays as typed', async () => {
  const { runLookup } = await createPendingRecord({ title: 'Private Pressing' })

  expect(await runLookup()).toMatchObject({ title: 'Private Pressing', coverUrl: null, enrichmentStatus: 'unmatched' })
})

test('a provider fault leaves the record pending for a retry', async () => {
  const { runLookup } = await createPendingRecord()
  catalog.setFault({ fault: 'unavailable' })

  expect(await runLookup()).toMatchObject({ enrichmentStatus: 'pending', nextLookup: { failureCount: 1 } })
})

test('the fifth failed lookup settles the record as unmatched', async () => {
  const { runLookup } = await createPendingRecord()
  catalog.setFault({ fault: 'unavailable' })
  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex++) await runLookup()

  expect(await runLookup()).toMatchObject({ enrichmentStatus: 'unmatched' })
})

test.each([
  ['kind of blue', { matchedLookupCount: 1, unmatchedLookupCount: 0 }],
  ['Private Pressing', { matchedLookupCount: 0, unmatchedLookupCount: 1 }]
])('two overlapping lookups of "%s" count once in its import', async (title, expectedCounts) => {
  const { boothId, runLookup } = await createPendingRecord({ title, importId: 'import-1' })
  await context.firestore.doc(getBoothPath(boothId, 'imports', 'import-1')).set({ matchedLookupCount: 0, unmatchedLookupCount: 0 })

  await runLookup(() => runLookup())

  expect(await fetchBoothDocument(boothId, 'imports', 'import-1')).toMatchObject(expectedCounts)
})

test('a record whose import was removed is still settled', async () => {
  const { runLookup } = await createPendingRecord({ importId: 'removed-import' })

  expect(await runLookup()).toMatchObject({ enrichmentStatus: 'matched' })
})
