// Answers in the wire format of the Deezer API, which reports errors inside an HTTP 200.

import express from 'express'

import { createAlbumIndex } from './albums.js'
import { getCoverUrl, getPreviewUrl } from './media-router.js'

// Far below Deezer's page size, so that ordinary albums exercise paging.
const TRACK_PAGE_SIZE = 10
const DEFAULT_SEARCH_PAGE_SIZE = 25
const PREVIEW_LIFETIME_SEC = 15 * 60
const NOT_FOUND_BODY = { error: { type: 'DataException', message: 'no data', code: 800 } }

const { getAlbum, getAlbumByBarcode, getSong, searchAlbums, searchSongs } = createAlbumIndex('deezer')

function serializeArtist (album) {
  return { id: album.id, name: album.artistsByStorefront.us ?? album.artist, type: 'artist' }
}

export function createDeezerRouter ({ baseUrl }) {
  function serializeAlbumRow (album) {
    return {
      id: album.id,
      title: album.digitalTitle,
      link: `https://www.deezer.com/album/${album.id}`,
      cover_big: getCoverUrl({ baseUrl, album }),
      nb_tracks: album.tracks.length,
      record_type: 'album',
      artist: serializeArtist(album),
      type: 'album'
    }
  }

  function serializeTrack ({ album, track }) {
    return {
      id: track.id,
      title: track.title,
      duration: track.durationSec,
      track_position: track.trackNumber,
      disk_number: 1,
      preview: `${getPreviewUrl({ baseUrl, track })}?hdnea=exp=${Math.floor(Date.now() / 1000) + PREVIEW_LIFETIME_SEC}`,
      artist: serializeArtist(album),
      album: serializeAlbumRow(album),
      type: 'track'
    }
  }

  const router = express.Router()

  router.get('/search{/:type}', ({ path, params, query }, response) => {
    const rows = params.type === 'album' ? searchAlbums(query.q).map(serializeAlbumRow) : searchSongs(query.q).map(serializeTrack)
    const startIndex = Number(query.index ?? 0)
    const nextIndex = startIndex + Number(query.limit ?? DEFAULT_SEARCH_PAGE_SIZE)
    response.json({
      data: rows.slice(startIndex, nextIndex),
      total: rows.length,
      next: nextIndex < rows.length ? `${baseUrl}/deezer${path}?${new URLSearchParams({ ...query, index: nextIndex })}` : undefined
    })
  })

  router.get('/album/:id', ({ params: { id } }, response) => {
    const album = id.startsWith('upc:') ? getAlbumByBarcode(id.replace('upc:', '')) : getAlbum(id)
    if (!album) return response.json(NOT_FOUND_BODY)
    response.json({
      ...serializeAlbumRow(album),
      upc: album.barcode.replace(/^0/, ''),
      release_date: `${album.year}-01-01`,
      genres: { data: [{ id: 1, name: album.genre, type: 'genre' }] }
    })
  })

  router.get('/album/:id/tracks', ({ params, query }, response) => {
    const album = getAlbum(params.id)
    if (!album) return response.json(NOT_FOUND_BODY)
    const startIndex = Number(query.index ?? 0)
    const nextIndex = startIndex + TRACK_PAGE_SIZE
    response.json({
      data: album.tracks.slice(startIndex, nextIndex).map((track) => serializeTrack({ album, track })),
      total: album.tracks.length,
      next: nextIndex < album.tracks.length ? `${baseUrl}/deezer/album/${album.id}/tracks?index=${nextIndex}` : undefined
    })
  })

  router.get('/track/:id', ({ params }, response) => {
    const song = getSong(params.id)
    response.json(song ? { ...serializeTrack(song), bpm: song.album.bpm ?? 0 } : NOT_FOUND_BODY)
  })

  return router
}
