// How alike two spellings of an artist or a title are, from 0 to 1.

import { distance } from 'fastest-levenshtein'

import { normalizeName } from '#shared/crate/record-key.js'

// Notes that name an edition of the same recording. "Live", "Demo" and "Remixes" name another recording, so they stay.
const EDITION_WORD_PATTERN = new RegExp([
  '\\b(remaster(ed)?|deluxe|expanded|edition|anniversary|reissue|bonus tracks?|mono|stereo|soundtrack|\\d{4} mix|feat|(album|lp) version)\\b',
  'リマスター|エディション|리마스터'
].join('|'), 'i')
const RECORDING_WORD_PATTERN = /\b(live|demos?|remix(es)?|karaoke|instrumentals?)\b|ライ[ブヴ]|라이브/i
const TITLE_NOTE_PATTERN = /\s*[([（][^()[\]（）]*[)\]）]|\s+-\s+[^-()[\]]*$/g

const CREDIT_SEPARATOR_PATTERN = /\s*[,&/;]\s*|\s+(?:and|with|feat\.?|featuring)\s+/i
const ENSEMBLE_PATTERN = /\s+(trio|quartet|quintet|sextet|septet|orchestra|ensemble|group|band|experience)$/i
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x']
const CANONICAL_WORDS = new Map([
  ['volume', 'vol'],
  ['pt', 'part'],
  ...ROMAN_NUMERALS.map((numeral, numeralIndex) => [numeral, String(numeralIndex + 1)])
])

const OTHER_EDITION_SIMILARITY = 0.98
const PARTIAL_CREDIT_SIMILARITY = 0.9

/** Returns "Rumours" for "Rumours (Super Deluxe)", and "Dreams" for "Dreams - 2004 Remaster". */
export function removeEditionNotes (title) {
  const isEditionNote = (note) => EDITION_WORD_PATTERN.test(note) && !RECORDING_WORD_PATTERN.test(note)
  return title.replace(TITLE_NOTE_PATTERN, (note) => isEditionNote(note) ? '' : note).trim() || title
}

function getWords (name) {
  const words = normalizeName(name).replace(/['’]/g, '').replace(/&/g, ' and ').match(/[\p{L}\p{N}\p{M}]+/gu)
  return words?.map((word) => CANONICAL_WORDS.get(word) ?? word) ?? [name]
}

function getTextSimilarity (firstText, secondText) {
  const [firstKey, secondKey] = [firstText, secondText].map((text) => getWords(text).join(''))
  if (firstKey === secondKey) return 1
  // "Led Zeppelin II" and "Led Zeppelin III" are one letter apart, and that letter is no typo.
  if (firstKey.replace(/\D/g, '') !== secondKey.replace(/\D/g, '')) return 0
  return 1 - distance(firstKey, secondKey) / Math.max(firstKey.length, secondKey.length)
}

export function getTitleSimilarity (firstTitle, secondTitle) {
  if (RECORDING_WORD_PATTERN.test(firstTitle) !== RECORDING_WORD_PATTERN.test(secondTitle)) return 0
  return Math.max(
    getTextSimilarity(firstTitle, secondTitle),
    getTextSimilarity(removeEditionNotes(firstTitle), removeEditionNotes(secondTitle)) * OTHER_EDITION_SIMILARITY
  )
}

function getCreditKeys (artist) {
  return artist.split(CREDIT_SEPARATOR_PATTERN).map((credit) => getWords(credit.replace(ENSEMBLE_PATTERN, '')).join(''))
}

/** Accepts "Davis, Miles" for "Miles Davis", "Bill Evans" for "Bill Evans Trio", and one artist of a joint credit. */
export function getArtistSimilarity (firstArtist, secondArtist) {
  const artists = [firstArtist, secondArtist]
  const [firstSortedWords, secondSortedWords] = artists.map((artist) => getWords(artist).sort().join(' '))
  if (firstSortedWords === secondSortedWords) return 1

  const [shorterCredit, longerCredit] = artists.map(getCreditKeys).sort((first, second) => first.length - second.length)
  const isPartialCredit = shorterCredit.every((key) => longerCredit.includes(key))
  return Math.max(getTextSimilarity(firstArtist, secondArtist), isPartialCredit ? PARTIAL_CREDIT_SIMILARITY : 0)
}
