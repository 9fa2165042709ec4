import { albumQuerySchema, catalogSearchSchema } from '#shared/schemas/lookup.js'

import { runScheduledLookups } from './enrichment-worker.js'
import { createFallThrough } from './fall-through.js'
import { findAlbum } from './find-album.js'
import { consumeLookup } from './lookup-rate-limit.js'
import { fetchSearchPage } from './search-albums.js'

async function searchCatalog ({ context, caller, input }) {
  await consumeLookup({ context, boothId: caller.boothId })
  return fetchSearchPage({ context, booth: caller.booth, ...input })
}

async function lookUpAlbum ({ context, caller, input }) {
  await consumeLookup({ context, boothId: caller.boothId })
  const fallThrough = createFallThrough()
  const album = await findAlbum({ context, booth: caller.booth, query: input, fallThrough })
  return { album, isComplete: !fallThrough.hasFailure() }
}

export const lookupFunctions = {
  callables: {
    searchCatalog: { access: 'owner', schema: catalogSearchSchema, handler: searchCatalog },
    lookUpAlbum: { access: 'owner', schema: albumQuerySchema, handler: lookUpAlbum }
  },
  scheduledJobs: [runScheduledLookups]
}
