// Serves the local catalog's generated covers and synthesized previews.

import express from 'express'
import { LRUCache } from 'lru-cache'

import { getSleeve, SLEEVE_SIZE } from '#shared/theme/sleeve.js'

import { createAlbumIndex } from './albums.js'

const COVER_SIZE = 600
const MAX_CACHED_PREVIEW_COUNT = 20

export function getCoverUrl ({ baseUrl, album }) {
  return `${baseUrl}/media/covers/${album.id}.png`
}

export function getPreviewUrl ({ baseUrl, track }) {
  return `${baseUrl}/media/previews/${track.id}.wav`
}

// Every test file starts a catalog, and few request media, so both encoders load on first use.
async function createCoverPng (album) {
  const { default: sharp } = await import('sharp')
  // The year makes the cover differ from the sleeve that the apps draw until a cover arrives.
  const { backgroundColor, shapes } = getSleeve({ artist: album.artist, title: `${album.title} ${album.year}` })
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${COVER_SIZE}" height="${COVER_SIZE}" viewBox="0 0 ${SLEEVE_SIZE} ${SLEEVE_SIZE}">
    <rect width="100%" height="100%" fill="${backgroundColor}"/>
    ${shapes.map(({ path, color }) => `<path d="${path}" fill="${color}"/>`).join('')}
  </svg>`
  return sharp(Buffer.from(svg)).png().toBuffer()
}

async function createTrackPreview ({ album, track }) {
  const { createPreviewWav } = await import('./preview-audio.js')
  return createPreviewWav({ bpm: album.bpm, seed: track.id })
}

export function createMediaRouter () {
  const { getAlbum, getSong } = createAlbumIndex()
  const previews = new LRUCache({ max: MAX_CACHED_PREVIEW_COUNT, fetchMethod: createTrackPreview })
  const router = express.Router()

  router.use((request, response, next) => {
    // A story card draws covers on a canvas, which needs CORS.
    response.set({ 'access-control-allow-origin': '*', 'cache-control': 'public, max-age=86400' })
    next()
  })

  router.get('/covers/:albumId.png', async (request, response) => {
    const album = getAlbum(request.params.albumId)
    if (!album) return response.sendStatus(404)
    response.type('png').send(await createCoverPng(album))
  })

  // Safari plays audio only from a server that honors byte ranges.
  router.get('/previews/:trackId.wav', async (request, response) => {
    const song = getSong(request.params.trackId)
    if (!song) return response.sendStatus(404)
    const wav = await previews.fetch(song)
    const range = request.range(wav.length)?.[0]
    response.type('wav').set('accept-ranges', 'bytes')
    if (!range) return response.send(wav)
    response.status(206).set('content-range', `bytes ${range.start}-${range.end}/${wav.length}`).send(wav.subarray(range.start, range.end + 1))
  })

  return router
}
