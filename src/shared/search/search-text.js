// Normalizes text for search: case, accents, punctuation, character width and script.

import { detachInitials, getHangulInitials, splitCompoundJamo } from './hangul.js'
import { romanizeKana, simplifyRomaji } from './romaji.js'

// Letters that NFD does not decompose.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', þ: 'th', ł: 'l', ı: 'i', ς: 'σ' }
const PUNCTUATION_REPLACEMENTS = { "'": '', '`': '', '‘': '', '’': '', ʼ: '', '&': ' and ' }

const NON_ASCII_PATTERN = /[^\n -~]/
const HANGUL_PATTERN = /[\u1100-\u11ff]/
// Everything but the characters that are common and already normal: ASCII letters and digits, jamo and kanji.
const UNCOMMON_CHARACTER_PATTERN = /[^a-zA-Z0-9 \nㄱ-ㅎ\u1100-\u11ff\u4e00-\u9fff]/gu

function normalizeCharacter (character) {
  const replacement = PUNCTUATION_REPLACEMENTS[character] ?? PLAIN_LETTERS[character]
  if (replacement !== undefined) return replacement
  if (/[\p{M}ー]/u.test(character)) return ''
  return /[\p{L}\p{N}]/u.test(character) ? character : ' '
}

function normalizeScripts (text) {
  const lowercaseText = splitCompoundJamo(text).normalize('NFKC').toLowerCase()
  return detachInitials(splitCompoundJamo(romanizeKana(lowercaseText).normalize('NFD')))
}

/** Returns text as words of unaccented lowercase letters, jamo and uppercase romaji. Line breaks are kept. */
export function normalizeSearchText (text) {
  const decomposedText = NON_ASCII_PATTERN.test(text) ? normalizeScripts(text) : text.toLowerCase()
  return decomposedText.replace(UNCOMMON_CHARACTER_PATTERN, normalizeCharacter)
}

export function removeSpaces (text) {
  return text.split(' ').join('')
}

/**
 * Returns the searchable form of lines, with their Hangul initials and simplified romaji as further lines.
 * `spaced` has a space on both sides of every word; `compact` has none. Both have a line break around every line.
 */
export function createSearchText (lines) {
  const text = normalizeSearchText(`\n ${lines.join(' \n ')} \n`)
  const initials = HANGUL_PATTERN.test(text) ? getHangulInitials(text) : ''
  const simplifiedText = simplifyRomaji(text)
  const spaced = [text, initials, simplifiedText === text ? '' : simplifiedText].join('')
  return { spaced, compact: removeSpaces(spaced) }
}
