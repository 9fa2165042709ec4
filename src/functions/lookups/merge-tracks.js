// Builds one tracklist: the sides of the vinyl pressing, with the previews of the digital releases.

import { getTitleScore, isSameScript, MIN_SIMILARITY } from './match-score.js'
import { removeEditionNotes } from './name-similarity.js'

const SIDE_POSITION_PATTERN = /^[A-Z](?![A-Z])/i
const MAX_DURATION_DIFFERENCE_SEC = 5

function hasSidePositions (tracks) {
  return tracks.some((track) => SIDE_POSITION_PATTERN.test(track.position))
}

/** A title in another script cannot be compared, so the same index and duration identify that track. */
function isTranslatedTrack ({ track, candidate }) {
  if (!candidate?.durationSec || !track.durationSec || isSameScript(track.title, candidate.title)) return false
  return Math.abs(track.durationSec - candidate.durationSec) <= MAX_DURATION_DIFFERENCE_SEC
}

/** Of two candidates with one title, such as a theme and its reprise, the one nearer to trackIndex wins. */
function getSameTrack ({ track, trackIndex, candidates }) {
  const sameIndexCandidate = candidates[trackIndex]
  if (sameIndexCandidate && getTitleScore(track, sameIndexCandidate) === 1) return sameIndexCandidate

  const [bestMatch] = candidates
    .map((candidate, index) => ({ candidate, score: getTitleScore(track, candidate), offset: Math.abs(index - trackIndex) }))
    .filter(({ score }) => score >= MIN_SIMILARITY)
    .sort((first, second) => second.score - first.score || first.offset - second.offset)
  if (bestMatch) return bestMatch.candidate
  return isTranslatedTrack({ track, candidate: sameIndexCandidate }) ? sameIndexCandidate : null
}

/** A cue names its track by position, and Discogs positions are free text that can be empty or repeated. */
function ensureUniquePositions (tracks) {
  const positions = new Set(tracks.map((track) => track.position.trim()).filter(Boolean))
  if (positions.size === tracks.length) return tracks

  const trackCountsBySide = {}
  let side = ''
  return tracks.map((track) => {
    side = track.position.match(SIDE_POSITION_PATTERN)?.[0] ?? side
    trackCountsBySide[side] = (trackCountsBySide[side] ?? 0) + 1
    return { ...track, position: `${side}${trackCountsBySide[side]}` }
  })
}

/** providerTracklists is in lookup order. The first with side positions sets the tracks, or else the first with any. */
export function mergeTracks (providerTracklists) {
  const tracklists = providerTracklists.map((tracks) => tracks.map((track) => ({ ...track, title: removeEditionNotes(track.title) })))
  const baseTracks = tracklists.find(hasSidePositions) ?? tracklists.find((tracks) => tracks.length > 0) ?? []
  const otherTracklists = tracklists.filter((tracks) => tracks !== baseTracks)

  return ensureUniquePositions(baseTracks).map((track, trackIndex) => {
    const versions = [track, ...otherTracklists.map((candidates) => getSameTrack({ track, trackIndex, candidates }))]
    const getFirstValue = (field) => versions.find((version) => version?.[field])?.[field] ?? null
    const previewUrl = getFirstValue('previewUrl')
    return {
      position: track.position,
      title: track.title,
      durationSec: getFirstValue('durationSec'),
      previewUrl,
      deezerTrackId: previewUrl ? null : getFirstValue('deezerTrackId')
    }
  })
}
