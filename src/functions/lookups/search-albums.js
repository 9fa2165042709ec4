// Free-text album search. A cursor, `{ provider, pageIndex, storefront? }`, names one page of one provider's results.

import { createProviderError } from '#functions/providers/provider-request.js'
import { getUniqueAlbums } from '#shared/crate/unique-albums.js'
import { ERROR_CODES } from '#shared/error-codes.js'
import { MAX_SEARCH_PAGE_COUNT } from '#shared/schemas/lookup.js'

import { createFallThrough, getEnabledProviders } from './fall-through.js'
import { parseRecordFields } from './merge-albums.js'
import { removeEditionNotes } from './name-similarity.js'
import { getSearchStorefronts } from './storefronts.js'

// Discogs is asked only when the group before it has no result, to spare its quota.
const PROVIDER_GROUPS = [['apple', 'deezer'], ['discogs']]

/** Returns the record fields that a list of albums shows, or null when album has no valid name. */
export function getAlbumSummary ({ provider, ids, artist, title, year, coverUrl, url }) {
  return parseRecordFields({ ...ids, artist, title: removeEditionNotes(title), year, coverUrl, sourceLinks: url ? [{ provider, url }] : [] })
}

/** Returns `{ albums, nextCursors }`. The first page chooses the storefront, and its cursor keeps the later ones there. */
async function fetchProviderPage ({ context, booth, text, cursor: { provider, pageIndex, storefront: cursorStorefront } }) {
  for (const storefront of cursorStorefront ? [cursorStorefront] : getSearchStorefronts({ provider, booth, text })) {
    const { albums, hasMore } = await context.providers[provider].searchAlbums({ text, storefront, pageIndex })
    if (albums.length === 0) continue
    const hasNextPage = hasMore && pageIndex + 1 < MAX_SEARCH_PAGE_COUNT
    return { albums, nextCursors: hasNextPage ? [{ provider, pageIndex: pageIndex + 1, storefront }] : [] }
  }
  return { albums: [], nextCursors: [] }
}

/** The cursor of a provider that fails is returned again, so that the next request retries its page. */
async function fetchPages ({ context, booth, text, cursors, fallThrough }) {
  const pages = await Promise.all(cursors.map(async (cursor) => (
    await fallThrough.tryProvider(cursor.provider, () => fetchProviderPage({ context, booth, text, cursor })) ?? { albums: [], nextCursors: [cursor] }
  )))
  return {
    albums: getUniqueAlbums(pages.flatMap((page) => page.albums).map(getAlbumSummary).filter(Boolean)),
    nextCursors: pages.flatMap((page) => page.nextCursors)
  }
}

function getFirstCursorGroups ({ context, isDiscogsOnly, isDiscogsSkipped }) {
  const providers = getEnabledProviders(context).filter((provider) => provider === 'discogs' ? !isDiscogsSkipped : !isDiscogsOnly)
  if (isDiscogsOnly && providers.length === 0) {
    throw createProviderError({ provider: 'discogs', code: ERROR_CODES.PROVIDER_NOT_CONFIGURED, message: 'is not enabled' })
  }
  return PROVIDER_GROUPS.map((group) => group.filter((provider) => providers.includes(provider)).map((provider) => ({ provider, pageIndex: 0 })))
}

/**
 * Returns `{ albums, nextCursors }`: Apple Music's albums, then those that only Deezer has, or else those on Discogs.
 * cursors is the previous page's nextCursors. Throws PROVIDER_UNAVAILABLE when there is no result and a provider failed.
 */
export async function fetchSearchPage ({ context, booth, text, cursors = null, isDiscogsOnly = false, isDiscogsSkipped = false }) {
  const fallThrough = createFallThrough()
  const cursorGroups = cursors ? [cursors] : getFirstCursorGroups({ context, isDiscogsOnly, isDiscogsSkipped })
  for (const cursorGroup of cursorGroups) {
    const page = await fetchPages({ context, booth, text, cursors: cursorGroup, fallThrough })
    if (page.albums.length > 0) return page
  }
  fallThrough.assertAllAnswered()
  return { albums: [], nextCursors: [] }
}

/** Returns the albums of the first page. */
export async function searchAlbums (search) {
  const { albums } = await fetchSearchPage(search)
  return albums
}
