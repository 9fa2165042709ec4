// Changes which cue is playing. Every change reads and writes playback/current, so concurrent ones are serialized and
// at most one cue plays. advancePlayback and revertPlayback read first: call them before any write of the transaction.

import { FieldValue } from 'firebase-admin/firestore'

import { fetchDocumentCount } from '#functions/common/document-count.js'
import { fetchDocument } from '#functions/common/documents.js'
import { getNewBadges } from '#shared/badges/badges.js'

import { getPublicCue } from './cue-document.js'

// Every guest downloads playback/current on each change.
const MAX_PLAYED_CUE_COUNT = 200

/** Returns `{ cue, guest }`, with the exact heart count in `cue.hearts`. guest is null for the operator's own cue. */
async function fetchCueAndGuest ({ scope, cueId }) {
  const { transaction, refs } = scope
  const [cue, hearts] = await Promise.all([
    fetchDocument(transaction, refs.cues.doc(cueId)),
    fetchDocumentCount(refs.getHearts(cueId), transaction)
  ])
  const guest = cue.guestId && await fetchDocument(transaction, refs.guests.doc(cue.guestId))
  return { cue: { ...cue, hearts }, guest }
}

function markCuePlayed ({ scope, cue, guest }) {
  const { transaction, refs, nowMs } = scope
  const awardedBadges = guest ? getNewBadges({ playedCue: cue, ownedBadges: guest.badges }) : []
  transaction.update(refs.cues.doc(cue.id), { status: 'played', hearts: cue.hearts, awardedBadges, endedAt: new Date(nowMs) })
  if (!guest) return
  transaction.update(refs.guests.doc(guest.id), {
    badges: [...guest.badges, ...awardedBadges],
    playedCount: guest.playedCount + 1,
    heartCount: guest.heartCount + cue.hearts
  })
}

function unmarkCuePlayed ({ scope, cue, guest }) {
  const { transaction, refs } = scope
  transaction.update(refs.cues.doc(cue.id), { status: 'playing', awardedBadges: [], endedAt: null })
  if (!guest) return
  transaction.update(refs.guests.doc(guest.id), {
    badges: guest.badges.filter((badgeName) => !cue.awardedBadges.includes(badgeName)),
    playedCount: guest.playedCount - 1,
    heartCount: guest.heartCount - cue.hearts
  })
}

function writeNowPlaying ({ scope, sessionId, cue, startedAtMs, playedCues }) {
  const { transaction, refs } = scope
  transaction.update(refs.sessions.doc(sessionId), { nowPlayingCueId: cue?.id ?? null })
  transaction.update(refs.playback, {
    nowPlaying: cue ? { ...getPublicCue(cue), startedAtMs } : null,
    heartCount: cue?.hearts ?? 0,
    playedCues: playedCues.slice(-MAX_PLAYED_CUE_COUNT)
  })
}

// "No repeats" reads this per-record count. Reading playback/current in createCue would block Play during a burst.
function incrementPlayCount ({ scope, cue, increment }) {
  scope.transaction.set(scope.refs.getPlayedRecord(cue), { playCount: FieldValue.increment(increment) }, { merge: true })
}

/**
 * Finishes the playing cue and makes nextCue, which may be null, the one now playing. Returns the finished cue, or
 * null. The caller writes getPlayingFields to nextCue's document.
 */
export async function advancePlayback ({ scope, sessionId, nextCue }) {
  const { nowPlaying, playedCues } = await fetchDocument(scope.transaction, scope.refs.playback)
  const finished = nowPlaying && await fetchCueAndGuest({ scope, cueId: nowPlaying.cueId })

  if (finished) {
    markCuePlayed({ scope, ...finished })
    playedCues.push({ ...nowPlaying, heartCount: finished.cue.hearts })
  }
  if (nextCue) incrementPlayCount({ scope, cue: nextCue, increment: 1 })
  writeNowPlaying({ scope, sessionId, cue: nextCue, startedAtMs: scope.nowMs, playedCues })
  return finished?.cue ?? null
}

export function getPlayingFields ({ finishedCue, nowMs }) {
  return { status: 'playing', playedAt: new Date(nowMs), previousCueId: finishedCue?.id ?? null }
}

/** Reverses the advancePlayback that started playingCue: the cue that it finished, if any, is playing again. */
export async function revertPlayback ({ scope, playingCue }) {
  const { sessionId, previousCueId } = playingCue
  const playback = await fetchDocument(scope.transaction, scope.refs.playback)
  const previous = previousCueId && await fetchCueAndGuest({ scope, cueId: previousCueId })

  if (previous) unmarkCuePlayed({ scope, ...previous })
  incrementPlayCount({ scope, cue: playingCue, increment: -1 })
  const playedCues = playback.playedCues.filter(({ cueId }) => cueId !== previousCueId)
  writeNowPlaying({ scope, sessionId, cue: previous?.cue, startedAtMs: previous?.cue.playedAt, playedCues })
}
