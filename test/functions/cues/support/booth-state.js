// Every document that running a session can change, and the invariants that hold between them.

import { expect } from 'vitest'

import { context, fetchBoothCollection, fetchBoothDocument } from '#test/support/backend.js'

const COLLECTION_NAMES = ['cues', 'guests', 'messages', 'sessions', 'recordStats', 'aggregates']
const NESTED_COLLECTION_NAMES = ['queueEntries', 'playedRecords', 'hearts']
const CAPPED_STATUSES = ['waiting', 'playing', 'played']

async function fetchNestedDocuments (boothId, collectionName) {
  const snapshot = await context.firestore.collectionGroup(collectionName).get()
  return snapshot.docs.filter(({ ref }) => ref.path.includes(boothId)).map((document) => document.data())
}

export async function fetchBoothState (boothId) {
  const pendingValues = [
    ['booth', fetchBoothDocument(boothId)],
    ['playback', fetchBoothDocument(boothId, 'playback', 'current')],
    ...COLLECTION_NAMES.map((name) => [name, fetchBoothCollection(boothId, name)]),
    ...NESTED_COLLECTION_NAMES.map((name) => [name, fetchNestedDocuments(boothId, name)])
  ]
  return Object.fromEntries(await Promise.all(pendingValues.map(async ([name, pendingValue]) => [name, await pendingValue])))
}

function filterByStatus (cues, ...statuses) {
  return cues.filter((cue) => statuses.includes(cue.status))
}

function filterGuestRequests (cues) {
  return cues.filter((cue) => cue.guestId && cue.status !== 'withdrawn')
}

function assertPlaybackInvariants ({ booth, cues, sessions, playback }) {
  const playingCueIds = filterByStatus(cues, 'playing').map(({ id }) => id)
  const playedCueIds = filterByStatus(cues, 'played').filter((cue) => cue.sessionId === playback.sessionId).map(({ id }) => id)

  expect(playingCueIds).toEqual(playback.nowPlaying ? [playback.nowPlaying.cueId] : [])
  expect(sessions.flatMap((session) => session.nowPlayingCueId ?? [])).toEqual(playingCueIds)
  expect(playback.playedCues.map(({ cueId }) => cueId).sort()).toEqual(playedCueIds.sort())
  expect(sessions.filter((session) => session.endedAt === null).map(({ id }) => id)).toEqual([booth.activeSessionId].filter(Boolean))
}

function assertQueueInvariants ({ booth, cues, queueEntries }) {
  const waitingCues = filterByStatus(cues, 'waiting')

  expect(new Set(waitingCues.map(({ recordId }) => recordId)).size).toBe(waitingCues.length)
  expect(waitingCues.filter((cue) => cue.sessionId !== booth.activeSessionId)).toEqual([])
  expect(queueEntries.map(({ cueId, order }) => [cueId, order]).sort()).toEqual(waitingCues.map(({ id, order }) => [id, order]).sort())
}

function assertGuestInvariants ({ booth, cues, guest }) {
  const guestCues = cues.filter((cue) => cue.guestId === guest.id)
  const playedCues = filterByStatus(guestCues, 'played')

  expect(guest.cueCountSession).toBeLessThanOrEqual(booth.capPerGuest ?? Infinity)
  expect(guest.badges.includes('firstSpin')).toBe(playedCues.length > 0)
  expect(guest).toMatchObject({
    cueCountSession: filterByStatus(guestCues, ...CAPPED_STATUSES).filter((cue) => cue.sessionId === guest.sessionId).length,
    cueCount: filterGuestRequests(guestCues).length,
    playedCount: playedCues.length,
    heartCount: playedCues.reduce((heartCount, cue) => heartCount + cue.hearts, 0)
  })
}

function assertCountInvariants ({ booth, cues, hearts, recordStats, aggregates }) {
  const guestRequests = filterGuestRequests(cues)
  for (const { id, cueCount = 0 } of recordStats) expect(cueCount).toBe(guestRequests.filter((cue) => cue.recordId === id).length)
  for (const cue of filterByStatus(cues, 'played')) expect(cue.hearts).toBe(hearts.filter((heart) => heart.cueId === cue.id).length)
  expect(aggregates[0]?.cueCount ?? 0).toBe(guestRequests.filter((cue) => cue.sessionId !== booth.activeSessionId).length)
}

/** At most one cue plays, no record waits twice, no guest is over the cap, and every copy and count agrees with the cues. */
export function assertBoothInvariants (boothState) {
  assertPlaybackInvariants(boothState)
  assertQueueInvariants(boothState)
  assertCountInvariants(boothState)
  for (const guest of boothState.guests) assertGuestInvariants({ ...boothState, guest })
}
