// Serves what the page loads after its first paint: the catalog, track titles, a record, previews and uploaded covers.

import { createHash } from 'node:crypto'

import { Router } from 'express'
import * as logger from 'firebase-functions/logger'
import { LRUCache } from 'lru-cache'

import { fetchCoverImage } from '#functions/images/stored-images.js'
import { getTrackByPosition } from '#shared/crate/track-by-position.js'
import { getCatalogFacets } from '#shared/guest-page/catalog-facets.js'
import { createCatalogRow } from '#shared/guest-page/catalog-rows.js'

import { requireIdParams } from './id-params.js'
import { getRecordDetails } from './public-record.js'
import { getLastChangeMs } from './sync-catalog.js'

const DATA_CACHE_CONTROL = 'public, max-age=0, s-maxage=10'
const IMAGE_CACHE_CONTROL = 'public, max-age=31536000, immutable'
// Deezer signs a preview URL for about 15 minutes.
const PREVIEW_URL_TTL_MS = 5 * 60_000
const MAX_CACHED_PREVIEW_COUNT = 5000

/** Identifies the order of records. Track titles are listed by index, so they fit only a catalog of the same version. */
function getCatalogVersion (records) {
  return createHash('sha1').update(records.map((record) => record.id).join()).digest('base64url')
}

function sendData (response, data) {
  response.set('Cache-Control', DATA_CACHE_CONTROL).json(data)
}

export function createDataRouter ({ context, catalogReader }) {
  const deezerPreviewUrls = new LRUCache({
    max: MAX_CACHED_PREVIEW_COUNT,
    ttl: PREVIEW_URL_TTL_MS,
    fetchMethod: async (trackId) => await context.providers.deezer.fetchPreviewUrl({ trackId }) ?? ''
  })

  // The page's listener learns of a new active set before this instance's cached booth expires, and names it in `set`.
  async function loadBooth (request, response, next) {
    const { qrSlug } = request.params
    const cachedBooth = await catalogReader.fetchBooth({ qrSlug })
    const forceRefresh = cachedBooth !== null && cachedBooth.activeSetId !== (request.query.set ?? null)
    const booth = forceRefresh ? await catalogReader.fetchBooth({ qrSlug, forceRefresh }) : cachedBooth
    if (!booth) return response.sendStatus(404)
    Object.assign(response.locals, { booth, forceRefresh: forceRefresh || request.query.revalidate === 'true' })
    next()
  }

  async function loadRecord (request, response, next) {
    response.locals.record = await catalogReader.fetchOpenRecord({ booth: response.locals.booth, recordId: request.params.recordId })
    if (!response.locals.record) return response.sendStatus(404)
    next()
  }

  const boothMiddleware = [requireIdParams(['qrSlug']), loadBooth]
  const recordMiddleware = [requireIdParams(['recordId']), boothMiddleware, loadRecord]
  const router = Router()

  router.get('/api/:qrSlug/catalog', boothMiddleware, async (request, response) => {
    const records = await catalogReader.fetchOpenRecords(response.locals)
    sendData(response, {
      version: getCatalogVersion(records),
      lastChangeMs: getLastChangeMs(records),
      facets: getCatalogFacets(records),
      rows: records.map(createCatalogRow)
    })
  })

  router.get('/api/:qrSlug/track-titles', boothMiddleware, async (request, response) => {
    const records = await catalogReader.fetchOpenRecords(response.locals)
    sendData(response, { version: getCatalogVersion(records), trackTitles: records.map((record) => record.trackTitles) })
  })

  router.get('/api/:qrSlug/records/:recordId', recordMiddleware, (request, response) => {
    sendData(response, getRecordDetails(response.locals.record))
  })

  // A redirect lets the page call audio.play() inside the tap, which iOS requires, before the URL is known.
  router.get('/api/:qrSlug/records/:recordId/preview', recordMiddleware, async (request, response) => {
    const track = getTrackByPosition({ tracks: response.locals.record.tracks, position: request.query.position })
    const previewUrl = track?.previewUrl ?? (track?.deezerTrackId && await deezerPreviewUrls.fetch(track.deezerTrackId))
    if (!previewUrl) return response.sendStatus(404)
    response.set('Cache-Control', 'no-store').redirect(previewUrl)
  })

  router.get('/images/:boothId/:imageId', requireIdParams(['boothId', 'imageId']), async (request, response) => {
    const imageBytes = await fetchCoverImage({ context, ...request.params })
    if (!imageBytes) return response.sendStatus(404)
    response.set({ 'Cache-Control': IMAGE_CACHE_CONTROL, 'Access-Control-Allow-Origin': '*' }).type('jpeg').send(imageBytes)
  })

  router.use((error, request, response, next) => {
    logger.error('serving guest data failed', error)
    response.sendStatus(error instanceof URIError ? 400 : 503)
  })

  return router
}
