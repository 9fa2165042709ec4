import { afterEach, expect, test } from 'vitest'

import { CATALOG_ALBUMS } from '#dev/catalog/albums.js'
import { enrichRecord } from '#functions/lookups/enrich-record.js'
import { runEnrichmentWorker, runScheduledLookups } from '#functions/lookups/enrichment-worker.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { catalog, clock, context, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'
import { cueRecord } from '#test/support/cues.js'

import { createInstrumentedContext, MINUTE_MS, resetLookups } from './worker-support.js'

const [KIND_OF_BLUE] = CATALOG_ALBUMS
const TRACK_NUMBERS = ['1', '2', '3', '4', '5']
const SIDE_POSITIONS = ['A1', 'A2', 'A3', 'B1', 'B2']

afterEach(resetLookups)

async function createPendingRecord (fields) {
  const { artist, title } = KIND_OF_BLUE
  const { boothId, ownerClient, recordIds } = await createTestBooth({ records: [{ artist, title, enrichmentStatus: 'pending', ...fields }] })
  const [recordId] = recordIds
  const fetchRecord = () => fetchBoothDocument(boothId, 'records', recordId)
  return {
    boothId,
    recordId,
    ownerClient,
    fetchRecord,
    fetchPositions: async () => (await fetchRecord()).tracks.map((track) => track.position),
    editRecord: (editedFields) => ownerClient.updateRecords({ operationId: 'edit', recordIds, fields: editedFields })
  }
}

async function createRecordAfterFirstPass (fields) {
  const record = await createPendingRecord(fields)
  await runEnrichmentWorker({ context })
  return record
}

async function recoverAndRetry () {
  catalog.setFault({ fault: null })
  clock.advanceByMs(MINUTE_MS)
  await runScheduledLookups({ context })
}

test.each([
  ['a spreadsheet row', {}],
  ['a row of a Discogs export', { discogsId: KIND_OF_BLUE.id }]
])('%s gets its cover and tracks with no request to Discogs', async (_, fields) => {
  const { fetchRecord } = await createPendingRecord(fields)
  let discogsCallCount = 0

  await runEnrichmentWorker({ context: createInstrumentedContext({ provider: 'discogs', beforeCall: () => discogsCallCount++ }) })

  expect(discogsCallCount).toBe(0)
  expect(await fetchRecord()).toMatchObject({ enrichmentStatus: 'matched', coverUrl: expect.stringContaining('/covers/'), tracks: { length: 5 } })
})

test('an album that only Discogs has is matched without the detail pass', async () => {
  const { fetchRecord } = await createRecordAfterFirstPass({ artist: '김정미', title: 'Now' })

  expect(await fetchRecord()).toMatchObject({ enrichmentStatus: 'matched', sourceLinks: [{ provider: 'discogs' }] })
})

test('the detail pass gives a record the fields of a typed one', async () => {
  const names = { artist: 'The Beatles', title: 'Abbey Road' }
  const imported = await createRecordAfterFirstPass(names)
  const typed = await createPendingRecord(names)
  await enrichRecord({ context, ...typed })

  await runScheduledLookups({ context })

  const { year, genre, bpm, aliases, tracks, discogsId, sourceLinks } = await typed.fetchRecord()
  expect(await imported.fetchRecord()).toMatchObject({ year, genre, bpm, aliases, tracks, discogsId, sourceLinks, nextLookup: null })
})

test('the detail pass replaces the year of a reissue', async () => {
  const { fetchRecord } = await createRecordAfterFirstPass({ artist: '김정미', title: 'Now' })

  await runScheduledLookups({ context })

  expect(await fetchRecord()).toMatchObject({ year: 1973 })
})

test('the detail pass does not count a record in its import again', async () => {
  const { boothId } = await createPendingRecord({ importId: 'import-1' })
  await context.firestore.doc(getBoothPath(boothId, 'imports', 'import-1')).set({ matchedLookupCount: 0 })

  await runScheduledLookups({ context })

  expect(await fetchBoothDocument(boothId, 'imports', 'import-1')).toMatchObject({ matchedLookupCount: 1 })
})

test('the detail pass keeps imported values', async () => {
  const importedFields = { year: 1997, genre: 'Modal', bpm: 70 }
  const { fetchRecord } = await createRecordAfterFirstPass(importedFields)

  await runScheduledLookups({ context })

  expect(await fetchRecord()).toMatchObject(importedFields)
})

test.each([
  { tracks: [{ position: '1', title: 'Side one' }] },
  { year: 1997 },
  { coverUrl: null }
])('the detail pass keeps the edit %j and completes the other fields', async (fields) => {
  const { editRecord, fetchRecord } = await createRecordAfterFirstPass()
  await editRecord(fields)

  await runScheduledLookups({ context })

  expect(await fetchRecord()).toMatchObject({ ...fields, bpm: KIND_OF_BLUE.bpm })
})

test('an edit made during the detail lookup is kept', async () => {
  const { editRecord, fetchRecord } = await createRecordAfterFirstPass()

  await runScheduledLookups({ context: createInstrumentedContext({ provider: 'discogs', beforeCall: () => editRecord({ year: 1997 }) }) })

  expect(await fetchRecord()).toMatchObject({ year: 1997, nextLookup: null })
})

test('the detail pass leaves a record alone once its owner has chosen another match', async () => {
  const { editRecord, fetchRecord } = await createRecordAfterFirstPass()
  await editRecord({ appleAlbumId: String(CATALOG_ALBUMS[1].id), enrichmentStatus: 'matched' })

  await runScheduledLookups({ context })

  expect(await fetchRecord()).toMatchObject({ bpm: null, discogsId: null, nextLookup: null })
})

test('a guest who picked a track by its number can cue it after the sides arrive', async () => {
  const { boothId, recordId, ownerClient } = await createRecordAfterFirstPass()
  await ownerClient.setWindowState({ windowState: 'open' })
  await runScheduledLookups({ context })

  const { cueId } = await cueRecord({ boothId, recordId, trackPosition: '4' })

  expect(await fetchBoothDocument(boothId, 'cues', cueId)).toMatchObject({ trackPosition: 'B1', trackTitle: 'All Blues' })
})

test('a cue that was waiting when the sides arrived still plays its track', async () => {
  const { boothId, recordId, ownerClient } = await createRecordAfterFirstPass()
  await ownerClient.setWindowState({ windowState: 'open' })
  const { cueId } = await cueRecord({ boothId, recordId, trackPosition: '4' })
  await runScheduledLookups({ context })

  await ownerClient.playCue({ cueId })

  expect(await fetchBoothDocument(boothId, 'cues', cueId)).toMatchObject({ status: 'playing', trackTitle: 'All Blues' })
})

test.each([[0, TRACK_NUMBERS], [MINUTE_MS, SIDE_POSITIONS]])('%i ms after Discogs failed the detail pass, positions are %j', async (elapsedMs, expectedPositions) => {
  const { fetchPositions } = await createRecordAfterFirstPass()
  catalog.setFault({ provider: 'discogs', fault: 'unavailable' })
  await runScheduledLookups({ context })
  catalog.setFault({ fault: null })
  clock.advanceByMs(elapsedMs)

  await runScheduledLookups({ context })

  expect(await fetchPositions()).toEqual(expectedPositions)
})

test('the detail pass gives up after the fifth failure', async () => {
  const { fetchRecord } = await createRecordAfterFirstPass()
  catalog.setFault({ provider: 'discogs', fault: 'unavailable' })

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await runScheduledLookups({ context })
    clock.advanceByMs(6 * 60 * MINUTE_MS)
  }

  expect(await fetchRecord()).toMatchObject({ enrichmentStatus: 'matched', nextLookup: null })
})

test('a record typed while Discogs was throttled gets its sides later', async () => {
  const record = await createPendingRecord()
  catalog.setFault({ provider: 'discogs', fault: 'throttled' })
  await enrichRecord({ context, ...record })

  await recoverAndRetry()

  expect(await record.fetchPositions()).toEqual(SIDE_POSITIONS)
})

test('a record typed while Apple Music was down gets its previews later', async () => {
  const record = await createPendingRecord()
  catalog.setFault({ provider: 'apple', fault: 'unavailable' })
  await enrichRecord({ context, ...record })

  await recoverAndRetry()

  expect((await record.fetchRecord()).tracks[0]).toMatchObject({ position: 'A1', previewUrl: expect.stringContaining('/previews/') })
})
