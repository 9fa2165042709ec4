// Measures and normalizes text that a user typed.

import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme'

import { MAX_BYTES_PER_GRAPHEME } from './text-limits.js'

// Control characters other than whitespace, and the bidirectional controls that would reorder adjacent text.
const NON_PRINTING_PATTERN = /(?!\s)\p{Cc}|[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu
// No script needs more than four marks on one letter; a longer stack draws over the rows around it.
const EXCESS_MARKS_PATTERN = /(\p{M}{4})\p{M}+/gu

const textEncoder = new TextEncoder()

/** Returns text as one trimmed NFC line without control characters. */
export function normalizeUserText (text) {
  return text
    .replace(NON_PRINTING_PATTERN, '')
    .normalize('NFC')
    .replace(EXCESS_MARKS_PATTERN, '$1')
    .replace(/\s+/g, ' ')
    .trim()
}

export function getGraphemeCount (text) {
  return countGraphemes(text)
}

export function isWithinTextLimit ({ text, maxLength }) {
  if (text.length <= maxLength) return true
  return textEncoder.encode(text).length <= maxLength * MAX_BYTES_PER_GRAPHEME && countGraphemes(text) <= maxLength
}

/** Returns the first maxLength graphemes of text. */
export function truncateText ({ text, maxLength }) {
  return text.length <= maxLength ? text : [...splitGraphemes(text)].slice(0, maxLength).join('')
}
