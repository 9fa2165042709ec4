// Answers in the wire format of the Apple Music API, and verifies the developer token.

import express from 'express'
import { jwtVerify } from 'jose'

import { createAlbumIndex } from './albums.js'
import { getCoverUrl, getPreviewUrl } from './media-router.js'

// Far below Apple's page sizes, so that ordinary albums and playlists exercise paging.
const TRACK_PAGE_SIZE = 10
const DEFAULT_SEARCH_PAGE_SIZE = 5

const PLAYLISTS = new Map(Object.entries({
  'pl.late-night-jazz': {
    name: 'Late Night Jazz',
    songQueries: [
      'Miles Davis So What', 'Miles Davis Blue in Green', 'Bill Evans My Foolish Heart', 'Grant Green Idle Moments', 'Brubeck Take Five',
      'Mingus Goodbye Pork Pie Hat', 'Wayne Shorter Infant Eyes', 'Herbie Hancock Dolphin Dance', 'Adderley Autumn Leaves',
      'Stan Getz Corcovado', 'John Coltrane Lazy Bird', 'Ryo Fukui Early Summer'
    ]
  },
  'pl.u-city-pop': { name: 'City Pop', songQueries: ['山下達郎 Sparkle', '竹内まりや プラスティック', '大貫妙子 都会', '杏里 Windy Summer', '大滝詠一 君は天然色'] }
}))

const { getAlbum, getAlbumByBarcode, searchAlbums, searchSongs } = createAlbumIndex('apple')

function getAlbumSongs (album) {
  return album?.tracks.map((track) => ({ album, track }))
}

function getPlaylistSongs (playlistId) {
  return PLAYLISTS.get(playlistId)?.songQueries.map((text) => searchSongs(text)[0])
}

function createSerializer ({ baseUrl, storefront }) {
  function getCommonAttributes (album) {
    return {
      artistName: album.artistsByStorefront[storefront] ?? album.artist,
      artwork: { width: 3000, height: 3000, url: `${getCoverUrl({ baseUrl, album })}?size={w}x{h}` },
      genreNames: [album.genre, 'Music'],
      releaseDate: `${album.year}-01-01`,
      url: `https://music.apple.com/${storefront}/album/local/${album.id}`
    }
  }

  function serializeSong ({ album, track }) {
    const { url, ...attributes } = getCommonAttributes(album)
    return {
      id: String(track.id),
      type: 'songs',
      attributes: {
        ...attributes,
        name: track.title,
        albumName: album.digitalTitle,
        discNumber: 1,
        trackNumber: track.trackNumber,
        durationInMillis: track.durationSec * 1000,
        previews: [{ url: getPreviewUrl({ baseUrl, track }) }],
        url: `${url}?i=${track.id}`
      }
    }
  }

  function serializeSongPage ({ resourcePath, songs, offset = 0 }) {
    const nextOffset = offset + TRACK_PAGE_SIZE
    const next = nextOffset < songs.length ? `/v1/catalog/${storefront}/${resourcePath}/tracks?offset=${nextOffset}` : undefined
    return { data: songs.slice(offset, nextOffset).map(serializeSong), next }
  }

  function serializeAlbumRow (album) {
    const attributes = { name: album.digitalTitle, isSingle: false, trackCount: album.tracks.length, upc: `0${album.barcode}` }
    return { id: String(album.id), type: 'albums', attributes: { ...getCommonAttributes(album), ...attributes } }
  }

  function serializeAlbum (album) {
    const tracks = serializeSongPage({ resourcePath: `albums/${album.id}`, songs: getAlbumSongs(album) })
    return { ...serializeAlbumRow(album), relationships: { tracks } }
  }

  return { serializeSong, serializeSongPage, serializeAlbumRow, serializeAlbum }
}

function sendNotFound (response) {
  response.status(404).json({ errors: [{ id: 'LOCAL', title: 'Resource Not Found', status: '404', code: '40400' }] })
}

export function createAppleRouter ({ baseUrl, publicKey }) {
  const router = express.Router({ mergeParams: true })

  router.use(async (request, response, next) => {
    const token = request.get('authorization')?.replace('Bearer ', '')
    const isAuthorized = await jwtVerify(token, publicKey, { requiredClaims: ['iss', 'iat', 'exp'] }).catch(() => false)
    if (!isAuthorized) return response.status(401).end()
    response.locals = createSerializer({ baseUrl, storefront: request.params.storefront })
    next()
  })

  router.get('/search', ({ params, query }, response) => {
    const { serializeSong, serializeAlbumRow } = response.locals
    const { term, types, offset = 0, limit = DEFAULT_SEARCH_PAGE_SIZE } = query
    const rows = types === 'songs' ? searchSongs(term).map(serializeSong) : searchAlbums(term).map(serializeAlbumRow)
    const nextOffset = Number(offset) + Number(limit)
    const data = rows.slice(Number(offset), nextOffset)
    const next = nextOffset < rows.length ? `/v1/catalog/${params.storefront}/search?${new URLSearchParams({ term, types, offset: nextOffset })}` : undefined
    response.json({ results: data.length > 0 ? { [types]: { data, next } } : {} })
  })

  router.get('/albums', ({ query }, response) => {
    const albumIds = query.ids ?? query['filter[equivalents]']
    const albums = albumIds ? albumIds.split(',').map(getAlbum) : query['filter[upc]'].split(',').map(getAlbumByBarcode)
    response.json({ data: [...new Set(albums)].filter(Boolean).map(response.locals.serializeAlbum) })
  })

  router.get('/albums/:id', ({ params }, response) => {
    const album = getAlbum(params.id)
    if (!album) return sendNotFound(response)
    response.json({ data: [response.locals.serializeAlbum(album)] })
  })

  router.get('/playlists/:id', ({ params: { id } }, response) => {
    if (!PLAYLISTS.has(id)) return sendNotFound(response)
    const tracks = response.locals.serializeSongPage({ resourcePath: `playlists/${id}`, songs: getPlaylistSongs(id) })
    response.json({ data: [{ id, type: 'playlists', attributes: { name: PLAYLISTS.get(id).name }, relationships: { tracks } }] })
  })

  router.get('/:type/:id/tracks', ({ params: { type, id }, query }, response) => {
    const songs = type === 'albums' ? getAlbumSongs(getAlbum(id)) : getPlaylistSongs(id)
    if (!songs) return sendNotFound(response)
    response.json(response.locals.serializeSongPage({ resourcePath: `${type}/${id}`, songs, offset: Number(query.offset ?? 0) }))
  })

  return express.Router().use('/v1/catalog/:storefront', router)
}
