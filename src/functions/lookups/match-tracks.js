// Pairs the tracks of two tracklists of one album. Every pair is compared, so each title is parsed only once.

import { isSameScript, MIN_SIMILARITY } from './match-score.js'
import { getNameSimilarity, parseName, removeEditionNotes } from './name-similarity.js'

const MAX_DURATION_DIFFERENCE_SEC = 5

function parseTrack ({ title, titleAliases = [], previewUrl, deezerTrackId }) {
  return { names: [title, ...titleAliases].map(removeEditionNotes).map(parseName), previewKey: previewUrl ?? deezerTrackId }
}

function getTrackScore (first, second) {
  if (first.previewKey && first.previewKey === second.previewKey) return 1
  let score = 0
  for (const firstName of first.names) {
    for (const secondName of second.names) score = Math.max(score, getNameSimilarity({ firstName, secondName, minSimilarity: MIN_SIMILARITY }))
  }
  return score
}

/** Of two candidates with one title, such as a theme and its reprise, the one nearer to trackIndex wins. */
function getBestCandidateIndex ({ parsedTrack, trackIndex, parsedCandidates }) {
  const [bestMatch] = parsedCandidates
    .map((candidate, index) => ({ index, score: getTrackScore(parsedTrack, candidate), offset: Math.abs(index - trackIndex) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score || first.offset - second.offset)
  return bestMatch?.index ?? null
}

/** A title in another script cannot be compared, so the same index and duration identify that track. */
function isTranslatedTrack ({ track, candidate }) {
  if (!candidate?.durationSec || !track.durationSec || isSameScript(track.title, candidate.title)) return false
  return Math.abs(track.durationSec - candidate.durationSec) <= MAX_DURATION_DIFFERENCE_SEC
}

/** Returns, for each of tracks, the same track in candidates or null. */
export function matchTracks ({ tracks, candidates }) {
  const parsedCandidates = candidates.map(parseTrack)
  return tracks.map((track, trackIndex) => {
    const candidateIndex = getBestCandidateIndex({ parsedTrack: parseTrack(track), trackIndex, parsedCandidates })
    if (candidateIndex !== null) return candidates[candidateIndex]
    return isTranslatedTrack({ track, candidate: candidates[trackIndex] }) ? candidates[trackIndex] : null
  })
}
