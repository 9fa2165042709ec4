// The Deezer catalog.

import { assignTrackPositions, getBarcodeForms, isSameBarcode } from './body-fields.js'
import { albumPageSchema, albumSchema, songPageSchema, trackDetailsSchema, trackPageSchema } from './deezer-schemas.js'
import { createProviderTransport } from './provider-transport.js'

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

  async function fetchSearchRows ({ path, text, schema }) {
    const page = await fetchBody({ path, searchParams: { q: text }, schema })
    return page?.data ?? []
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
    searchAlbums: ({ text }) => fetchSearchRows({ path: '/search/album', text, schema: albumPageSchema }),

    searchSongs: ({ text }) => fetchSearchRows({ path: '/search', text, schema: songPageSchema }),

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
