// The crate's five sorts, and the sections that the index scrubber jumps between.

import { getBinStart } from './filter-records.js'
import { getNameSection } from './name-sections.js'
import { normalizeName } from './record-key.js'

const LEADING_PUNCTUATION_PATTERN = /^[^\p{L}\p{N}]+(?=[\p{L}\p{N}])/u
const MISSING_VALUE_SECTION = { label: '?', rank: Number.MAX_SAFE_INTEGER }
// Each insertion shifts the array, so above this count a full sort is faster.
const MAX_INSERTED_ENTRY_COUNT = 1000

function getSortName (name) {
  return normalizeName(name).replace(LEADING_PUNCTUATION_PATTERN, '')
}

function getNameKey ({ name, secondName, language }) {
  const sortName = getSortName(name)
  return { ...getNameSection({ name: sortName, language }), name: sortName, secondName: getSortName(secondName) }
}

function getNumberKey ({ record, value }) {
  const section = value === null ? MISSING_VALUE_SECTION : { label: String(getBinStart(value)), rank: value }
  return { ...section, name: getSortName(record.artist), secondName: getSortName(record.title) }
}

// Each returns `{ label, rank, name, secondName }`. Records sort by the last three; label names the section.
const SORT_KEY_GETTERS = {
  recent: (record) => ({ label: null, rank: -record.addedAt, name: '', secondName: '' }),
  artist: (record, language) => getNameKey({ name: record.artist, secondName: record.title, language }),
  title: (record, language) => getNameKey({ name: record.title, secondName: record.artist, language }),
  year: (record) => getNumberKey({ record, value: record.year }),
  bpm: (record) => getNumberKey({ record, value: record.bpm })
}

export const SORT_NAMES = Object.keys(SORT_KEY_GETTERS)

function insertSorted ({ entries, entry, compareEntries }) {
  let lowIndex = 0
  let highIndex = entries.length
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2)
    if (compareEntries(entries[middleIndex], entry) < 0) lowIndex = middleIndex + 1
    else highIndex = middleIndex
  }
  entries.splice(lowIndex, 0, entry)
}

function getSections (entries) {
  const sections = []
  let previousLabel = null
  entries.forEach(({ key: { label } }, startIndex) => {
    if (label !== previousLabel) sections.push({ label, startIndex })
    previousLabel = label
  })
  return sections
}

/**
 * Returns sortRecords(records), which returns `{ records, sections: [{ label, startIndex }] }`. Hermes makes a native
 * call for each collator comparison, so it keeps its last order and inserts only the record objects that are new.
 */
export function createRecordSorter ({ sortName, language }) {
  const collator = new Intl.Collator(language, { numeric: true })
  const compareNames = (first, second) => first === second ? 0 : collator.compare(first, second)
  let entries = []

  function compareEntries (first, second) {
    return first.key.rank - second.key.rank ||
      compareNames(first.key.name, second.key.name) ||
      compareNames(first.key.secondName, second.key.secondName) ||
      (first.record.id < second.record.id ? -1 : 1)
  }

  return function sortRecords (records) {
    const newRecords = new Set(records)
    entries = entries.filter((entry) => newRecords.delete(entry.record))
    const newEntries = [...newRecords].map((record) => ({ record, key: SORT_KEY_GETTERS[sortName](record, language) }))

    if (entries.length === 0 || newEntries.length > MAX_INSERTED_ENTRY_COUNT) entries = entries.concat(newEntries).sort(compareEntries)
    else newEntries.forEach((entry) => insertSorted({ entries, entry, compareEntries }))

    return { records: entries.map((entry) => entry.record), sections: getSections(entries) }
  }
}
