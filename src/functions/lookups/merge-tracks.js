// Builds one tracklist: the sides of the vinyl pressing, with the previews of the digital releases.

import { matchTracks } from './match-tracks.js'
import { removeEditionNotes } from './name-similarity.js'

const SIDE_POSITION_PATTERN = /^[A-Z](?![A-Z])/i

function hasSidePositions (tracks) {
  return tracks.some((track) => SIDE_POSITION_PATTERN.test(track.position))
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
  const matchLists = tracklists.filter((tracks) => tracks !== baseTracks).map((candidates) => matchTracks({ tracks: baseTracks, candidates }))

  return ensureUniquePositions(baseTracks).map((track, trackIndex) => {
    const versions = [track, ...matchLists.map((matches) => matches[trackIndex])]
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

/**
 * Merges foundTracks into a tracklist that guests may have open. Positions change only from numbers to sides, and each
 * renumbered track keeps its number as `previousPosition`.
 */
export function mergeStoredTracks (storedTracks, foundTracks) {
  const tracks = mergeTracks([storedTracks, foundTracks])
  const storedMatches = matchTracks({ tracks, candidates: storedTracks })
  return tracks.map((track, trackIndex) => {
    const storedTrack = storedMatches[trackIndex]
    const previousPosition = storedTrack?.previousPosition ?? storedTrack?.position
    return previousPosition && previousPosition !== track.position ? { ...track, previousPosition } : track
  })
}
