import { expect, test } from 'vitest'

import { createFixtureProviders } from '#test/support/fixture-providers.js'

import { createDiscogsRelease, createDiscogsRow } from './fixtures.js'

async function fetchAlbum (fields) {
  const { discogs } = await createFixtureProviders({ '/releases/3': createDiscogsRelease(fields) })
  return discogs.fetchAlbum({ discogsId: 3 })
}

test('a request carries the token and a User-Agent with the contact URL', async () => {
  const { discogs, requests } = await createFixtureProviders({})

  await discogs.fetchAlbum({ discogsId: 3 })

  expect(requests[0].headers).toMatchObject({ authorization: 'Discogs token=test-token', 'user-agent': 'Cueslip/1.0 +https://cueslip.test' })
})

test.each([
  ['Wool', [{ name: 'Wool (4)' }]],
  ['Various Artists', [{ name: 'Various' }]],
  ['Stan Getz / João Gilberto', [{ name: 'Stan Getz', join: '/' }, { name: 'João Gilberto', join: ',' }]],
  ['山下達郎', [{ name: 'Tatsuro Yamashita', anv: '山下達郎' }]]
])('fetchAlbum reads the artist %s', async (artist, artists) => {
  expect(await fetchAlbum({ artists })).toMatchObject({ artist })
})

test('fetchAlbum reads year 0 as unknown', async () => {
  expect(await fetchAlbum({ year: 0 })).toMatchObject({ year: null })
})

test('fetchAlbum prefers the primary image', async () => {
  const images = [{ type: 'secondary', uri: 'https://art.test/back.jpg' }, { type: 'primary', uri: 'https://art.test/front.jpg' }]

  expect(await fetchAlbum({ images })).toMatchObject({ coverUrl: 'https://art.test/front.jpg' })
})

test('fetchAlbum flattens headings and index rows into playable tracks', async () => {
  const tracklist = [
    { type_: 'heading', position: '', title: 'Studio Album' },
    { type_: 'index', position: '', title: 'Sysyphus', sub_tracks: [{ position: 'C1.1', title: 'Part 1' }] },
    { type_: 'track', position: 'C2', title: 'Grantchester Meadows' }
  ]

  const { tracks } = await fetchAlbum({ tracklist })

  expect(tracks).toMatchObject([{ position: 'C1.1', title: 'Sysyphus: Part 1' }, { position: 'C2', title: 'Grantchester Meadows' }])
})

test.each([['9:22', 562], ['1:02:03', 3723], ['', null], ['?', null]])('fetchAlbum reads duration=%j as %s', async (duration, durationSec) => {
  const { tracks } = await fetchAlbum({ tracklist: [{ type_: 'track', position: 'A', title: 'So What', duration }] })

  expect(tracks).toMatchObject([{ durationSec }])
})

test('searchAlbums splits a row into its artist, title and translations', async () => {
  const results = [createDiscogsRow({ title: 'はっぴいえんど* = Happy End (2) - 風街ろまん = Kazemachi Roman' })]
  const { discogs } = await createFixtureProviders({ '/database/search': { results } })

  const { albums } = await discogs.searchAlbums({ text: 'happy end' })

  expect(albums).toMatchObject([
    { artist: 'はっぴいえんど', artistAliases: ['Happy End'], title: '風街ろまん', titleAliases: ['Kazemachi Roman'] }
  ])
})

test('fetchAlbumByBarcode picks the vinyl pressing that has the barcode', async () => {
  const results = [
    createDiscogsRow({ id: 1, barcode: ['(0825646493166A) PFRLP4-A'] }),
    createDiscogsRow({ id: 2, barcode: ['825646493166'], format: ['CD'] }),
    createDiscogsRow({ id: 3, barcode: ['0 825646-493166'] })
  ]
  const { discogs } = await createFixtureProviders({ '/database/search': { results }, '/releases/3': createDiscogsRelease() })

  expect(await discogs.fetchAlbumByBarcode({ barcode: '0825646493166' })).toMatchObject({ ids: { discogsId: 3 } })
})

test('fetchAlbumByBarcode tries the UPC-A and EAN-13 forms', async () => {
  const { discogs, requests } = await createFixtureProviders({ '/database/search': { results: [] } })

  await discogs.fetchAlbumByBarcode({ barcode: '0825646493166' })

  expect(requests.map((request) => request.query.barcode)).toEqual(['825646493166', '0825646493166'])
})
