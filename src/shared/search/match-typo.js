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

const probesByTerm = new WeakMap()

// Either the first unit is right and the typo is in the rest, or the typo is here and the rest is right.
// Normalized text has only letters and digits, so units need no escaping.
function createPatternSource ({ units, wildcard }) {
  const [first, ...rest] = units
  if (rest.length === 0) return `(?:${wildcard}(?:${first})?)?`
  const laterTypo = first + createPatternSource({ units: rest, wildcard })
  const swappedUnits = [rest[0], first, ...rest.slice(1)].join('')
  return `(?:${laterTypo}|(?:${wildcard}(?:${first})?)?${rest.join('')}|${swappedUnits})`
}

// One typo leaves one half of the units intact, unless it swaps the two in the middle. A long word can spare its
// middle unit, which covers that swap without a third fragment to scan for.
function getFragments (units) {
  const middle = Math.floor(units.length / 2)
  const swappedUnits = [...units.slice(0, middle - 1), units[middle], units[middle - 1], ...units.slice(middle + 1)]
  const laterFragments = units.length >= LONG_WORD_UNIT_COUNT ? [units.slice(middle + 1)] : [units.slice(middle), swappedUnits]
  return [units.slice(0, middle), ...laterFragments].map((fragment) => fragment.join(''))
}

// With no JIT a pattern is far slower than indexOf, so it runs only on the text around each fragment.
function createProbes ({ spelling: { text, mustStartWord }, unit: { wildcard, minCount } }) {
  const units = text.match(new RegExp(wildcard, 'g')) ?? []
  if (units.join('') !== text || units.length < minCount || units.length > MAX_UNIT_COUNT) return []
  const source = createPatternSource({ units, wildcard })
  const pattern = new RegExp(mustStartWord ? ` ${source}` : source)
  const wholePattern = new RegExp(`\\s${source}\\s`)
  const maxMatchLength = text.length + MAX_UNIT_LENGTH
  return getFragments(units).map((fragment) => {
    const getExcerpt = (scannedText, index) => scannedText.substring(index + fragment.length - maxMatchLength, index + maxMatchLength)
    return {
      form: mustStartWord ? 'spaced' : 'compact',
      fragment,
      isMatchAt: (scannedText, index) => pattern.test(getExcerpt(scannedText, index)),
      isWholeMatchAt: (scannedText, index) => wholePattern.test(getExcerpt(scannedText, index))
    }
  })
}

// A typo in kana or Hangul changes a whole syllable. In Latin letters, or in a word of two syllables, it is one letter.
function createSpellingProbes (spelling) {
  // Initials are already a loose match; with a typo they match almost anything.
  if (hasHangulInitials(spelling.text)) return []
  const syllableProbes = spelling.isAlternative ? [] : createProbes({ spelling, unit: SYLLABLE_UNIT })
  return syllableProbes.length > 0 ? syllableProbes : createProbes({ spelling, unit: LETTER_UNIT })
}

/** Returns the probes, as findEntries takes them, that find term with one typo. */
export function getTypoProbes (term) {
  if (!probesByTerm.has(term)) {
    // The word as typed, in Latin letters and as kana. Other spellings are already one change away from it.
    const spellings = term.spellings.filter(({ text }) => text.toLowerCase() === term.word.toLowerCase())
    probesByTerm.set(term, spellings.flatMap(createSpellingProbes))
  }
  return probesByTerm.get(term)
}

export function getTypoScore (searchText, term) {
  const probes = getTypoProbes(term)
  for (let probeIndex = 0; probeIndex < probes.length; probeIndex++) {
    const { form, fragment, isMatchAt, isWholeMatchAt } = probes[probeIndex]
    const text = searchText[form]
    for (let index = text.indexOf(fragment); index !== -1; index = text.indexOf(fragment, index + 1)) {
      if (isMatchAt(text, index)) return isWholeMatchAt(text, index) ? WHOLE_MATCH_SCORE : PARTIAL_MATCH_SCORE
    }
  }
  return 0
}
