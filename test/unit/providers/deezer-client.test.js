import { expect, test } from 'vitest'

import { createFixtureProviders } from '#test/support/fixture-providers.js'

import { createDeezerAlbum, createDeezerError } from './fixtures.js'

const ALBUM_IDS = { deezerAlbumId: 2 }

test('error 800 inside an HTTP 200 means that the album is unknown', async () => {
  const { deezer } = await createFixtureProviders({ '/album/2': createDeezerError(800) })

  expect(await deezer.fetchAlbum(ALBUM_IDS)).toBeNull()
})

test.each([
  [4, 'PROVIDER_QUOTA_REACHED'],
  [700, 'PROVIDER_QUOTA_REACHED'],
  [500, 'PROVIDER_UNAVAILABLE']
])('error %i inside an HTTP 200 rejects with %s', async (errorCode, code) => {
  const { deezer } = await createFixtureProviders({ '/album/2': createDeezerError(errorCode) })

  await expect(deezer.fetchAlbum(ALBUM_IDS)).rejects.toMatchObject({ details: { code } })
})

test('fetchAlbum reads every page of tracks', async () => {
  const { deezer } = await createFixtureProviders({
    '/album/2': createDeezerAlbum(),
    '/album/2/tracks': (request, response) => response.json(request.query.index === '1'
      ? { data: [{ id: 22, title: 'All Blues' }] }
      : { data: [{ id: 21, title: 'So What' }], next: `http://${request.host}/album/2/tracks?index=1` })
  })

  const { tracks } = await deezer.fetchAlbum(ALBUM_IDS)

  expect(tracks.map((track) => track.title)).toEqual(['So What', 'All Blues'])
})

test('only a track with a preview gets a deezerTrackId', async () => {
  const data = [{ id: 21, title: 'So What', preview: 'https://audio.test/21.mp3' }, { id: 22, title: 'All Blues', preview: '' }]
  const { deezer } = await createFixtureProviders({ '/album/2': createDeezerAlbum(), '/album/2/tracks': { data } })

  const { tracks } = await deezer.fetchAlbum(ALBUM_IDS)

  expect(tracks.map((track) => track.deezerTrackId)).toEqual([21, null])
})

test('fetchAlbumByBarcode asks for the 12-digit form of a UPC-A', async () => {
  const { deezer } = await createFixtureProviders({ '/album/upc:724384960650': createDeezerAlbum({ upc: '724384960650' }) })

  expect(await deezer.fetchAlbumByBarcode({ barcode: '0724384960650' })).toMatchObject({ ids: ALBUM_IDS })
})

test('fetchAlbumByBarcode ignores an album with another UPC', async () => {
  const { deezer } = await createFixtureProviders({ '/album/upc:724384960650': createDeezerAlbum({ upc: '602445868162' }) })

  expect(await deezer.fetchAlbumByBarcode({ barcode: '0724384960650' })).toBeNull()
})

test.each([[123.4, 123], [0, null]])('fetchBpm reads bpm=%d as %s', async (bpm, expectedBpm) => {
  const { deezer } = await createFixtureProviders({ '/track/21': { id: 21, bpm } })

  expect(await deezer.fetchBpm({ trackId: 21 })).toBe(expectedBpm)
})

test.each([
  ['https://audio.test/21.mp3?hdnea=exp=1', 'https://audio.test/21.mp3?hdnea=exp=1'],
  ['', null]
])('fetchPreviewUrl reads preview=%j', async (preview, expectedUrl) => {
  const { deezer } = await createFixtureProviders({ '/track/21': { id: 21, preview } })

  expect(await deezer.fetchPreviewUrl({ trackId: 21 })).toBe(expectedUrl)
})
