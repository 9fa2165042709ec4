// A Bloom filter of each entry's n-grams, which rules out most entries before any text is read. Entries share a table
// in groups of 32, one bit each, so one AND tests an n-gram against a whole group.

const TABLE_SIZE = 2048
const HASH_MASK = TABLE_SIZE - 1
const HASH_MULTIPLIER = 61
const MAX_WORD_PREFIX_LENGTH = 3
const SPACE_CODE = 32

const queryTable = new Int32Array(TABLE_SIZE)
let currentTable = null
let currentBit = 0

/**
 * Sets bit in table for each run of one to three characters of text, ignoring spaces, and for each short prefix of a
 * word that follows a space. A part of a text therefore sets no hash that the whole text does not.
 */
function markGrams ({ table, bit, text }) {
  let unigramHash = 0
  let bigramHash = 0
  let wordPrefixHash = 0
  let wordPrefixLength = MAX_WORD_PREFIX_LENGTH
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index)
    if (code === SPACE_CODE) {
      wordPrefixHash = code
      wordPrefixLength = 0
      continue
    }
    const trigramHash = (bigramHash * HASH_MULTIPLIER + code) & HASH_MASK
    bigramHash = (unigramHash * HASH_MULTIPLIER + code) & HASH_MASK
    unigramHash = code & HASH_MASK
    table[trigramHash] |= bit
    table[bigramHash] |= bit
    table[unigramHash] |= bit
    if (wordPrefixLength === MAX_WORD_PREFIX_LENGTH) continue
    wordPrefixHash = (wordPrefixHash * HASH_MULTIPLIER + code) & HASH_MASK
    wordPrefixLength += 1
    table[wordPrefixHash] |= bit
  }
}

/** Returns `{ table, bit }`, which identify the n-grams of texts. */
export function createSignature (texts) {
  // The shift yields 0 after the 32nd bit.
  currentBit = (currentBit << 1) || 1
  if (currentBit === 1) currentTable = new Int32Array(TABLE_SIZE)
  for (const text of texts) markGrams({ table: currentTable, bit: currentBit, text })
  return { table: currentTable, bit: currentBit }
}

/** Each of entries has a `signature`. */
export function createGramFilter (entries) {
  const indexesByTable = new Map()
  const tableIndexes = new Int32Array(entries.length)
  const bits = new Int32Array(entries.length)
  entries.forEach(({ signature: { table, bit } }, entryIndex) => {
    if (!indexesByTable.has(table)) indexesByTable.set(table, indexesByTable.size)
    tableIndexes[entryIndex] = indexesByTable.get(table)
    bits[entryIndex] = bit
  })
  return { entries, tables: [...indexesByTable.keys()], tableIndexes, bits }
}

function getGramHashes (fragments) {
  const table = queryTable.fill(0)
  for (const text of fragments) markGrams({ table, bit: 1, text })
  const hashes = []
  for (let hash = table.indexOf(1); hash !== -1; hash = table.indexOf(1, hash + 1)) hashes.push(hash)
  return hashes
}

/** Returns the bits of mask whose entries have every hash of at least one of hashLists. */
function filterMask (mask, table, hashLists) {
  let matchMask = 0
  for (let listIndex = 0; listIndex < hashLists.length; listIndex++) {
    const hashes = hashLists[listIndex]
    let listMask = mask
    for (let index = 0; index < hashes.length && listMask !== 0; index++) listMask &= table[hashes[index]]
    matchMask |= listMask
  }
  return matchMask
}

/**
 * Returns, in their order, all entries that meet every one of conditions, and a few that do not. A condition is an
 * array of alternatives, and an alternative is an array of fragments that must all occur in the entry's text. A
 * fragment with a leading space must start a word.
 */
export function findCandidates ({ gramFilter: { entries, tables, tableIndexes, bits }, conditions }) {
  const masks = new Int32Array(tables.length).fill(~0)
  for (const alternatives of conditions) {
    const hashLists = alternatives.map(getGramHashes)
    for (let index = 0; index < tables.length; index++) masks[index] = filterMask(masks[index], tables[index], hashLists)
  }
  const candidates = []
  for (let index = 0; index < entries.length; index++) {
    if (masks[tableIndexes[index]] & bits[index]) candidates.push(entries[index])
  }
  return candidates
}
