// The Apple Music catalog. Its ids and names differ by storefront, so an id always travels with its storefront.

import { getBatches } from '#shared/crate/batches.js'
import { ERROR_CODES } from '#shared/error-codes.js'

import { albumPageSchema, playlistPageSchema, searchSchema, songPageSchema } from './apple-schemas.js'
import { createAppleTokenCache } from './apple-token.js'
import { assignTrackPositions, getBarcodeForms, isSameBarcode } from './body-fields.js'
import { createProviderError } from './provider-request.js'
import { createProviderTransport } from './provider-transport.js'

const PROVIDER = 'apple'
const SEARCH_PAGE_SIZE = 25
const ALBUM_IDS_PER_REQUEST = 50
const MAX_SONG_PAGE_COUNT = 50

export function createAppleClient ({ getSettings, isBackground }) {
  const getToken = createAppleTokenCache()
  const fetchBody = createProviderTransport({
    provider: PROVIDER,
    getSettings,
    isBackground,
    getHeaders: async (settings) => ({ authorization: `Bearer ${await getToken(settings)}` })
  })

  function fetchCatalogBody ({ storefront, path, ...request }) {
    return fetchBody({ path: `/v1/catalog/${encodeURIComponent(storefront)}${path}`, ...request })
  }

  function getAlbums ({ albumPage, storefront }) {
    return (albumPage?.data ?? []).map(({ id, ...album }) => (
      { ...album, provider: PROVIDER, ids: { appleAlbumId: id, appleStorefront: storefront } }
    ))
  }

  async function fetchAlbums ({ storefront, path = '/albums', searchParams }) {
    return getAlbums({ albumPage: await fetchCatalogBody({ storefront, path, searchParams, schema: albumPageSchema }), storefront })
  }

  async function fetchSearchPage ({ storefront, text, type, pageIndex = 0 }) {
    const searchParams = { term: text, types: type, limit: SEARCH_PAGE_SIZE, offset: pageIndex * SEARCH_PAGE_SIZE }
    const body = await fetchCatalogBody({ storefront, path: '/search', searchParams, schema: searchSchema })
    return body?.results[type]
  }

  async function fetchAllSongs (firstPage) {
    const pages = [firstPage]
    while (pages.at(-1)?.next && pages.length < MAX_SONG_PAGE_COUNT) {
      pages.push(await fetchBody({ path: pages.at(-1).next, schema: songPageSchema }))
    }
    return pages.flatMap((page) => page?.data ?? [])
  }

  async function fetchAlbumTracks ({ songPage, ...album }) {
    return { ...album, tracks: assignTrackPositions(await fetchAllSongs(songPage)) }
  }

  /** A song's artist can differ from its album's, and older responses omit the album's name. */
  async function fetchSongAlbumsById ({ storefront, songs }) {
    const albumIds = [...new Set(songs.map((song) => song.appleAlbumId).filter(Boolean))]
    const albumsById = new Map()
    for (const batch of getBatches({ values: albumIds, batchSize: ALBUM_IDS_PER_REQUEST })) {
      const albums = await fetchAlbums({ storefront, searchParams: { ids: batch.join(',') } })
      for (const album of albums) albumsById.set(album.ids.appleAlbumId, album)
    }
    return albumsById
  }

  return {
    async searchAlbums ({ storefront, text, pageIndex }) {
      const albumPage = await fetchSearchPage({ storefront, text, type: 'albums', pageIndex })
      return { albums: getAlbums({ albumPage, storefront }), hasMore: Boolean(albumPage?.next) }
    },

    async searchSongs ({ storefront, text }) {
      const songPage = await fetchSearchPage({ storefront, text, type: 'songs' })
      return (songPage?.data ?? [])
        .filter((song) => song.appleAlbumId)
        .map((song) => ({ ...song, albumIds: { appleAlbumId: song.appleAlbumId, appleStorefront: storefront } }))
    },

    async fetchAlbum ({ appleAlbumId, appleStorefront }) {
      const [album] = await fetchAlbums({ storefront: appleStorefront, path: `/albums/${encodeURIComponent(appleAlbumId)}` })
      return album ? fetchAlbumTracks(album) : null
    },

    /** The filter also returns related albums with another UPC. */
    async fetchAlbumByBarcode ({ storefront, barcode }) {
      const searchParams = { 'filter[upc]': [...getBarcodeForms(barcode), `0${barcode}`].join(',') }
      const albums = await fetchAlbums({ storefront, searchParams })
      const album = albums.find((candidate) => isSameBarcode(candidate.barcode, barcode))
      return album ? fetchAlbumTracks(album) : null
    },

    /** Returns the same album, without tracks, as another storefront lists it. */
    async fetchEquivalentAlbum ({ storefront, appleAlbumId }) {
      const [album] = await fetchAlbums({ storefront, searchParams: { 'filter[equivalents]': appleAlbumId } })
      return album ?? null
    },

    async fetchPlaylist ({ storefront, playlistId }) {
      const body = await fetchCatalogBody({ storefront, path: `/playlists/${encodeURIComponent(playlistId)}`, schema: playlistPageSchema })
      const playlist = body?.data[0]
      if (!playlist) {
        throw createProviderError({ provider: PROVIDER, code: ERROR_CODES.PLAYLIST_NOT_FOUND, message: `has no playlistId=${playlistId}` })
      }

      const songs = await fetchAllSongs(playlist.relationships.tracks)
      const albumsById = await fetchSongAlbumsById({ storefront, songs })
      return {
        name: playlist.attributes.name,
        songs: songs.map(({ title, artist, albumTitle, appleAlbumId, coverUrl }) => {
          const album = albumsById.get(appleAlbumId)
          return { title, artist, albumTitle: album?.title ?? albumTitle, albumArtist: album?.artist ?? artist, appleAlbumId, coverUrl }
        })
      }
    }
  }
}
