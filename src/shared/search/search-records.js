// Searches records by artist, title, aliases and track titles, for the booth and the guest page.

import { createGramFilter, findCandidates } from './gram-filter.js'
import { getIndexEntry } from './index-entry.js'
import { getExactCondition, getExactScore, getInfixCondition, getInfixScore } from './match-term.js'
import { getTypoCondition, getTypoScore } from './match-typo.js'
import { parseQuery } from './parse-query.js'

const NAME_WEIGHT = 3
const PHRASE_WEIGHT = 4

// How terms that have no exact match may match, from the strictest pass to the loosest.
const FALLBACKS = [
  null,
  { getScore: getInfixScore, getCondition: getInfixCondition, maxTermCount: Infinity },
  { getScore: getTypoScore, getCondition: getTypoCondition, maxTermCount: 1 }
]

/**
 * Indexes each record object once, whichever index it is part of. So a rebuild costs only the changed records, and
 * calling this on small slices of records in idle time makes the later call for all of them immediate.
 */
export function createSearchIndex ({ records }) {
  return { records, gramFilter: createGramFilter(records.map(getIndexEntry)) }
}

function getTermScore (entry, term, getScore) {
  return getScore(entry.names, term) * NAME_WEIGHT || getScore(entry.tracks, term)
}

// Returns 0 unless every term matches. Up to fallback.maxTermCount terms may match by fallback.getScore instead.
function getTermsScore (entry, terms, fallback) {
  let totalScore = 0
  let fallbackCount = 0
  for (let index = 0; index < terms.length; index++) {
    let score = getTermScore(entry, terms[index], getExactScore)
    if (score === 0 && fallback && fallbackCount < fallback.maxTermCount) {
      fallbackCount += 1
      score = getTermScore(entry, terms[index], fallback.getScore)
    }
    if (score === 0) return 0
    totalScore += score
  }
  return totalScore
}

// Scores are small integers, so grouping by score replaces a sort of up to the whole crate.
function rankEntries ({ entries, terms, phrase, fallback }) {
  const recordsByScore = []
  entries.forEach((entry) => {
    const phraseScore = phrase ? getTermScore(entry, phrase, getExactScore) * PHRASE_WEIGHT : 0
    const score = phraseScore + getTermsScore(entry, terms, fallback)
    if (score === 0) return
    recordsByScore[score] ??= []
    recordsByScore[score].push(entry.record)
  })
  return [].concat(...recordsByScore.filter(Boolean).reverse())
}

function findMatches ({ gramFilter, terms, phrase, fallback }) {
  const phraseCondition = phrase ? getExactCondition(phrase) : []
  const conditions = terms.map((term) => [...getExactCondition(term), ...phraseCondition, ...fallback?.getCondition(term) ?? []])
  return rankEntries({ entries: findCandidates({ gramFilter, conditions }), terms, phrase, fallback })
}

// Some names have no letter at all: the band !!!, the album ÷.
function searchSymbols ({ records, symbols }) {
  return symbols === '' ? records : records.filter((record) => record.artist.includes(symbols) || record.title.includes(symbols))
}

/**
 * Returns the records that match every word of query, best first; ties keep the order of the index.
 * When none does, short words may match inside other words; when still none does, one word may have a typo.
 * A blank query returns every record.
 */
export function searchRecords ({ searchIndex, query }) {
  const { records, gramFilter } = searchIndex
  const { terms, phrase } = parseQuery(query)
  if (terms.length === 0) return searchSymbols({ records, symbols: query.trim() })

  for (const fallback of FALLBACKS) {
    // A record that matches phrase is found by the first pass.
    const matches = findMatches({ gramFilter, terms, phrase: fallback ? null : phrase, fallback })
    if (matches.length > 0) return matches
  }
  return []
}
