import { consumeBoothRateLimit } from '#functions/common/rate-limit.js'
import { albumQuerySchema, catalogSearchSchema } from '#shared/schemas/lookup.js'

import { runEnrichmentWorker } from './enrichment-worker.js'
import { findAlbum } from './find-album.js'
import { searchAlbums } from './search-albums.js'

export const LOOKUP_RATE_LIMIT = { name: 'lookups', maxCount: 90, windowMs: 60_000 }

async function searchCatalog ({ context, caller, input }) {
  await consumeBoothRateLimit({ context, boothId: caller.boothId, limit: LOOKUP_RATE_LIMIT })
  return { albums: await searchAlbums({ context, booth: caller.booth, text: input.text }) }
}

async function lookUpAlbum ({ context, caller, input }) {
  await consumeBoothRateLimit({ context, boothId: caller.boothId, limit: LOOKUP_RATE_LIMIT })
  return { album: await findAlbum({ context, booth: caller.booth, query: input }) }
}

export const lookupFunctions = {
  callables: {
    searchCatalog: { access: 'owner', schema: catalogSearchSchema, handler: searchCatalog },
    lookUpAlbum: { access: 'owner', schema: albumQuerySchema, handler: lookUpAlbum }
  },
  scheduledJobs: [runEnrichmentWorker]
}
