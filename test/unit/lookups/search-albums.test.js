import { expect, test } from 'vitest'

import { createAlbumIndex } from '#dev/catalog/albums.js'
import { fetchSearchPage, searchAlbums } from '#functions/lookups/search-albums.js'
import { createFixtureProviders } from '#test/support/fixture-providers.js'
import { createAppleAlbum, createDeezerAlbum } from '#test/unit/providers/fixtures.js'

import { createCatalogLookup, getSourceProviders } from './catalog-context.js'

async function searchFixtures ({ appleAlbums, deezerAlbums = [] }) {
  const providers = await createFixtureProviders({
    '/v1/catalog/us/search': { results: { albums: { data: appleAlbums.map(createAppleAlbum) } } },
    '/search/album': { data: deezerAlbums.map(createDeezerAlbum) }
  })
  return searchAlbums({ context: { providers }, booth: { language: 'en' }, text: 'any text' })
}

test('Apple Music results come first, then those that only Deezer has', async () => {
  const albums = await searchFixtures({ appleAlbums: [{ name: 'Milestones' }], deezerAlbums: [{ title: 'Nefertiti' }, { title: 'Milestones' }] })

  expect(albums).toMatchObject([{ title: 'Milestones', appleAlbumId: '1' }, { title: 'Nefertiti', deezerAlbumId: 2 }])
})

test('the editions of an album are one result', async () => {
  const albums = await searchFixtures({ appleAlbums: [{ name: 'Milestones (Mono)' }, { name: 'Milestones (Deluxe Edition)' }] })

  expect(albums).toMatchObject([{ title: 'Milestones' }])
})

test('self-titled albums of different years are separate results', async () => {
  const appleAlbums = ['1977', '1980'].map((releaseDate) => ({ name: 'Peter Gabriel', artistName: 'Peter Gabriel', releaseDate }))

  expect(await searchFixtures({ appleAlbums })).toMatchObject([{ year: 1977 }, { year: 1980 }])
})

test('Discogs answers when Apple Music and Deezer have nothing', async () => {
  const albums = await searchAlbums({ ...await createCatalogLookup(), text: 'Midori Takada' })

  expect(albums.flatMap(getSourceProviders)).toEqual(['discogs'])
})

test('isDiscogsSkipped leaves Discogs out', async () => {
  expect(await searchAlbums({ ...await createCatalogLookup(), text: 'Midori Takada', isDiscogsSkipped: true })).toEqual([])
})

test('isDiscogsOnly skips Apple Music and Deezer', async () => {
  const albums = await searchAlbums({ ...await createCatalogLookup(), text: 'Rumours', isDiscogsOnly: true })

  expect(albums.flatMap(getSourceProviders)).toEqual(['discogs'])
})

test('isDiscogsOnly rejects with PROVIDER_NOT_CONFIGURED when Discogs is disabled', async () => {
  const search = searchAlbums({ ...await createCatalogLookup({ discogs: 'disabled' }), text: 'Rumours', isDiscogsOnly: true })

  await expect(search).rejects.toMatchObject({ details: { code: 'PROVIDER_NOT_CONFIGURED' } })
})

test('Deezer answers when Apple Music is unavailable', async () => {
  const albums = await searchAlbums({ ...await createCatalogLookup({ apple: 'unavailable' }), text: 'Rumours' })

  expect(albums.flatMap(getSourceProviders)).toEqual(['deezer'])
})

test('an empty search rejects with PROVIDER_UNAVAILABLE when a provider failed', async () => {
  const search = searchAlbums({ ...await createCatalogLookup({ apple: 'unavailable' }), text: 'zxq' })

  await expect(search).rejects.toMatchObject({ details: { code: 'PROVIDER_UNAVAILABLE' } })
})

test.each([[['apple', 'deezer'], false], [['discogs'], true]])('following nextCursors lists every result of %j', async (providers, isDiscogsOnly) => {
  const search = { ...await createCatalogLookup(), text: 'a', isDiscogsOnly }
  const pages = [await fetchSearchPage(search)]

  while (pages.at(-1).nextCursors.length > 0) pages.push(await fetchSearchPage({ ...search, cursors: pages.at(-1).nextCursors }))

  const expectedTitles = providers.flatMap((provider) => createAlbumIndex(provider).searchAlbums('a')).map((album) => album.title)
  expect(pages.length).toBeGreaterThan(1)
  expect(new Set(pages.flatMap((page) => page.albums).map((album) => album.title))).toEqual(new Set(expectedTitles))
})

test('the next page stays in the storefront that had the first', async () => {
  const albums = { data: [createAppleAlbum()], next: '/v1/catalog/jp/search?offset=25' }
  const providers = await createFixtureProviders({ '/v1/catalog/jp/search': { results: { albums } } })

  const { nextCursors } = await fetchSearchPage({ context: { providers }, booth: { language: 'ja' }, text: 'miles' })

  expect(nextCursors).toEqual([{ provider: 'apple', pageIndex: 1, storefront: 'jp' }])
})

test('the page of a provider that failed is asked for again', async () => {
  const { nextCursors } = await fetchSearchPage({ ...await createCatalogLookup({ apple: 'unavailable' }), text: 'Rumours' })

  expect(nextCursors).toEqual([{ provider: 'apple', pageIndex: 0 }])
})

test('the twentieth page is the last', async () => {
  const providers = await createFixtureProviders({ '/search/album': { data: [createDeezerAlbum()], next: 'https://deezer.test/search/album?index=500' } })
  const cursors = [{ provider: 'deezer', pageIndex: 19 }]

  const page = await fetchSearchPage({ context: { providers }, booth: { language: 'en' }, text: 'miles', cursors })

  expect(page).toMatchObject({ albums: { length: 1 }, nextCursors: [] })
})
