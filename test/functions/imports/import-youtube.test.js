import { afterEach, expect, test, vi } from 'vitest'

import { addRecordsToSet } from '#functions/crate/save-set.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { catalog, context, fetchBoothCollection, fetchBoothDocument } from '#test/support/backend.js'
import { createTestBooth } from '#test/support/booths.js'
import { fetchImportItems, fetchRecordTitles, runImportJobs, startYoutubeImport } from '#test/support/imports.js'

const PLAYLIST_ALBUM_TITLES = ['Diamond Life', 'Head Hunters', 'Risqué', 'Rumours']

vi.mock('firebase-functions/logger')

afterEach(() => catalog.setFault({ fault: null }))

async function importPlaylist (booth) {
  const importId = await startYoutubeImport(booth)
  await runImportJobs(booth.boothId)
  return { ...booth, importId }
}

test('songs are matched to their artists’ own albums', async () => {
  const { boothId } = await importPlaylist(await createTestBooth())

  expect(await fetchRecordTitles(boothId)).toEqual(PLAYLIST_ALBUM_TITLES)
})

test('the set holds the matched albums, those already in the crate included', async () => {
  const { boothId, recordIds } = await importPlaylist(await createTestBooth({ records: [{ artist: 'Sade', title: 'Diamond Life' }] }))

  const [set] = await fetchBoothCollection(boothId, 'sets')
  expect(set).toMatchObject({ name: 'Friday Warm-Up', origin: 'youtube_playlist' })
  expect(set.recordIds).toEqual([recordIds[0], expect.any(String), expect.any(String), expect.any(String)])
})

test('the import names its unmatched songs', async () => {
  const { boothId, importId } = await importPlaylist(await createTestBooth())

  expect(await fetchBoothDocument(boothId, 'imports', importId)).toMatchObject({
    matched: 5, unmatched: ['The Basement Tapers – Demo No. 4', 'Hi-Fi Corner – How to clean a stylus']
  })
})

test('private and deleted videos are listed as skipped', async () => {
  const items = await fetchImportItems(await importPlaylist(await createTestBooth()))

  expect(items.filter((item) => item.status === 'skipped')).toMatchObject([{ number: 4, reason: 'privateVideo' }, { number: 7, reason: 'deletedVideo' }])
})

test('a playlist longer than one step is processed to its end', async () => {
  const { boothId, importId } = await importPlaylist({ ...await createTestBooth(), playlistId: 'PLopening-tracks' })

  const { itemCount, processedCount, itemCounts } = await fetchBoothDocument(boothId, 'imports', importId)
  expect(processedCount).toBe(itemCount)
  expect(itemCounts).toMatchObject({ pending: 0, added: 50 })
})

test('importing a playlist a second time adds no record and no set', async () => {
  const booth = await importPlaylist(await createTestBooth())

  await importPlaylist(booth)

  expect(await fetchRecordTitles(booth.boothId)).toEqual(PLAYLIST_ALBUM_TITLES)
  expect(await fetchBoothCollection(booth.boothId, 'sets')).toHaveLength(1)
})

test('importing a playlist whose set was deleted creates a new set', async () => {
  const booth = await importPlaylist(await createTestBooth())
  const [{ id: setId }] = await fetchBoothCollection(booth.boothId, 'sets')
  await context.firestore.doc(getBoothPath(booth.boothId, 'sets', setId)).set({ isDeleted: true })

  await importPlaylist(booth)

  expect(await fetchBoothCollection(booth.boothId, 'sets')).toMatchObject([{ isDeleted: true }, { name: 'Friday Warm-Up' }])
})

async function fillSetLimit (boothId) {
  for (const setId of ['first', 'second', 'third']) await addRecordsToSet({ context, boothId, setId, name: setId, origin: 'manual', recordIds: [] })
}

test('a free booth with three sets is refused', async () => {
  const booth = await createTestBooth()
  await fillSetLimit(booth.boothId)

  await expect(startYoutubeImport(booth)).rejects.toMatchObject({ details: { code: 'SET_LIMIT_REACHED' } })
})

test('an import that loses the last free set keeps its records and records why', async () => {
  const booth = await createTestBooth()
  const importId = await startYoutubeImport(booth)
  await fillSetLimit(booth.boothId)

  await runImportJobs(booth.boothId)

  expect(await fetchBoothDocument(booth.boothId, 'imports', importId)).toMatchObject({ setErrorCode: 'SET_LIMIT_REACHED', itemCounts: { added: 4 } })
})

test('an empty playlist is refused', async () => {
  const { ownerClient } = await createTestBooth()

  await expect(startYoutubeImport({ ownerClient, playlistId: 'PLempty' })).rejects.toMatchObject({ details: { code: 'PLAYLIST_EMPTY' } })
})

async function importPlaylistDuringOutage () {
  const booth = await createTestBooth()
  const importId = await startYoutubeImport(booth)
  catalog.setFault({ fault: 'unavailable' })
  await runImportJobs(booth.boothId)
  catalog.setFault({ fault: null })
  return { ...booth, importId }
}

test('songs are not reported as unmatched when the catalogs do not answer', async () => {
  const { boothId, importId } = await importPlaylistDuringOutage()

  expect(await fetchBoothDocument(boothId, 'imports', importId)).toMatchObject({ itemCounts: { unmatched: 0, lookupFailed: 7 } })
})

test('resumeImport matches the songs whose lookup failed', async () => {
  const { boothId, ownerClient, importId } = await importPlaylistDuringOutage()

  await ownerClient.resumeImport({ importId })
  await runImportJobs(boothId)

  expect(await fetchRecordTitles(boothId)).toEqual(PLAYLIST_ALBUM_TITLES)
})
