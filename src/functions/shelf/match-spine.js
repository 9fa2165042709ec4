// Decides which catalog album a spine names. Spaces are ignored, since recognition loses some and adds others.

import { removeEditionNotes } from '#functions/lookups/name-similarity.js'
import { normalizeName } from '#shared/crate/record-key.js'

import { getSubstringDistance } from './substring-distance.js'

const MAX_ERROR_RATIO = 0.24
const MIN_SELF_TITLED_COVERAGE = 0.8
// A spine often names only the leader: "Prince" for "Prince & The Revolution".
const BAND_SUFFIX_PATTERN = /\s(&|and|with)\s.*|\s(trio|quartet|quintet|sextet|orchestra)$/i

// NFD splits a Hangul syllable into its letters, so one misread stroke is a small error.
function getLetters (text) {
  return normalizeName(text).normalize('NFD').replace(/[^\p{L}\p{N}]/gu, '')
}

/** Returns how many letters of the best of names are in text, or 0 when each of them has too many errors. */
function getMatchedLetterCount ({ names, text }) {
  return Math.max(...names.map(getLetters).map((pattern) => {
    const errorCount = getSubstringDistance({ pattern, text })
    return errorCount <= pattern.length * MAX_ERROR_RATIO ? pattern.length - errorCount : 0
  }))
}

function getAlbumScore ({ album: { artist, title }, text }) {
  const plainTitle = removeEditionNotes(title)
  const artistCount = getMatchedLetterCount({ names: [artist, artist.replace(BAND_SUFFIX_PATTERN, '')], text })
  const titleCount = getMatchedLetterCount({ names: [plainTitle], text })
  if (artistCount === 0 || titleCount === 0) return 0
  // Between equal matches, the title with fewer unread letters wins: "Led Zeppelin II" over "Led Zeppelin III".
  const titleShare = titleCount / getLetters(title).length
  if (!getLetters(plainTitle).includes(getLetters(artist))) return artistCount + titleCount + titleShare
  // A self-titled album's name is on every spine of its artist, so it has to be nearly all of the text.
  return titleCount >= text.length * MIN_SELF_TITLED_COVERAGE || text === getLetters(`${artist} ${plainTitle}`) ? titleCount + titleShare : 0
}

/** Returns the album whose artist and title are both in phrases and explain the most of them, or null. */
export function getSpineAlbum ({ phrases, albums }) {
  const text = getLetters(phrases.join(' '))
  const scores = albums.map((album) => getAlbumScore({ album, text }))
  const bestScore = Math.max(...scores)
  return bestScore > 0 ? albums[scores.indexOf(bestScore)] : null
}
