// Decides which search results are the album or song that was asked for. No match is better than a wrong one.

import { getArtistSimilarity, getTitleSimilarity, hasCommonWord } from './name-similarity.js'

/** Allows one typo in six letters: "Rumors" is "Rumours", but "Blue" is not "Blues". */
export const MIN_SIMILARITY = 0.81

const SINGLE_PENALTY = 0.1
const SAME_YEAR_BONUS = 0.05
const CJK_PATTERN = /[\p{Script=Hangul}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u

function getBestSimilarity ({ firstNames, secondNames, getSimilarity }) {
  return Math.max(...firstNames.flatMap((firstName) => secondNames.map((secondName) => getSimilarity(firstName, secondName))))
}

export function getArtistScore (first, second) {
  const [firstNames, secondNames] = [first, second].map(({ artist, artistAliases = [] }) => [artist, ...artistAliases])
  return getBestSimilarity({ firstNames, secondNames, getSimilarity: getArtistSimilarity })
}

function getTitleScore (first, second) {
  const [firstNames, secondNames] = [first, second].map(({ title, titleAliases = [] }) => [title, ...titleAliases])
  return getBestSimilarity({ firstNames, secondNames, getSimilarity: getTitleSimilarity })
}

/** A name and its translation share no letters, so a low score between them proves nothing. */
export function isSameScript (firstText, secondText) {
  return CJK_PATTERN.test(firstText) === CJK_PATTERN.test(secondText)
}

function getMatchScore ({ query, candidate }) {
  const artistScore = getArtistScore(query, candidate)
  const titleScore = getTitleScore(query, candidate)
  if (artistScore < MIN_SIMILARITY || titleScore < MIN_SIMILARITY) return 0

  const yearBonus = query.year && query.year === candidate.year ? SAME_YEAR_BONUS : 0
  return artistScore + titleScore + yearBonus - (candidate.isSingle ? SINGLE_PENALTY : 0)
}

/** Returns the candidates whose artist and title both match query: best first, then earliest first. */
export function getRankedMatches ({ query, candidates }) {
  return candidates
    .map((candidate) => ({ candidate, score: getMatchScore({ query, candidate }), year: candidate.year ?? Number.MAX_SAFE_INTEGER }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score || first.year - second.year)
    .map(({ candidate }) => candidate)
}

/** A barcode outweighs loosely typed names, but not names that have nothing in common with its album's. */
export function isContradictedByNames ({ query, album }) {
  if (!query.title || !isSameScript(query.title, album.title)) return false
  const [queryNames, albumNames] = [query, album].map(({ artist, title }) => `${artist} ${title}`)
  return !hasCommonWord(queryNames, albumNames)
}
