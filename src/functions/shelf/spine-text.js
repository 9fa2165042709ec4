// Turns the lines read from a spine into its name, and into catalog queries that survive misread letters and lost spaces.

import { TEXT_LIMITS } from '#shared/text/text-limits.js'

const PREFIX_LENGTH = 5

// A catalog number has five or more digits, or is all of its line; "Live 1975" has neither.
const CATALOG_NUMBER_PATTERN = /\b[A-Z]{1,4}[ -]?\d{5,}\b|^[A-Z]{1,3}[ -]?\d{3,}$/g
const FORMAT_LINE_PATTERN = /^(stereo|mono)$/i
const SEPARATOR_PATTERN = /\s[-–/.]|[-–/]\s|[·•|_]|(?<=\P{ASCII})\/(?=\P{ASCII})/u
const EDGE_PUNCTUATION_PATTERN = /^[^\p{L}\p{N}(]+|[^\p{L}\p{N}!?')]+$/gu
const NAME_PATTERN = /(\p{L}\P{L}*){6}|[\p{Script=Hangul}\p{Script=Han}ぁ-ヺ]{2}/u
const UNSPACED_WORDS_PATTERN = /\p{Script=Latin}{9,}/gu

/** Returns the phrases of lines, usually an artist and a title, without catalog numbers. */
export function parseSpinePhrases (lines) {
  return lines
    .filter((line) => !FORMAT_LINE_PATTERN.test(line))
    .flatMap((line) => line.slice(0, TEXT_LIMITS.recordText).replace(CATALOG_NUMBER_PATTERN, '').split(SEPARATOR_PATTERN))
    .map((phrase) => phrase.replace(EDGE_PUNCTUATION_PATTERN, ''))
    .filter(Boolean)
}

/** Returns whether phrases have enough letters to name a record. */
export function hasRecordName (phrases) {
  return NAME_PATTERN.test(phrases.join(' '))
}

/** Returns queries from the most specific to the least. One misread word spoils a query, so later ones use fewer words. */
export function getCatalogQueries (phrases) {
  const spacedPhrases = phrases.map((phrase) => phrase.replace(/(\p{Ll}{2})(\p{Lu})/gu, '$1 $2'))
  const text = spacedPhrases.join(' ')
  const words = text.split(' ')
  const middle = Math.floor(words.length / 2)
  const parts = spacedPhrases.length > 1
    ? spacedPhrases.toSorted((first, second) => second.length - first.length).slice(0, 2)
    : [words.slice(0, middle).join(' '), words.slice(middle).join(' ')]
  const prefixes = text.match(UNSPACED_WORDS_PATTERN)?.map((word) => word.slice(0, PREFIX_LENGTH)) ?? []
  return [...new Set([text, ...parts, prefixes.join(' '), words[0]])].filter(Boolean)
}
