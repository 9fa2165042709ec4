// The searchable form of one record, computed once for each record object.

import { createSignature } from './gram-filter.js'
import { createSearchText } from './search-text.js'

const LEADING_ARTICLE_PATTERN = /^the /i

const entriesByRecord = new WeakMap()

function createIndexEntry (record) {
  const nameLines = [record.artist, record.title].concat(record.aliases ?? [])
  // "beatles" is the whole name of The Beatles, and ranks as such.
  if (LEADING_ARTICLE_PATTERN.test(record.artist)) nameLines.push(record.artist.replace(LEADING_ARTICLE_PATTERN, ''))
  const names = createSearchText(nameLines)
  const tracks = createSearchText((record.tracks ?? []).map((track) => track.title))
  return { record, names, tracks, signature: createSignature([names.spaced, tracks.spaced]) }
}

/** Returns { record, names, tracks, signature }. A changed record must be a new object. */
export function getIndexEntry (record) {
  if (!entriesByRecord.has(record)) entriesByRecord.set(record, createIndexEntry(record))
  return entriesByRecord.get(record)
}
