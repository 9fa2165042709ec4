// The stored form of a cue, and the part of it that every guest may read.

import { getTrackByPosition } from '#shared/crate/track-by-position.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

/** Returns the track of record at trackPosition, or null when trackPosition is null. */
export function getCuedTrack ({ record, trackPosition }) {
  if (trackPosition === null) return null
  const track = getTrackByPosition({ tracks: record.tracks, position: trackPosition })
  if (track) return track
  throw createCodedError({ code: ERROR_CODES.TRACK_NOT_FOUND, message: `recordId=${record.id} has no trackPosition=${trackPosition}` })
}

/**
 * Returns a waiting cue in booth's active session. guestRequest is `{ guestId, nickname, note, priorCueCount }`, and is
 * absent for the operator's own cue. Record fields are copied by name, since a guest must never read `shelfLocation`.
 */
export function createCueDocument ({ booth, record, track, guestRequest, nowMs }) {
  return {
    boothId: booth.id,
    sessionId: booth.activeSessionId,
    guestId: null,
    nickname: null,
    note: null,
    priorCueCount: null,
    ...guestRequest,
    recordId: record.id,
    title: record.title,
    artist: record.artist,
    coverUrl: record.coverUrl,
    bpm: record.bpm,
    trackPosition: track?.position ?? null,
    trackTitle: track?.title ?? null,
    durationSec: track?.durationSec ?? null,
    status: 'waiting',
    // The fraction separates cues of the same millisecond. No cue can be dragged between two equal orders.
    order: nowMs + Math.random(),
    hearts: 0,
    reply: null,
    passReason: null,
    previousCueId: null,
    awardedBadges: [],
    createdAt: new Date(nowMs),
    playedAt: null,
    endedAt: null
  }
}

export function getPublicCue (cue) {
  const { id, recordId, title, artist, coverUrl, trackPosition, trackTitle, durationSec } = cue
  return { cueId: id, recordId, title, artist, coverUrl, trackPosition, trackTitle, durationSec }
}
