// Reads a playlist's id from a pasted link. The link may lack its scheme, or sit inside a shared message.

import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

const APPLE_LINK_PATTERN = /(?:^|[^\w.-])(?:[\w-]+\.)?(?:music|itunes)\.apple\.com(\/\S*)/i
const APPLE_PLAYLIST_PATH_PATTERN = /^(?:\/([a-z]{2}))?\/playlist\/(?:[^/?#]*\/)?(?:id)?(pl\.[\w-]{1,100})/i
const DEFAULT_STOREFRONT = 'us'

const YOUTUBE_LINK_PATTERN = /(?:^|[^\w.-])(?:[\w-]+\.)?(?:youtube(?:-nocookie)?\.com|youtu\.be)(\/\S*)/i
const YOUTUBE_ID_PATTERN = /(?:[?&]list=|^\/browse\/(?=VL|MPREb_))(?:VL)?([\w-]{2,100})/
// Liked music, liked videos, Watch later and album pages, which the API does not serve as playlists.
const UNSUPPORTED_YOUTUBE_ID_PATTERN = /^(?:LM|LL|WL|MPREb_.*)$/

function createLinkError ({ code, link }) {
  return createCodedError({ code, message: `link=${JSON.stringify(link)} does not identify a readable playlist` })
}

function parseAppleLink (link) {
  const [, path = ''] = link.match(APPLE_LINK_PATTERN) ?? []
  if (path.includes('/library/playlist/')) throw createLinkError({ code: ERROR_CODES.UNSUPPORTED_PLAYLIST, link })

  const [, storefront = DEFAULT_STOREFRONT, playlistId] = path.match(APPLE_PLAYLIST_PATH_PATTERN) ?? []
  if (!playlistId) throw createLinkError({ code: ERROR_CODES.INVALID_PLAYLIST_LINK, link })
  return { storefront: storefront.toLowerCase(), playlistId }
}

function parseYoutubeLink (link) {
  const [, path = ''] = link.match(YOUTUBE_LINK_PATTERN) ?? []
  const [, playlistId] = path.match(YOUTUBE_ID_PATTERN) ?? []
  if (!playlistId) throw createLinkError({ code: ERROR_CODES.INVALID_PLAYLIST_LINK, link })
  if (UNSUPPORTED_YOUTUBE_ID_PATTERN.test(playlistId)) throw createLinkError({ code: ERROR_CODES.UNSUPPORTED_PLAYLIST, link })
  return { playlistId }
}

/**
 * Returns `{ playlistId }`, with `storefront` for kind 'apple'.
 * Throws INVALID_PLAYLIST_LINK, or UNSUPPORTED_PLAYLIST for a list that the provider's API does not serve.
 */
export function parsePlaylistLink ({ kind, link }) {
  return kind === 'apple' ? parseAppleLink(link) : parseYoutubeLink(link)
}

export function formatYoutubePlaylistLink (playlistId) {
  return `https://music.youtube.com/playlist?list=${playlistId}`
}
