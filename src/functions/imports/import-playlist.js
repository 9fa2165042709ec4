// Imports an Apple Music or YouTube Music playlist as records and a set.

import { createHash } from 'node:crypto'

import { fetchDocument } from '#functions/common/documents.js'
import { consumeBoothRateLimit } from '#functions/common/rate-limit.js'
import { assertCanCreateSet } from '#functions/crate/save-set.js'
import { removeEditionNotes } from '#functions/lookups/name-similarity.js'
import { getBoothPath } from '#shared/documents/paths.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { parsePlaylistLink } from '#shared/imports/playlist-link.js'
import { recordFieldsSchema } from '#shared/schemas/record.js'
import { TEXT_LIMITS } from '#shared/text/text-limits.js'

import { assertAppleImportAvailable } from './apple-import-usage.js'
import { createRecordItem, createSkippedItem, createSongItem, getExcerpt } from './import-items.js'
import { startImport } from './import-lifecycle.js'
import { fetchOwnPlaylists, fetchYoutubePlaylist } from './youtube/youtube-client.js'
import { getUnavailableReason, parseYoutubeSong } from './youtube/youtube-song.js'

const PLAYLIST_LISTING_RATE_LIMIT = { name: 'playlistListings', maxCount: 60, windowMs: 60 * 60 * 1000 }
const DEFAULT_SET_NAMES = { apple: 'Apple Music', youtube: 'YouTube Music' }

// Apple names each song's album, so its items need no matching.
function createAppleItem ({ song, storefront, number }) {
  const { success, data: record } = recordFieldsSchema.safeParse({
    artist: song.albumArtist,
    title: removeEditionNotes(song.albumTitle ?? ''),
    coverUrl: song.coverUrl,
    appleAlbumId: song.appleAlbumId,
    appleStorefront: storefront
  })
  if (success) return createRecordItem({ number, record })
  return createSkippedItem({ number, reason: 'noAlbum', artist: getExcerpt(song.artist), title: getExcerpt(song.title) })
}

function createYoutubeItem ({ video, number }) {
  const reason = getUnavailableReason(video)
  return reason ? createSkippedItem({ number, reason }) : createSongItem({ number, song: parseYoutubeSong(video) })
}

async function fetchPlaylistItems ({ context, kind, storefront, playlistId, accessToken }) {
  if (kind === 'apple') {
    const { name, songs } = await context.providers.apple.fetchPlaylist({ storefront, playlistId })
    return { name, items: songs.map((song, index) => createAppleItem({ song, storefront, number: index + 1 })) }
  }
  const { name, videos } = await fetchYoutubePlaylist({ settings: context.providers.getSettings(), playlistId, accessToken })
  return { name, items: videos.map((video, index) => createYoutubeItem({ video, number: index + 1 })) }
}

/** A playlist always fills the same set, so a second import adds no set. A deleted set gets a successor. */
async function fetchPlaylistSetId ({ context, boothId, kind, playlistId }) {
  const playlistHash = createHash('sha256').update(playlistId).digest('base64url')
  for (let generation = 1; ; generation++) {
    const setId = `${kind}-${playlistHash}-${generation}`
    const set = await fetchDocument(context.firestore, context.firestore.doc(getBoothPath(boothId, 'sets', setId)))
    if (!set) await assertCanCreateSet({ context, boothId })
    if (!set?.isDeleted) return setId
  }
}

/** The playlist is read during the call, so accessToken is never stored and a refused link uses up nothing. */
export function importPlaylist ({ target, booth, input: { kind, link, accessToken } }) {
  const { context, boothId } = target
  const { storefront, playlistId } = parsePlaylistLink({ kind, link })

  async function fetchContent () {
    if (kind === 'apple') await assertAppleImportAvailable({ target, booth })
    const setId = await fetchPlaylistSetId({ context, boothId, kind, playlistId })
    const { name, items } = await fetchPlaylistItems({ context, kind, storefront, playlistId, accessToken })
    if (items.length === 0) throw createCodedError({ code: ERROR_CODES.PLAYLIST_EMPTY, message: `playlistId=${playlistId} has no items` })
    return { name: getExcerpt(name, TEXT_LIMITS.setName).trim() || DEFAULT_SET_NAMES[kind], setId, items }
  }

  return startImport({ target, booth, kind, fetchContent })
}

export async function fetchYoutubePlaylists ({ context, caller, input: { accessToken } }) {
  await consumeBoothRateLimit({ context, boothId: caller.boothId, limit: PLAYLIST_LISTING_RATE_LIMIT })
  return { playlists: await fetchOwnPlaylists({ settings: context.providers.getSettings(), accessToken }) }
}
