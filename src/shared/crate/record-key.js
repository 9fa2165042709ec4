// The spelling-independent form of a name, for duplicate detection and sorting.

const LATIN_ACCENT_PATTERN = /[\u0300-\u036f]/g
const ARTICLE_PATTERN = /^the\s+|,\s*the$/
const NON_WORD_PATTERN = /[^\p{L}\p{N}\p{M}]/gu

/** Folds case, character width and Latin accents, and drops the article of "The Beatles" or "Beatles, The". */
export function normalizeName (name) {
  return name.normalize('NFKD').replace(LATIN_ACCENT_PATTERN, '').normalize('NFC').toLowerCase().trim().replace(ARTICLE_PATTERN, '')
}

// A name with no letter or digit, such as "!!!" or "÷", keeps its symbols.
function getNameKey (name) {
  const normalizedName = normalizeName(name)
  return normalizedName.replace(/&/g, 'and').replace(NON_WORD_PATTERN, '') || normalizedName
}

/** Returns the value of a record's `recordKey` field. */
export function getRecordKey ({ artist, title }) {
  return `${getNameKey(artist)}\n${getNameKey(title)}`
}
