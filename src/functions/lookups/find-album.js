// Looks an album up. Each provider adds something (Apple Music previews, Deezer BPM, Discogs sides), and the lookup
// order decides whose value a field takes.

import { getRecordKey } from '#shared/crate/record-key.js'

import { fetchAlbumDetails } from './album-details.js'
import { createFallThrough, getEnabledProviders } from './fall-through.js'
import { mergeAlbums } from './merge-albums.js'
import { removeEditionNotes } from './name-similarity.js'
import { findProviderAlbum } from './provider-album.js'

/** An owner who picked a Deezer search result gets that edition's cover. */
function getProviderOrder ({ context, query }) {
  const providers = getEnabledProviders(context)
  const isDeezerPicked = query.deezerAlbumId && !query.appleAlbumId && providers.includes('deezer')
  return isDeezerPicked ? [...new Set(['deezer', ...providers])] : providers
}

async function findProviderAlbums ({ context, booth, query, providers, fallThrough }) {
  const results = await Promise.all(providers.map((provider) => (
    fallThrough.tryProvider(provider, () => findProviderAlbum({ context, provider, booth, query }))
  )))
  const albums = results.filter(Boolean)
  return Promise.all(albums.map(async (album) => (
    { ...album, ...await fallThrough.tryProvider(album.provider, () => fetchAlbumDetails({ context, album, albums })) }
  )))
}

/** One provider's match supplies the names for the others when query has only a barcode, a typo or "비틀즈". */
function getFollowUpQuery ({ query, album }) {
  const { artist, title } = album.internationalNames ?? album
  const followUpQuery = { artist, title: removeEditionNotes(title), artistAliases: album.artistAliases, titleAliases: album.titleAliases }
  const isRepeat = query.artist && query.title && getRecordKey(query) === getRecordKey(followUpQuery)
  return isRepeat ? null : { ...followUpQuery, year: album.year }
}

/**
 * Asks all providers in parallel. query has any of artist with title, year, barcode (13 digits) and the providers' ids.
 * Returns record fields, or null when no provider has a good match. Throws PROVIDER_UNAVAILABLE when there is no match
 * and a provider failed. A caller passes fallThrough to learn whether a match lacks a provider's answer.
 */
export async function findAlbum ({ context, booth, query, fallThrough = createFallThrough() }) {
  const providers = getProviderOrder({ context, query })
  const albums = await findProviderAlbums({ context, booth, query, providers, fallThrough })
  if (albums.length === 0) {
    fallThrough.assertAllAnswered()
    return null
  }

  const followUpQuery = getFollowUpQuery({ query, album: albums[0] })
  if (followUpQuery) {
    const remainingProviders = providers.filter((provider) => !albums.some((album) => album.provider === provider))
    albums.push(...await findProviderAlbums({ context, booth, query: followUpQuery, providers: remainingProviders, fallThrough }))
  }

  albums.sort((first, second) => providers.indexOf(first.provider) - providers.indexOf(second.provider))
  return mergeAlbums({ albums, query })
}

/** Like findAlbum, but with the fewest requests: it stops at the first provider that has a match, and fetches no details. */
export async function findFirstAlbum ({ context, booth, query, fallThrough = createFallThrough(), isDiscogsSkipped = false }) {
  const providers = getProviderOrder({ context, query }).filter((provider) => provider !== 'discogs' || !isDiscogsSkipped)
  for (const provider of providers) {
    const album = await fallThrough.tryProvider(provider, () => findProviderAlbum({ context, provider, booth, query }))
    if (album) return mergeAlbums({ albums: [album], query })
  }
  fallThrough.assertAllAnswered()
  return null
}
