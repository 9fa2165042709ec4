// The Deezer catalog.

import { assignTrackPositions, getBarcodeForms, isSameBarcode } from './body-fields.js'
import { albumPageSchema, albumSchema, songPageSchema, trackDetailsSchema, trackPageSchema } from './deezer-schemas.js'
import { createProviderTransport } from './provider-transport.js'

const SEARCH_PAGE_SIZE = 25
const TRACK_PAGE_SIZE = 100
const MAX_TRACK_PAGE_COUNT = 10

// Deezer reports errors inside an HTTP 200: 4 is "quota exceeded", 700 is "service busy" and 800 is "not found".
const STATUSES_BY_ERROR_CODE = { 4: 429, 700: 429, 800: 404 }
const OTHER_ERROR_STATUS = 400

function getStatus ({ status, body }) {
  if (!body?.error) return status
  return STATUSES_BY_ERROR_CODE[body.error.code] ?? OTHER_ERROR_STATUS
}

export function createDeezerClient ({ getSettings, isBackground }) {
  const fetchBody = createProviderTransport({
    provider: 'deezer',
    getSettings,
    isBackground,
    getStatus,
    // Genre names otherwise follow the country of the server.
    getHeaders: () => ({ 'accept-language': 'en' })
  })

  function fetchSearchPage ({ path, text, schema, pageIndex = 0 }) {
    return fetchBody({ path, searchParams: { q: text, limit: SEARCH_PAGE_SIZE, index: pageIndex * SEARCH_PAGE_SIZE }, schema })
  }

  /** The tracks embedded in an album have no positions and can be incomplete. */
  async function fetchAlbumTracks (album) {
    const tracks = []
    let searchParams = { limit: TRACK_PAGE_SIZE }
    for (let pageIndex = 0; searchParams && pageIndex < MAX_TRACK_PAGE_COUNT; pageIndex++) {
      const page = await fetchBody({ path: `/album/${album.ids.deezerAlbumId}/tracks`, searchParams, schema: trackPageSchema })
      tracks.push(...page?.data ?? [])
      searchParams = page?.next && new URL(page.next).searchParams
    }
    return { ...album, tracks: assignTrackPositions(tracks) }
  }

  function fetchTrackDetails (trackId) {
    return fetchBody({ path: `/track/${encodeURIComponent(trackId)}`, schema: trackDetailsSchema })
  }

  return {
    async searchAlbums ({ text, pageIndex }) {
      const page = await fetchSearchPage({ path: '/search/album', text, pageIndex, schema: albumPageSchema })
      return { albums: page?.data ?? [], hasMore: Boolean(page?.next) }
    },

    async searchSongs ({ text }) {
      const page = await fetchSearchPage({ path: '/search', text, schema: songPageSchema })
      return page?.data ?? []
    },

    async fetchAlbum ({ deezerAlbumId }) {
      const album = await fetchBody({ path: `/album/${encodeURIComponent(deezerAlbumId)}`, schema: albumSchema })
      return album && fetchAlbumTracks(album)
    },

    /** Deezer can return another release for a UPC that it lacks. */
    async fetchAlbumByBarcode ({ barcode }) {
      const album = await fetchBody({ path: `/album/upc:${getBarcodeForms(barcode)[0]}`, schema: albumSchema })
      return isSameBarcode(album?.barcode, barcode) ? fetchAlbumTracks(album) : null
    },

    async fetchBpm ({ trackId }) {
      return (await fetchTrackDetails(trackId))?.bpm ?? null
    },

    /** Returns a signed URL that plays for about 15 minutes, or null when the track has no preview. */
    async fetchPreviewUrl ({ trackId }) {
      return (await fetchTrackDetails(trackId))?.previewUrl ?? null
    }
  }
}
