import { afterAll, afterEach, expect, test } from 'vitest'

import { FAKE_YOUTUBE_ACCESS_TOKEN as accessToken } from '#dev/booth/fakes/youtube-auth.js'
import { CATALOG_ALBUMS } from '#dev/catalog/albums.js'
import { startCatalogServer } from '#dev/catalog/start-catalog-server.js'
import { host } from '#dev/environment.js'
import { fetchOwnPlaylists, fetchYoutubePlaylist } from '#functions/imports/youtube/youtube-client.js'

const catalog = await startCatalogServer({ host, port: 0 })
const settings = catalog.providerSettings
const PUBLIC_PLAYLIST_ID = 'PLopening-tracks'

afterEach(() => catalog.setFault({ fault: null }))
afterAll(() => catalog.close())

function getSettings (youtubeSettings) {
  return { ...settings, youtube: { ...settings.youtube, ...youtubeSettings } }
}

test('fetchYoutubePlaylist follows every page', async () => {
  const { videos } = await fetchYoutubePlaylist({ settings, playlistId: PUBLIC_PLAYLIST_ID })

  expect(videos.map((video) => video.title)).toEqual(CATALOG_ALBUMS.map((album) => album.tracks[0].title))
})

test('fetchYoutubePlaylist stops after two pages of an endless mix', async () => {
  const { videos } = await fetchYoutubePlaylist({ settings, playlistId: 'RDendless-mix' })

  expect(videos).toHaveLength(2)
})

test('fetchYoutubePlaylist reads a private playlist with its owner’s accessToken', async () => {
  expect(await fetchYoutubePlaylist({ settings, playlistId: 'PLcity-pop-drive', accessToken })).toMatchObject({ name: 'City Pop Drive' })
})

test('fetchOwnPlaylists lists the playlists of the account', async () => {
  expect(await fetchOwnPlaylists({ settings, accessToken })).toContainEqual({ playlistId: 'PLfriday-warm-up', name: 'Friday Warm-Up', songCount: 9, coverUrl: null })
})

test.each([
  ['PLAYLIST_NOT_FOUND', 'an unknown id', { playlistId: 'PLunknown' }],
  ['PLAYLIST_PRIVATE', 'a private playlist', { playlistId: 'PLcity-pop-drive' }],
  ['PROVIDER_AUTHORIZATION_FAILED', 'an expired token', { accessToken: 'expired' }],
  ['PROVIDER_NOT_CONFIGURED', 'an invalid key', { settings: getSettings({ apiKey: 'invalid' }) }],
  ['PROVIDER_NOT_CONFIGURED', 'a disabled provider', { settings: getSettings({ isEnabled: false }) }]
])('fetchYoutubePlaylist rejects with %s for %s', async (code, description, options) => {
  await expect(fetchYoutubePlaylist({ settings, playlistId: PUBLIC_PLAYLIST_ID, ...options })).rejects.toMatchObject({ details: { code } })
})

test.each([
  ['PROVIDER_QUOTA_REACHED', 'throttled', 8000],
  ['PROVIDER_UNAVAILABLE', 'unavailable', 8000],
  ['PROVIDER_UNAVAILABLE', 'malformed', 8000],
  ['PROVIDER_UNAVAILABLE', 'slow', 50]
])('fetchYoutubePlaylist rejects with %s when YouTube is %s', async (code, fault, timeoutMs) => {
  catalog.setFault({ provider: 'youtube', fault })

  const request = fetchYoutubePlaylist({ settings: { ...settings, timeoutMs }, playlistId: PUBLIC_PLAYLIST_ID })

  await expect(request).rejects.toMatchObject({ details: { code } })
})
