// Answers in the wire format of the Discogs API. Every release is a reissue, so only its master has the original year.

import express from 'express'

import { formatDuration } from '#shared/text/format.js'

import { createAlbumIndex } from './albums.js'
import { getCoverUrl } from './media-router.js'

const REISSUE_YEAR = 2021
const SEARCH_PAGE_SIZE = 50

const { getAlbum, getAlbumByBarcode, searchAlbums } = createAlbumIndex('discogs')

/** Discogs files an artist under a Latin name, and records the name on the sleeve as a variation ("anv"). */
function serializeArtist (album) {
  const latinName = album.artistsByStorefront.us
  return { id: album.id, name: latinName ?? album.artist, anv: latinName ? album.artist : '', join: '' }
}

function serializeSearchRow ({ baseUrl, album }) {
  const { name, anv } = serializeArtist(album)
  return {
    id: album.id,
    type: 'release',
    title: `${anv ? `${anv}* = ${name}` : name} - ${album.title}`,
    year: String(REISSUE_YEAR),
    format: ['Vinyl', 'LP', 'Album', 'Reissue'],
    genre: [album.genre],
    barcode: [album.barcode, `MATRIX-${album.id}-A`],
    cover_image: getCoverUrl({ baseUrl, album }),
    master_id: album.id,
    uri: `/release/${album.id}`
  }
}

function serializeRelease ({ baseUrl, album }) {
  return {
    id: album.id,
    title: album.title,
    artists: [serializeArtist(album)],
    year: REISSUE_YEAR,
    genres: [album.genre],
    identifiers: [{ type: 'Barcode', value: album.barcode }],
    images: [{ type: 'primary', uri: getCoverUrl({ baseUrl, album }) }],
    tracklist: album.tracks.map(({ position, title, durationSec }) => ({ position, type_: 'track', title, duration: formatDuration(durationSec) })),
    master_id: album.id,
    uri: `https://www.discogs.com/release/${album.id}`
  }
}

export function createDiscogsRouter ({ baseUrl, token }) {
  const router = express.Router()

  router.use((request, response, next) => {
    if (request.get('authorization') === `Discogs token=${token}`) return next()
    response.status(401).json({ message: 'Invalid consumer token.' })
  })

  router.get('/database/search', ({ query }, response) => {
    const albums = query.barcode ? [getAlbumByBarcode(query.barcode)].filter(Boolean) : searchAlbums(query.q)
    const page = Number(query.page ?? 1)
    const pageCount = Math.max(1, Math.ceil(albums.length / SEARCH_PAGE_SIZE))
    const next = page < pageCount ? `${baseUrl}/discogs/database/search?${new URLSearchParams({ ...query, page: page + 1 })}` : undefined
    response.json({
      pagination: { page, pages: pageCount, per_page: SEARCH_PAGE_SIZE, items: albums.length, urls: { next } },
      results: albums.slice((page - 1) * SEARCH_PAGE_SIZE, page * SEARCH_PAGE_SIZE).map((album) => serializeSearchRow({ baseUrl, album }))
    })
  })

  router.get('/:type/:id', ({ params }, response) => {
    const album = getAlbum(params.id)
    if (!album) return response.status(404).json({ message: 'Release not found.' })
    response.json(params.type === 'masters' ? { id: album.id, year: album.year, main_release: album.id } : serializeRelease({ baseUrl, album }))
  })

  return router
}
