import { expect, test } from 'vitest'

import { CATALOG_ALBUMS } from '#dev/catalog/albums.js'
import { findAlbum } from '#functions/lookups/find-album.js'
import { createFixtureProviders } from '#test/support/fixture-providers.js'
import { createAppleAlbum, createDeezerAlbum, createDiscogsRelease } from '#test/unit/providers/fixtures.js'

import { createCatalogLookup, getSourceProviders } from './catalog-context.js'

const KIND_OF_BLUE = { artist: 'Miles Davis', title: 'Kind of Blue' }
const RUMOURS_BARCODE = CATALOG_ALBUMS.find((album) => album.title === 'Rumours').barcode
const ALL_PROVIDERS = ['apple', 'deezer', 'discogs']

async function findCatalogAlbum (query, faultsByProvider) {
  return findAlbum({ ...await createCatalogLookup(faultsByProvider), query })
}

async function findFixtureAlbum ({ query, routes, language = 'en' }) {
  return findAlbum({ context: { providers: await createFixtureProviders(routes) }, booth: { language }, query })
}

test('a match merges Apple Music previews, Deezer BPM and Discogs sides', async () => {
  const album = await findCatalogAlbum(KIND_OF_BLUE)

  expect(album).toMatchObject({ year: 1959, genre: 'Jazz', bpm: 136, coverUrl: expect.stringContaining('600x600') })
  expect(album.tracks[3]).toMatchObject({ position: 'B1', title: 'All Blues', previewUrl: expect.stringContaining('/previews/') })
})

test.each([
  ['deezer', { artist: 'Floating Points', title: 'Elaenia' }],
  ['discogs', { artist: '김정미', title: 'Now' }]
])('an album that only %s has is found', async (provider, query) => {
  expect(getSourceProviders(await findCatalogAlbum(query))).toEqual([provider])
})

test.each(['slow', 'unavailable', 'throttled', 'malformed', 'disabled'])('the lookup falls through when Apple Music is %s', async (fault) => {
  expect(getSourceProviders(await findCatalogAlbum(KIND_OF_BLUE, { apple: fault }))).toEqual(['deezer', 'discogs'])
})

test.each(['slow', 'throttled', 'malformed'])('the lookup rejects with PROVIDER_UNAVAILABLE when every provider is %s', async (fault) => {
  const lookup = findCatalogAlbum(KIND_OF_BLUE, { apple: fault, deezer: fault, discogs: fault })

  await expect(lookup).rejects.toMatchObject({ details: { code: 'PROVIDER_UNAVAILABLE' } })
})

test('a throttled provider is not taken for "no match"', async () => {
  const lookup = findCatalogAlbum({ artist: 'Floating Points', title: 'Elaenia' }, { deezer: 'throttled' })

  await expect(lookup).rejects.toMatchObject({ details: { code: 'PROVIDER_UNAVAILABLE' } })
})

test('a search result that is another album is not a match', async () => {
  expect(await findCatalogAlbum({ artist: 'Miles Davis', title: 'Blue' })).toBeNull()
})

test('a barcode alone finds the album', async () => {
  expect(await findCatalogAlbum({ barcode: RUMOURS_BARCODE })).toMatchObject({ artist: 'Fleetwood Mac', title: 'Rumours', barcode: RUMOURS_BARCODE })
})

test('the barcode of another album does not override the title', async () => {
  expect(await findCatalogAlbum({ ...KIND_OF_BLUE, barcode: RUMOURS_BARCODE })).toMatchObject(KIND_OF_BLUE)
})

test('a Discogs match gets the other providers by its artist and title', async () => {
  expect(getSourceProviders(await findCatalogAlbum({ discogsId: CATALOG_ALBUMS[0].id }))).toEqual(ALL_PROVIDERS)
})

test('a name in Hangul reaches the providers that list it in Latin letters', async () => {
  expect(getSourceProviders(await findCatalogAlbum({ artist: '비틀즈', title: 'Abbey Road' }))).toEqual(ALL_PROVIDERS)
})

test('the names in other storefronts become aliases', async () => {
  expect(await findCatalogAlbum({ artist: 'Beatles', title: 'Abbey Road' })).toMatchObject({ aliases: ['비틀즈', 'ビートルズ'] })
})

test('the year is that of the Discogs master, not of a reissue', async () => {
  const routes = {
    '/album/2': createDeezerAlbum({ release_date: '2013-01-01' }),
    '/releases/3': createDiscogsRelease({ year: 2016, master_id: 4 }),
    '/masters/4': { year: 1959 }
  }

  expect(await findFixtureAlbum({ query: { deezerAlbumId: 2, discogsId: 3 }, routes })).toMatchObject({ year: 1959 })
})

test('a Japanese booth finds an album that only its own storefront sells', async () => {
  const albums = { data: [createAppleAlbum()] }
  const routes = { '/v1/catalog/jp/search': { results: { albums } }, '/v1/catalog/jp/albums/1': albums }

  expect(await findFixtureAlbum({ query: KIND_OF_BLUE, routes, language: 'ja' })).toMatchObject({ appleStorefront: 'jp' })
})

test('a cover address that is not a web URL is dropped', async () => {
  const album = await findFixtureAlbum({ query: { deezerAlbumId: 2 }, routes: { '/album/2': createDeezerAlbum({ cover_big: 'cover.jpg' }) } })

  expect(album.coverUrl).toBeUndefined()
})
