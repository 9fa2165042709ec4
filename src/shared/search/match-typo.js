// Matches a term with one typo: a letter or syllable that is wrong, missing, extra, or swapped with the next.

import { hasHangulInitials } from './hangul.js'

const ROMAJI_SYLLABLE = '[B-DF-HJ-NP-TV-Z]{0,3}[AEIOU]'
const HANGUL_SYLLABLE = '[ㄱ-ㅎ][\\u1160-\\u11ff]*'

// With fewer units than minCount, one edit matches a large part of any crate.
const LETTER_UNIT = { wildcard: '[^ \\n]', minCount: 4 }
const SYLLABLE_UNIT = { wildcard: `(?:${ROMAJI_SYLLABLE}|${HANGUL_SYLLABLE}|[^ \\na-z0-9])`, minCount: 3 }
const LONG_WORD_UNIT_COUNT = 7
const MAX_UNIT_COUNT = 40
const MAX_UNIT_LENGTH = 5

const PARTIAL_MATCH_SCORE = 1
const WHOLE_MATCH_SCORE = 4

const matchersByTerm = new WeakMap()

// Either the first unit is right and the typo is in the rest, or the typo is here and the rest is right.
// Normalized text has only letters and digits, so units need no escaping.
function createPatternSource ({ units, wildcard }) {
  const [first, ...rest] = units
  if (rest.length === 0) return `(?:${wildcard}(?:${first})?)?`
  const laterTypo = first + createPatternSource({ units: rest, wildcard })
  const swappedUnits = [rest[0], first, ...rest.slice(1)].join('')
  return `(?:${laterTypo}|(?:${wildcard}(?:${first})?)?${rest.join('')}|${swappedUnits})`
}

function swapUnits ({ units, index }) {
  return [...units.slice(0, index), units[index + 1], units[index], ...units.slice(index + 2)]
}

// A typo at one unit leaves the units on both sides of it intact, unless it is a swap.
function createAlternatives ({ units, mustStartWord }) {
  const start = mustStartWord ? ' ' : ''
  const edits = units.map((unit, index) => [start + units.slice(0, index).join(''), units.slice(index + 1).join('')])
  const swaps = units.slice(1).map((unit, index) => [start + swapUnits({ units, index }).join('')])
  return [...edits, ...swaps]
}

// One typo leaves one half of the units intact, unless it swaps the two in the middle. A long word can spare its
// middle unit, which covers that swap without a third fragment to scan for.
function getFragments (units) {
  const middle = Math.floor(units.length / 2)
  const swappedUnits = swapUnits({ units, index: middle - 1 })
  const laterFragments = units.length >= LONG_WORD_UNIT_COUNT ? [units.slice(middle + 1)] : [units.slice(middle), swappedUnits]
  return [units.slice(0, middle), ...laterFragments].map((fragment) => fragment.join(''))
}

// With no JIT a pattern is far slower than indexOf, so it runs only on the text around each fragment.
function createMatcher ({ spelling: { text, mustStartWord }, unit: { wildcard, minCount } }) {
  const units = text.match(new RegExp(wildcard, 'g')) ?? []
  if (units.join('') !== text || units.length < minCount || units.length > MAX_UNIT_COUNT) return null
  const source = createPatternSource({ units, wildcard })
  const pattern = new RegExp(mustStartWord ? ` ${source}` : source)
  const wholePattern = new RegExp(`\\s${source}\\s`)
  const maxMatchLength = text.length + MAX_UNIT_LENGTH
  const probes = getFragments(units).map((fragment) => {
    const getExcerpt = (scannedText, index) => scannedText.substring(index + fragment.length - maxMatchLength, index + maxMatchLength)
    return {
      form: mustStartWord ? 'spaced' : 'compact',
      fragment,
      isMatchAt: (scannedText, index) => pattern.test(getExcerpt(scannedText, index)),
      isWholeMatchAt: (scannedText, index) => wholePattern.test(getExcerpt(scannedText, index))
    }
  })
  return { probes, alternatives: createAlternatives({ units, mustStartWord }) }
}

// A typo in kana or Hangul changes a whole syllable. In Latin letters, or in a word of two syllables, it is one letter.
function createSpellingMatcher (spelling) {
  // Initials are already a loose match; with a typo they match almost anything.
  if (hasHangulInitials(spelling.text)) return null
  const syllableMatcher = spelling.isAlternative ? null : createMatcher({ spelling, unit: SYLLABLE_UNIT })
  return syllableMatcher ?? createMatcher({ spelling, unit: LETTER_UNIT })
}

function getTermMatcher (term) {
  if (!matchersByTerm.has(term)) {
    // The word as typed, in Latin letters and as kana. Other spellings are already one change away from it.
    const spellings = term.spellings.filter(({ text }) => text.toLowerCase() === term.word.toLowerCase())
    const matchers = spellings.map(createSpellingMatcher).filter(Boolean)
    matchersByTerm.set(term, { probes: matchers.flatMap(({ probes }) => probes), alternatives: matchers.flatMap(({ alternatives }) => alternatives) })
  }
  return matchersByTerm.get(term)
}

/** Returns the condition, as findCandidates takes it, that every text with a typo score meets. */
export function getTypoCondition (term) {
  return getTermMatcher(term).alternatives
}

export function getTypoScore (searchText, term) {
  const { probes } = getTermMatcher(term)
  for (let probeIndex = 0; probeIndex < probes.length; probeIndex++) {
    const { form, fragment, isMatchAt, isWholeMatchAt } = probes[probeIndex]
    const text = searchText[form]
    for (let index = text.indexOf(fragment); index !== -1; index = text.indexOf(fragment, index + 1)) {
      if (isMatchAt(text, index)) return isWholeMatchAt(text, index) ? WHOLE_MATCH_SCORE : PARTIAL_MATCH_SCORE
    }
  }
  return 0
}
