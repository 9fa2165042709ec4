// Finds the track that explains why a record is among the results of a search.

import { getIndexEntry } from './index-entry.js'
import { getExactScore, getInfixScore } from './match-term.js'
import { getTypoScore } from './match-typo.js'
import { parseQuery } from './parse-query.js'
import { createSearchText } from './search-text.js'

function getBestTrack ({ tracks, terms, getScore }) {
  const scores = tracks.map((track) => {
    const searchText = createSearchText([track.title])
    return terms.reduce((score, term) => score + getScore(searchText, term) * term.word.length, 0)
  })
  return tracks[scores.indexOf(Math.max(...scores))]
}

/** Returns the track that best matches the words of query that are not in the record's names, or null. */
export function getMatchedTrack ({ record, query }) {
  const { terms, phrase } = parseQuery(query)
  if (terms.length === 0) return null
  const entry = getIndexEntry(record)
  let trackTerms = terms
  for (const getScore of [getExactScore, getInfixScore, getTypoScore]) {
    trackTerms = trackTerms.filter((term) => getScore(entry.names, term) === 0)
    if (trackTerms.some((term) => getScore(entry.tracks, term) > 0)) {
      return getBestTrack({ tracks: record.tracks, terms: phrase ? [...trackTerms, phrase] : trackTerms, getScore })
    }
  }
  return null
}
