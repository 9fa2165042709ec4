// Matches a term with one typo: a letter or syllable that is wrong, missing, extra, or swapped with the next.

const ROMAJI_SYLLABLE = '[B-DF-HJ-NP-TV-Z]{0,3}[AEIOU]'
const HANGUL_SYLLABLE = '[\\u1100-\\u115f][\\u1160-\\u11ff]*'

// With fewer units than minCount, one edit matches a large part of any crate.
const UNIT_KINDS = [
  { source: '[^ \\n]', minCount: 4 },
  { source: `(?:${ROMAJI_SYLLABLE}|${HANGUL_SYLLABLE}|[^ \\na-z0-9])`, minCount: 3 }
]
const MAX_UNIT_COUNT = 40

const PARTIAL_WORD_SCORE = 1
const WHOLE_WORD_SCORE = 4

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

// One typo leaves one half of the units intact, unless it swaps the two in the middle.
function getFragments (units) {
  const middle = Math.ceil(units.length / 2)
  const swappedUnits = [...units.slice(0, middle - 1), units[middle], units[middle - 1], ...units.slice(middle + 1)]
  return [units.slice(0, middle), units.slice(middle), swappedUnits].map((fragment) => fragment.join(''))
}

function createMatchers ({ text, mustStartWord }) {
  return UNIT_KINDS.flatMap(({ source: wildcard, minCount }) => {
    const units = text.match(new RegExp(wildcard, 'g')) ?? []
    if (units.join('') !== text || units.length < minCount || units.length > MAX_UNIT_COUNT) return []
    const source = createPatternSource({ units, wildcard })
    return {
      fragments: getFragments(units),
      form: mustStartWord ? 'spaced' : 'compact',
      pattern: new RegExp(mustStartWord ? ` ${source}` : source),
      wholeWordPattern: new RegExp(` ${source} `)
    }
  })
}

function getMatchers (term) {
  if (!matchersByTerm.has(term)) matchersByTerm.set(term, term.spellings.flatMap(createMatchers))
  return matchersByTerm.get(term)
}

/** Returns strings of which a text contains at least one whenever getTypoScore matches it. */
export function getTypoFragments (term) {
  return getMatchers(term).flatMap((matcher) => matcher.fragments)
}

export function getTypoScore (searchText, term) {
  const matcher = getMatchers(term).find(({ fragments, form, pattern }) =>
    fragments.some((fragment) => searchText.compact.includes(fragment)) && pattern.test(searchText[form]))
  if (!matcher) return 0
  return matcher.wholeWordPattern.test(searchText.spaced) ? WHOLE_WORD_SCORE : PARTIAL_WORD_SCORE
}
