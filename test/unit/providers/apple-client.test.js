import { jwtVerify } from 'jose'
import { expect, test } from 'vitest'

import { APPLE_PUBLIC_KEY, createFixtureProviders } from '#test/support/fixture-providers.js'

import { createAppleAlbum, createAppleSong } from './fixtures.js'

const ALBUM_PATH = '/v1/catalog/us/albums/1'
const ALBUM_IDS = { appleAlbumId: '1', appleStorefront: 'us' }
const PLAYLIST_PATH = '/v1/catalog/us/playlists/pl.1'
const PLAYLIST_IDS = { storefront: 'us', playlistId: 'pl.1' }

async function fetchAlbum (attributes, otherRoutes) {
  const { apple } = await createFixtureProviders({ [ALBUM_PATH]: { data: [createAppleAlbum(attributes)] }, ...otherRoutes })
  return apple.fetchAlbum(ALBUM_IDS)
}

function createPlaylistBody (tracks) {
  return { data: [{ attributes: { name: 'Late Night' }, relationships: { tracks } }] }
}

test('a request carries an ES256 token with the team id and key id', async () => {
  const { apple, requests } = await createFixtureProviders({})

  await apple.fetchAlbum(ALBUM_IDS)

  const token = await jwtVerify(requests[0].get('authorization').replace('Bearer ', ''), APPLE_PUBLIC_KEY)
  expect(token).toMatchObject({ protectedHeader: { alg: 'ES256', kid: 'KEY1234567' }, payload: { iss: 'TEAM123456' } })
})

test('an unreadable private key rejects with PROVIDER_NOT_CONFIGURED', async () => {
  const { apple } = await createFixtureProviders({}, { environment: { APPLE_MUSIC_PRIVATE_KEY: 'not a key' } })

  await expect(apple.fetchAlbum(ALBUM_IDS)).rejects.toMatchObject({ details: { code: 'PROVIDER_NOT_CONFIGURED' } })
})

test('fetchAlbum reads the year, the specific genre and a sized cover', async () => {
  const album = await fetchAlbum({ releaseDate: '1959-08-17', genreNames: ['Music', 'Jazz'], artwork: { url: 'https://art.test/{w}x{h}bb.jpg' } })

  expect(album).toMatchObject({ year: 1959, genre: 'Jazz', coverUrl: 'https://art.test/600x600bb.jpg' })
})

test('fetchAlbum skips music videos', async () => {
  const album = await fetchAlbum({ tracks: { data: [createAppleSong(), { ...createAppleSong({ name: 'Video' }), type: 'music-videos' }] } })

  expect(album.tracks).toMatchObject([{ title: 'So What' }])
})

test('fetchAlbum follows the next page of tracks onto a second disc', async () => {
  const tracks = { data: [createAppleSong({ discNumber: 1, trackNumber: 1 })], next: `${ALBUM_PATH}/tracks?offset=1` }

  const album = await fetchAlbum({ tracks }, { [`${ALBUM_PATH}/tracks`]: { data: [createAppleSong({ discNumber: 2, trackNumber: 1 })] } })

  expect(album.tracks.map((track) => track.position)).toEqual(['1-1', '2-1'])
})

test('fetchAlbum rejects a next page that is not an API path', async () => {
  await expect(fetchAlbum({ tracks: { data: [], next: '/elsewhere' } })).rejects.toMatchObject({ details: { code: 'PROVIDER_UNAVAILABLE' } })
})

test('searchAlbums returns nothing when results has no albums key', async () => {
  const { apple } = await createFixtureProviders({ '/v1/catalog/us/search': { results: {} } })

  expect(await apple.searchAlbums({ storefront: 'us', text: 'zxq' })).toEqual({ albums: [], hasMore: false })
})

test('fetchAlbumByBarcode ignores a related album with another UPC', async () => {
  const data = [createAppleAlbum({ id: '7', upc: '00602445790234' }), createAppleAlbum({ id: '8', upc: '00602445868162' })]
  const { apple } = await createFixtureProviders({ '/v1/catalog/us/albums': { data } })

  const album = await apple.fetchAlbumByBarcode({ storefront: 'us', barcode: '0602445868162' })

  expect(album.ids.appleAlbumId).toBe('8')
})

test('fetchPlaylist reads every page', async () => {
  const { apple } = await createFixtureProviders({
    [PLAYLIST_PATH]: createPlaylistBody({ data: [createAppleSong()], next: `${PLAYLIST_PATH}/tracks?offset=1` }),
    [`${PLAYLIST_PATH}/tracks`]: { data: [createAppleSong({ name: 'All Blues' })] }
  })

  expect(await apple.fetchPlaylist(PLAYLIST_IDS)).toMatchObject({ name: 'Late Night', songs: [{ title: 'So What' }, { title: 'All Blues' }] })
})

test.each([
  'https://music.apple.com/us/album/under-pressure/5?i=51',
  'https://itunes.apple.com/us/album/under-pressure/id5?i=51',
  'https://music.apple.com/us/album/1999/5?i=51'
])('fetchPlaylist names the album whose id is in %s', async (url) => {
  const { apple } = await createFixtureProviders({
    [PLAYLIST_PATH]: createPlaylistBody({ data: [createAppleSong({ artistName: 'Queen & David Bowie', url })] }),
    '/v1/catalog/us/albums': { data: [createAppleAlbum({ id: '5', name: 'Hot Space', artistName: 'Queen' })] }
  })

  const { songs } = await apple.fetchPlaylist(PLAYLIST_IDS)

  expect(songs).toMatchObject([{ appleAlbumId: '5', albumTitle: 'Hot Space', albumArtist: 'Queen' }])
})

test('fetchPlaylist rejects an unknown id with PLAYLIST_NOT_FOUND', async () => {
  const { apple } = await createFixtureProviders({})

  await expect(apple.fetchPlaylist(PLAYLIST_IDS)).rejects.toMatchObject({ details: { code: 'PLAYLIST_NOT_FOUND' } })
})
