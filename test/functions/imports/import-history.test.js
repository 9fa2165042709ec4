// Fixing an item by hand, and deleting an import's history.

import { expect, test } from 'vitest'

import { deleteExpiredImports } from '#functions/imports/import-retention.js'
import { clock, context, fetchBoothCollection, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'
import { fetchImportItems, fetchRecordTitles, runImportJobs, startCsvImport, startYoutubeImport } from '#test/support/imports.js'

const DAY_MS = 24 * 60 * 60 * 1000
const SONG_CORRECTION = { chunkIndex: 0, itemNumber: 6, artist: 'Steely Dan', title: 'Aja' }

async function createBoothWithPlaylist (boothOptions) {
  const { boothId, ownerClient } = await createTestBooth(boothOptions)
  const importId = await startYoutubeImport({ ownerClient })
  await runImportJobs(boothId)
  return { boothId, ownerClient, importId }
}

test('fixImportItem adds the named album to the crate and to the set', async () => {
  const { boothId, ownerClient, importId } = await createBoothWithPlaylist()

  const { recordId } = await ownerClient.fixImportItem({ importId, ...SONG_CORRECTION })

  const [set] = await fetchBoothCollection(boothId, 'sets')
  expect(set.recordIds).toContain(recordId)
  expect(await fetchBoothDocument(boothId, 'records', recordId)).toMatchObject({ title: 'Aja', year: 1977 })
})

test('fixImportItem takes the song off the unmatched list once, also on a retry', async () => {
  const { boothId, ownerClient, importId } = await createBoothWithPlaylist()

  await ownerClient.fixImportItem({ importId, ...SONG_CORRECTION })
  await ownerClient.fixImportItem({ importId, ...SONG_CORRECTION })

  expect(await fetchBoothDocument(boothId, 'imports', importId)).toMatchObject({
    matched: 6, unmatched: ['Hi-Fi Corner – How to clean a stylus'], itemCounts: { added: 5, unmatched: 1 }
  })
})

test('fixImportItem keeps the other cells of a skipped row', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  const importId = await startCsvImport({ ownerClient, text: 'artist,title,shelf\n,Aja,R-02' })

  const { recordId } = await ownerClient.fixImportItem({ importId, ...SONG_CORRECTION, itemNumber: 2 })

  expect(await fetchBoothDocument(boothId, 'records', recordId)).toMatchObject({ artist: 'Steely Dan', shelfLocation: 'R-02' })
})

test('fixImportItem rejects with RECORD_LIMIT_REACHED when the crate is full', async () => {
  const { ownerClient, importId } = await createBoothWithPlaylist({ recordCount: 50 })

  await expect(ownerClient.fixImportItem({ importId, ...SONG_CORRECTION })).rejects.toMatchObject({ details: { code: 'RECORD_LIMIT_REACHED' } })
})

test('deleteImport removes the history and keeps the records, also on a retry', async () => {
  const { boothId, ownerClient, importId } = await createBoothWithPlaylist()

  await ownerClient.deleteImport({ importId })
  await ownerClient.deleteImport({ importId })

  expect(await fetchBoothCollection(boothId, 'imports')).toEqual([])
  expect(await fetchRecordTitles(boothId)).toHaveLength(4)
})

test('a YouTube import and its items are deleted within 30 days', async () => {
  const { boothId, importId } = await createBoothWithPlaylist()

  clock.advanceByMs(29.5 * DAY_MS)
  await deleteExpiredImports({ context })

  expect(await fetchBoothCollection(boothId, 'imports')).toEqual([])
  expect(await fetchImportItems({ boothId, importId })).toEqual([])
})

test('a CSV import is kept after 30 days', async () => {
  const { boothId, ownerClient } = await createTestBooth()
  await startCsvImport({ ownerClient, text: 'artist,title\nSteely Dan,Aja' })

  clock.advanceByMs(31 * DAY_MS)
  await deleteExpiredImports({ context })

  expect(await fetchBoothCollection(boothId, 'imports')).toHaveLength(1)
})
