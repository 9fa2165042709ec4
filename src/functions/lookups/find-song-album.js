// Finds the album that a song was released on.

import { createFallThrough, getEnabledProviders } from './fall-through.js'
import { getArtistScore, getRankedMatches, MIN_SIMILARITY } from './match-score.js'
import { removeEditionNotes } from './name-similarity.js'
import { getAlbumSummary } from './search-albums.js'
import { searchStorefronts } from './storefronts.js'

const MAX_ALBUM_REQUEST_COUNT = 3
const COLLECTION_TITLE_PATTERN = /\b(greatest hits|best of|essential|anthology|collection)\b|ベスト|베스트/i

function isCollectionTitle (title) {
  return COLLECTION_TITLE_PATTERN.test(title ?? '')
}

/** Prefers the artist's own album to their single or collection. Another artist's compilation is never accepted. */
async function findProviderSongAlbum ({ context, provider, booth, artist, songTitle }) {
  const client = context.providers[provider]
  const songs = await searchStorefronts({
    provider,
    booth,
    text: `${artist} ${songTitle}`,
    fetchResults: async (search) => getRankedMatches({ query: { artist, title: songTitle }, candidates: await client.searchSongs(search) })
  })
  songs.sort((first, second) => isCollectionTitle(first.albumTitle) - isCollectionTitle(second.albumTitle))

  let fallbackAlbum = null
  for (const song of songs.slice(0, MAX_ALBUM_REQUEST_COUNT)) {
    const album = await client.fetchAlbum(song.albumIds)
    if (!album || getArtistScore(song, album) < MIN_SIMILARITY) continue
    if (!album.isSingle && !album.isCompilation && !isCollectionTitle(album.title)) return album
    fallbackAlbum ??= album
  }
  return fallbackAlbum
}

/**
 * Returns `{ artist, title, coverUrl, ...ids }`, or null. It has no year, which findAlbum gives more reliably.
 * Throws PROVIDER_UNAVAILABLE when there is no match and a provider failed.
 */
export async function findSongAlbum ({ context, booth, artist, songTitle }) {
  const fallThrough = createFallThrough()
  for (const provider of getEnabledProviders(context).filter((name) => name !== 'discogs')) {
    const album = await fallThrough.tryProvider(provider, () => findProviderSongAlbum({ context, provider, booth, artist, songTitle }))
    if (album) return getAlbumSummary({ ...album, title: removeEditionNotes(album.title), year: null })
  }
  fallThrough.assertAllAnswered()
  return null
}
