// How alike two spellings of an artist or a title are, from 0 to 1.

import { distance } from 'fastest-levenshtein'

import { normalizeName } from '#shared/crate/record-key.js'

// Notes that name an edition of the same recording. "Live", "Demo" and "Remixes" name another recording, so they stay.
const EDITION_WORD_PATTERN = new RegExp([
  '\\b(remaster(ed)?|deluxe|expanded|edition|anniversary|reissue|bonus tracks?|mono|stereo|soundtrack|\\d{4} mix|feat|(album|lp) version)\\b',
  'リマスター|エディション|리마스터'
].join('|'), 'i')
const RECORDING_WORD_PATTERN = /\b(live|demos?|remix(es)?|karaoke|instrumentals?)\b|ライ[ブヴ]|라이브/i
const BRACKETED_NOTE_PATTERN = /\s*[([（][^()[\]（）]*[)\]）]/g
const TRAILING_NOTE_PATTERN = / - [^-]*$/

const CREDIT_SEPARATOR_PATTERN = /\s*[,&/;]\s*|\s+(?:and|with|feat\.?|featuring)\s+/i
const ENSEMBLE_PATTERN = /\s+(trio|quartet|quintet|sextet|septet|orchestra|ensemble|group|band|experience)$/i
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x']
const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten']
const OPTIONAL_WORDS = ['a', 'an', 'and', 'of', 'the']
const CANONICAL_WORDS = new Map([
  ['volume', 'vol'],
  ['pt', 'part'],
  ...[ROMAN_NUMERALS, NUMBER_WORDS].flatMap((words) => words.map((word, wordIndex) => [word, String(wordIndex + 1)]))
])

const OTHER_EDITION_SIMILARITY = 0.98
const PARTIAL_CREDIT_SIMILARITY = 0.9

/** Returns "Rumours" for "Rumours (Super Deluxe)", and "Dreams" for "Dreams - 2004 Remaster". */
export function removeEditionNotes (title) {
  const replaceNote = (note) => EDITION_WORD_PATTERN.test(note) && !RECORDING_WORD_PATTERN.test(note) ? '' : note
  return title.replace(BRACKETED_NOTE_PATTERN, replaceNote).replace(TRAILING_NOTE_PATTERN, replaceNote).trim() || title
}

function getWords (name) {
  const words = normalizeName(name).replace(/['’]/g, '').replace(/&/g, ' and ').match(/[\p{L}\p{N}\p{M}]+/gu)
  return words?.map((word) => CANONICAL_WORDS.get(word) ?? word) ?? [name]
}

/** A typo is one wrong, missing or extra letter, or letters in the wrong order. */
function isTypo (firstWord, secondWord) {
  return distance(firstWord, secondWord) <= 1 || [...firstWord].sort().join('') === [...secondWord].sort().join('')
}

function hasOwnWord (name, otherName) {
  return name.words.some((word) => (
    !OPTIONAL_WORDS.includes(word) && !otherName.key.includes(word) && !otherName.words.some((otherWord) => isTypo(word, otherWord))
  ))
}

/** Returns the form of text that getNameSimilarity compares. */
export function parseName (text) {
  const words = getWords(text)
  const key = words.join('')
  return { words, key, digits: key.replace(/\D/g, '') }
}

/** Returns 0 for a similarity below minSimilarity, without the costly comparison of single words. */
export function getNameSimilarity ({ firstName, secondName, minSimilarity = 0 }) {
  if (firstName.key === secondName.key) return 1
  const similarity = 1 - distance(firstName.key, secondName.key) / Math.max(firstName.key.length, secondName.key.length)
  if (similarity < minSimilarity) return 0

  // Edit distance alone would confuse "Led Zeppelin II" with "III", and "Cookin' with the Quintet" with "Workin'".
  const hasOtherNumber = firstName.digits !== secondName.digits
  const hasOtherWord = hasOwnWord(firstName, secondName) || hasOwnWord(secondName, firstName)
  return hasOtherNumber || hasOtherWord ? 0 : similarity
}

function getTextSimilarity (firstText, secondText) {
  return getNameSimilarity({ firstName: parseName(firstText), secondName: parseName(secondText) })
}

/** Returns whether two names have any word in common, which is far less than a match. */
export function hasCommonWord (firstText, secondText) {
  const secondWords = getWords(secondText)
  return getWords(firstText).some((word) => !OPTIONAL_WORDS.includes(word) && secondWords.includes(word))
}

export function getTitleSimilarity (firstTitle, secondTitle) {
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
