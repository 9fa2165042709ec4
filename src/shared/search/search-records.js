// Searches records by artist, title, aliases and track titles, for the booth and the guest page.

import { createCorpus, findEntries } from './corpus.js'
import { getIndexEntry } from './index-entry.js'
import { getExactScore, getInfixScore } from './match-term.js'
import { getTypoProbes, getTypoScore } from './match-typo.js'
import { parseQuery } from './parse-query.js'

const NAME_WEIGHT = 3
const PHRASE_WEIGHT = 4

const INFIX_FALLBACK = { getScore: getInfixScore, maxTermCount: Infinity }
const TYPO_FALLBACK = { getScore: getTypoScore, maxTermCount: 1 }

/**
 * Indexes each record object once, whichever index it is part of. So a rebuild costs only the changed records, and
 * calling this on small slices of records in idle time makes the later call for all of them immediate.
 */
export function createSearchIndex ({ records }) {
  return { records, corpus: createCorpus(records.map(getIndexEntry)) }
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
  const { records, corpus } = searchIndex
  const { terms, phrase } = parseQuery(query)
  if (terms.length === 0) return searchSymbols({ records, symbols: query.trim() })

  const [longestTerm] = terms
  const entries = findEntries({ corpus, probes: longestTerm.spellings.map(({ text }) => ({ form: 'compact', fragment: text })) })
  const exactMatches = rankEntries({ entries, terms, phrase })
  if (exactMatches.length > 0) return exactMatches

  const infixMatches = rankEntries({ entries, terms, fallback: INFIX_FALLBACK })
  if (infixMatches.length > 0) return infixMatches

  // A typo probe also matches the term as typed, so these entries include those whose typo is in another term.
  const probes = getTypoProbes(terms.find((term) => getTypoProbes(term).length > 0) ?? longestTerm)
  return rankEntries({ entries: findEntries({ corpus, probes }), terms, fallback: TYPO_FALLBACK })
}
