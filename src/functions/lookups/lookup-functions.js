import { albumQuerySchema, catalogSearchSchema } from '#shared/schemas/lookup.js'

import { runEnrichmentWorker } from './enrichment-worker.js'
import { findAlbum } from './find-album.js'
import { consumeLookup } from './lookup-rate-limit.js'
import { searchAlbums } from './search-albums.js'

async function searchCatalog ({ context, caller, input }) {
  await consumeLookup({ context, boothId: caller.boothId })
  return { albums: await searchAlbums({ context, booth: caller.booth, ...input }) }
}

async function lookUpAlbum ({ context, caller, input }) {
  await consumeLookup({ context, boothId: caller.boothId })
  return { album: await findAlbum({ context, booth: caller.booth, query: input }) }
}

export const lookupFunctions = {
  callables: {
    searchCatalog: { access: 'owner', schema: catalogSearchSchema, handler: searchCatalog },
    lookUpAlbum: { access: 'owner', schema: albumQuerySchema, handler: lookUpAlbum }
  },
  scheduledJobs: [runEnrichmentWorker]
}
