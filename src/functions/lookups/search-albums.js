// Free-text album search.

import { getRecordKey } from '#shared/crate/record-key.js'

import { createFallThrough, getEnabledProviders } from './fall-through.js'
import { parseRecordFields } from './merge-albums.js'
import { searchStorefronts } from './storefronts.js'

/** Returns the record fields that a list of albums shows, or null when album has no valid name. */
export function getAlbumSummary ({ provider, ids, artist, title, year, coverUrl, url }) {
  return parseRecordFields({ ...ids, artist, title, year, coverUrl, sourceLinks: url ? [{ provider, url }] : [] })
}

/** A later provider's row for the same album is dropped. Self-titled albums differ only by year, which Deezer omits. */
function removeDuplicates (albums) {
  const keys = albums.map(getRecordKey)
  return albums.filter((album, albumIndex) => !albums.slice(0, albumIndex).some((earlierAlbum, earlierIndex) => (
    keys[earlierIndex] === keys[albumIndex] && (!album.year || album.year === earlierAlbum.year)
  )))
}

/**
 * Returns Apple Music's albums, then those that only Deezer has. Discogs is asked only when both have none, to spare
 * its quota. Throws PROVIDER_UNAVAILABLE when there is no result and a provider failed.
 */
export async function searchAlbums ({ context, booth, text }) {
  const fallThrough = createFallThrough()

  async function searchProviders (providers) {
    const enabledProviders = getEnabledProviders(context).filter((provider) => providers.includes(provider))
    const results = await Promise.all(enabledProviders.map((provider) => fallThrough.tryProvider(provider, () => (
      searchStorefronts({ provider, booth, text, fetchResults: context.providers[provider].searchAlbums })
    ))))
    return results.flatMap((albums) => albums ?? [])
  }

  const digitalAlbums = await searchProviders(['apple', 'deezer'])
  const albums = digitalAlbums.length > 0 ? digitalAlbums : await searchProviders(['discogs'])
  if (albums.length === 0) fallThrough.assertAllAnswered()
  return removeDuplicates(albums).map(getAlbumSummary).filter(Boolean)
}
