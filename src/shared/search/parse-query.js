// Turns a query into terms. A term is one word of the query with every spelling under which it may be found.

import { lruMemoize } from '@reduxjs/toolkit'

import { getHangulAlternatives } from './hangul.js'
import { getRomajiAlternatives } from './romaji.js'
import { normalizeSearchText, removeSpaces } from './search-text.js'

// Bounds the work that a pasted paragraph can cause.
const MAX_QUERY_LENGTH = 120

// Apostrophes, periods and ampersands do not end a word: "What's", "R.E.M.", "R&B".
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'`‘’.&]*/gu
// These occur inside unrelated words all the time: "eno" in "Tenor", "rain" in "Train".
const SHORT_WORD_PATTERN = /^([a-z0-9]{1,5}|[A-Z])$/
const SHORT_ALTERNATIVE_PATTERN = /^([a-z0-9]{1,5}|[A-Z]{1,3})$/

function createSpelling ({ text, isAlternative }) {
  return {
    text,
    isAlternative,
    mustStartWord: (isAlternative ? SHORT_ALTERNATIVE_PATTERN : SHORT_WORD_PATTERN).test(text),
    canSpanWords: text.length > 2,
    wordStart: ` ${text}`,
    lineStart: `\n${text}`,
    wholeLine: `\n${text}\n`
  }
}

function createTerm (word) {
  const texts = new Set([word, ...getHangulAlternatives(word), ...getRomajiAlternatives(word)])
  return { word, spellings: [...texts].map((text) => createSpelling({ text, isAlternative: text !== word })) }
}

/**
 * Returns { terms, phrase }. terms are ordered longest first, since a long term excludes the most records.
 * phrase is all the words as one term, or null when there are fewer than two.
 * The last result is kept, because each visible row asks for it again.
 */
export const parseQuery = lruMemoize((query) => {
  const typedWords = query.slice(0, MAX_QUERY_LENGTH).match(WORD_PATTERN) ?? []
  const words = typedWords.map((word) => removeSpaces(normalizeSearchText(word))).filter(Boolean)
  return {
    terms: [...new Set(words)].sort((first, second) => second.length - first.length).map(createTerm),
    phrase: words.length > 1 ? createTerm(words.join('')) : null
  }
})
