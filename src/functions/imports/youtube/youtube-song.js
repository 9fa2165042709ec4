// Reads the artist, song and album from the snippet of a YouTube playlist item.

import { getExcerpt } from '#functions/imports/import-items.js'

const REASONS_BY_PLACEHOLDER_TITLE = new Map([['Private video', 'privateVideo'], ['Deleted video', 'deletedVideo']])
const GENERATED_DESCRIPTION_PREFIX = 'Provided to YouTube by'
const TOPIC_SUFFIX = ' - Topic'
const CHANNEL_SUFFIX_PATTERN = /\s*(?:VEVO|Official(?: YouTube)?(?: Channel)?)$/i
const BRACKETS_PATTERN = /[([【（][^)\]】）]*[)\]】）]/g
const VIDEO_LABEL_PATTERN = /\b(?:official|video|audio|lyrics?|visuali[sz]er|remaster(?:ed)?|m\/?v|pv|hd|hq|4k)\b|公式|歌詞|가사|뮤직비디오/i
const TRAILING_LABEL_PATTERN = /\s(?:official )?(?:music video|m\/?v)$|\sofficial (?:video|audio)$/i
// Artist「Song」, Artist - Song and Artist 'Song', in the order that they are tried.
const TITLE_PATTERNS = [
  /^(.+?)(?: [-–—])? ?[「『](.+?)[」』]/,
  /^(.+?) [-–—_|/] (.+?)(?: \| .*)?$/,
  /^(.+?) ["“'‘](.+)["”'’]$/
]

/** Returns 'privateVideo' or 'deletedVideo' for the placeholder that stays in a playlist, else null. */
export function getUnavailableReason ({ title, videoOwnerChannelTitle }) {
  return videoOwnerChannelTitle ? null : REASONS_BY_PLACEHOLDER_TITLE.get(title) ?? null
}

/** The second paragraph is "song · artist · other credits", and the third is the album. */
function parseGeneratedDescription ({ title, description }) {
  const [source, credits = '', albumTitle] = description.split(/\n\s*\n/)
  const [, artist] = credits.replace(title, '').split(' · ')
  return source.startsWith(GENERATED_DESCRIPTION_PREFIX) && artist ? { artist, title, albumTitle } : null
}

function parseTopicVideo ({ title, videoOwnerChannelTitle: channelTitle }) {
  return channelTitle.endsWith(TOPIC_SUFFIX) ? { artist: channelTitle.slice(0, -TOPIC_SUFFIX.length), title } : null
}

function parseVideoTitle ({ title: videoTitle, videoOwnerChannelTitle: channelTitle }) {
  const unlabelledTitle = videoTitle.replace(BRACKETS_PATTERN, (text) => VIDEO_LABEL_PATTERN.test(text) ? ' ' : text)
  const text = getExcerpt(unlabelledTitle).replace(TRAILING_LABEL_PATTERN, '')
  const [, artist, title] = TITLE_PATTERNS.map((pattern) => text.match(pattern)).find(Boolean) ?? []
  if (artist) return { artist, title, isOrderUncertain: true }
  return { artist: channelTitle.replace(CHANNEL_SUFFIX_PATTERN, ''), title: text || videoTitle }
}

/**
 * Returns `{ artist, title, albumTitle, isOrderUncertain }`. albumTitle is null unless YouTube names the album.
 * isOrderUncertain marks names that were split from a free-form title, which may be "song - artist".
 */
export function parseYoutubeSong (video) {
  const { artist, title, albumTitle, isOrderUncertain = false } = parseGeneratedDescription(video) ?? parseTopicVideo(video) ?? parseVideoTitle(video)
  return { artist: getExcerpt(artist), title: getExcerpt(title), albumTitle: getExcerpt(albumTitle) || null, isOrderUncertain }
}
