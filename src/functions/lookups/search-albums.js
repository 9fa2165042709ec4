// Free-text album search.

import { createProviderError } from '#functions/providers/provider-request.js'
import { getRecordKey } from '#shared/crate/record-key.js'
import { ERROR_CODES } from '#shared/error-codes.js'

import { createFallThrough, getEnabledProviders } from './fall-through.js'
import { parseRecordFields } from './merge-albums.js'
import { removeEditionNotes } from './name-similarity.js'
import { searchStorefronts } from './storefronts.js'

// Discogs is asked only when the group before it has no result, to spare its quota.
const PROVIDER_GROUPS = [['apple', 'deezer'], ['discogs']]

/** Returns the record fields that a list of albums shows, or null when album has no valid name. */
export function getAlbumSummary ({ provider, ids, artist, title, year, coverUrl, url }) {
  return parseRecordFields({ ...ids, artist, title: removeEditionNotes(title), year, coverUrl, sourceLinks: url ? [{ provider, url }] : [] })
}

/** Keeps one row for an album's editions, pressings and providers. Self-titled albums differ only by their year. */
function removeDuplicates (albums) {
  const uniqueAlbums = new Map()
  for (const album of albums) {
    const recordKey = getRecordKey(album)
    const firstYear = uniqueAlbums.get(recordKey)?.year
    const isOtherSelfTitled = album.artist === album.title && album.year && firstYear && album.year !== firstYear
    const key = isOtherSelfTitled ? `${recordKey}\n${album.year}` : recordKey
    if (!uniqueAlbums.has(key)) uniqueAlbums.set(key, album)
  }
  return [...uniqueAlbums.values()]
}

/**
 * Returns Apple Music's albums, then those that only Deezer has, or else those on Discogs.
 * Throws PROVIDER_UNAVAILABLE when there is no result and a provider failed.
 */
export async function searchAlbums ({ context, booth, text, isDiscogsOnly = false, isDiscogsSkipped = false }) {
  const fallThrough = createFallThrough()
  const providers = getEnabledProviders(context).filter((provider) => provider === 'discogs' ? !isDiscogsSkipped : !isDiscogsOnly)
  if (isDiscogsOnly && providers.length === 0) {
    throw createProviderError({ provider: 'discogs', code: ERROR_CODES.PROVIDER_NOT_CONFIGURED, message: 'is not enabled' })
  }

  for (const group of PROVIDER_GROUPS) {
    const results = await Promise.all(group.filter((provider) => providers.includes(provider)).map((provider) => (
      fallThrough.tryProvider(provider, () => searchStorefronts({ provider, booth, text, fetchResults: context.providers[provider].searchAlbums }))
    )))
    const albums = results.flatMap((rows) => rows ?? []).map(getAlbumSummary).filter(Boolean)
    if (albums.length > 0) return removeDuplicates(albums)
  }
  fallThrough.assertAllAnswered()
  return []
}
