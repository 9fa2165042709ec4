// Finds the album of each playlist song. A song stays unmatched unless a catalog confirms its album.

import { createFallThrough, getEnabledProviders } from '#functions/lookups/fall-through.js'
import { findSongAlbum } from '#functions/lookups/find-song-album.js'
import { removeEditionNotes } from '#functions/lookups/name-similarity.js'
import { findProviderAlbum } from '#functions/lookups/provider-album.js'
import { getAlbumSummary } from '#functions/lookups/search-albums.js'
import { isProviderError } from '#functions/providers/provider-request.js'

// YouTube also names singles and compilations, so the first catalog must list the name as an album of the song's artist.
async function findNamedAlbum ({ context, booth, artist, albumTitle }) {
  const [provider] = getEnabledProviders(context)
  if (!albumTitle || !provider) return null
  const query = { artist, title: albumTitle }
  const album = await createFallThrough().tryProvider(provider, () => findProviderAlbum({ context, provider, booth, query }))
  if (!album || album.isSingle) return null
  return getAlbumSummary({ ...album, title: removeEditionNotes(album.title), year: null })
}

async function findItemAlbum ({ context, booth, item: { artist, title, song } }) {
  if (!artist || !title) return null
  const album = await findNamedAlbum({ context, booth, artist, albumTitle: song.albumTitle }) ??
    await findSongAlbum({ context, booth, artist, songTitle: title })
  if (album || !song.isOrderUncertain) return album
  return findSongAlbum({ context, booth, artist: title, songTitle: artist })
}

async function matchSong ({ context, booth, item }) {
  try {
    const fields = await findItemAlbum({ context, booth, item })
    return fields ? { ...item, fields } : { ...item, status: 'unmatched' }
  } catch (error) {
    if (!isProviderError(error)) throw error
    return { ...item, status: 'lookupFailed' }
  }
}

/** Returns items, each with `fields` or with the status 'unmatched' or 'lookupFailed'. */
export function matchSongs ({ context, booth, items }) {
  // The background clients pace these requests, and leave quota for scans and searches.
  const backgroundContext = { ...context, providers: context.providers.background }
  return Promise.all(items.map((item) => item.fields ? item : matchSong({ context: backgroundContext, booth, item })))
}
