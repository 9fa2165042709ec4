import { expect, test } from 'vitest'

import { findSongAlbum } from '#functions/lookups/find-song-album.js'
import { createFixtureProviders } from '#test/support/fixture-providers.js'
import { createAppleAlbum, createAppleSong } from '#test/unit/providers/fixtures.js'

import { createCatalogLookup } from './catalog-context.js'

const SO_WHAT = { artist: 'Miles Davis', songTitle: 'So What' }

/** Looks "So What" up in an Apple Music that has it once on each of albums. */
async function findAmongAlbums (albums) {
  const songs = albums.map((_, albumIndex) => createAppleSong({ url: `https://music.apple.com/us/album/so-what/${albumIndex}?i=11` }))
  const albumRoutes = albums.map((attributes, albumIndex) => [`/v1/catalog/us/albums/${albumIndex}`, { data: [createAppleAlbum(attributes)] }])
  const providers = await createFixtureProviders({ '/v1/catalog/us/search': { results: { songs: { data: songs } } }, ...Object.fromEntries(albumRoutes) })
  return findSongAlbum({ context: { providers }, booth: { language: 'en' }, ...SO_WHAT })
}

test('the studio album wins over a single and a collection', async () => {
  const album = await findAmongAlbums([{ name: 'So What - Single' }, { name: 'The Essential Miles Davis' }, { name: 'Kind of Blue' }])

  expect(album.title).toBe('Kind of Blue')
})

test('a song that is only on a single gets that single', async () => {
  expect(await findAmongAlbums([{ name: 'So What - Single' }])).toMatchObject({ title: 'So What' })
})

test('a compilation of various artists is not a match', async () => {
  expect(await findAmongAlbums([{ name: 'Dinner Jazz', artistName: 'Various Artists' }])).toBeNull()
})

test('a song that Apple Music lacks is found on Deezer', async () => {
  const album = await findSongAlbum({ ...await createCatalogLookup(), artist: 'Floating Points', songTitle: 'Nespole' })

  expect(album).toMatchObject({ title: 'Elaenia', deezerAlbumId: expect.any(Number) })
})

test('a search result that is another song is not a match', async () => {
  expect(await findSongAlbum({ ...await createCatalogLookup(), artist: 'Miles Davis', songTitle: 'Blue' })).toBeNull()
})
