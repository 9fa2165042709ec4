// Looks each spine up in the catalogs.

import pLimit from 'p-limit'

import { searchAlbums } from '#functions/lookups/search-albums.js'
import { isProviderError } from '#functions/providers/provider-request.js'

import { getSpineAlbum } from './match-spine.js'
import { getCatalogQueries } from './spine-text.js'

const SEARCH_CONCURRENCY = 4
// A slow provider holds every search for its full timeout. Searches that would start later than this are left out.
const SEARCH_TIMEOUT_MS = 40_000

async function findSpineAlbum ({ context, booth, phrases, deadlineMs }) {
  let isSearchIncomplete = false
  for (const [queryIndex, text] of getCatalogQueries(phrases).entries()) {
    if (context.getNowMs() > deadlineMs) return { album: null, isSearchIncomplete: true }
    try {
      const albums = await searchAlbums({ context, booth, text, isDiscogsSkipped: queryIndex > 0 })
      const album = getSpineAlbum({ phrases, albums })
      if (album) return { album, isSearchIncomplete: false }
    } catch (error) {
      if (!isProviderError(error)) throw error
      isSearchIncomplete = true
    }
  }
  return { album: null, isSearchIncomplete }
}

/** Returns spines with `album`, record fields or null, and `isSearchIncomplete`, true when a provider fault may hide one. */
export function findCandidates ({ context, booth, spines }) {
  const limitConcurrency = pLimit(SEARCH_CONCURRENCY)
  const deadlineMs = context.getNowMs() + SEARCH_TIMEOUT_MS
  return Promise.all(spines.map((spine) => limitConcurrency(async () => (
    { ...spine, ...await findSpineAlbum({ context, booth, phrases: spine.phrases, deadlineMs }) }
  ))))
}
