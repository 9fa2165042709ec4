import fc from 'fast-check'
import { expect, test } from 'vitest'

import { getErrorCode } from '#shared/error-codes.js'
import { formatYoutubePlaylistLink, parsePlaylistLink } from '#shared/imports/playlist-link.js'

const RUN_OPTIONS = { seed: 4, numRuns: 300 }

/** Returns the playlistId, or the code of the refusal. */
function getOutcome ({ kind, link }) {
  try {
    return parsePlaylistLink({ kind, link }).playlistId
  } catch (error) {
    return getErrorCode(error)
  }
}

test.each([
  ['https://music.apple.com/kr/playlist/%EC%9E%AC%EC%A6%88/pl.f475b81e?l=en', 'kr', 'pl.f475b81e'],
  ['https://music.apple.com/JP/playlist/シティ・ポップ/pl.u-8aAV-Zl', 'jp', 'pl.u-8aAV-Zl'],
  ['music.apple.com/playlist/pl.f475b81e', 'us', 'pl.f475b81e'],
  ['https://embed.music.apple.com/gb/playlist/pl.ease/pl.f475b81e', 'gb', 'pl.f475b81e'],
  ['https://itunes.apple.com/us/playlist/jazz/idpl.f475b81e', 'us', 'pl.f475b81e'],
  ['Listen to this: https://music.apple.com/us/playlist/jazz/pl.f475b81e.', 'us', 'pl.f475b81e']
])('reads the Apple Music link %s', (link, storefront, playlistId) => {
  expect(parsePlaylistLink({ kind: 'apple', link })).toEqual({ storefront, playlistId })
})

test.each([
  ['https://music.youtube.com/playlist?list=PLa-b_9&si=abc', 'PLa-b_9'],
  ['https://www.youtube.com/watch?v=abc&list=PLabc&index=3', 'PLabc'],
  ['m.youtube.com/playlist?list=OLAK5uy_abc', 'OLAK5uy_abc'],
  ['https://youtu.be/abc?list=RDCLAK5uy_abc', 'RDCLAK5uy_abc'],
  ['https://music.youtube.com/browse/VLPLabc', 'PLabc'],
  ['https://music.youtube.com/playlist?list=VLPLabc', 'PLabc'],
  ['https://www.youtube-nocookie.com/embed/videoseries?list=PLabc', 'PLabc'],
  ['금요일 밤\nhttps://youtube.com/playlist?list=PLabc 들어봐', 'PLabc']
])('reads the YouTube link %s', (link, playlistId) => {
  expect(parsePlaylistLink({ kind: 'youtube', link })).toEqual({ playlistId })
})

test.each([
  ['apple', 'https://music.apple.com/us/album/aja/1440826371', 'INVALID_PLAYLIST_LINK'],
  ['apple', 'https://music.youtube.com/playlist?list=PLabc', 'INVALID_PLAYLIST_LINK'],
  ['apple', 'https://music.apple.com/library/playlist/p.abc', 'UNSUPPORTED_PLAYLIST'],
  ['youtube', 'https://www.youtube.com/watch?v=abc', 'INVALID_PLAYLIST_LINK'],
  ['youtube', 'https://notyoutube.com/playlist?list=PLabc', 'INVALID_PLAYLIST_LINK'],
  ['youtube', 'https://music.youtube.com/playlist?list=LM', 'UNSUPPORTED_PLAYLIST'],
  ['youtube', 'https://music.youtube.com/browse/MPREb_abc', 'UNSUPPORTED_PLAYLIST']
])('refuses as %s the link %s with %s', (kind, link, code) => {
  expect(getOutcome({ kind, link })).toBe(code)
})

test('a formatted link gives back its playlistId, whatever parameters follow', () => {
  fc.assert(fc.property(fc.stringMatching(/^PL[\w-]{1,40}$/), fc.webQueryParameters(), (playlistId, query) => {
    expect(getOutcome({ kind: 'youtube', link: `${formatYoutubePlaylistLink(playlistId)}&${query}` })).toBe(playlistId)
  }), RUN_OPTIONS)
})

test.each([
  ['apple', 'music.apple.com/us/playlist/pl.'],
  ['youtube', 'youtube.com/playlist?list=']
])('any %s link gives an id with no URL syntax in it, or a coded refusal', (kind, prefix) => {
  fc.assert(fc.property(fc.string(), (suffix) => {
    expect(getOutcome({ kind, link: prefix + suffix })).toMatch(/^(?!UNKNOWN$)(pl\.)?[\w-]+$/)
  }), RUN_OPTIONS)
})
