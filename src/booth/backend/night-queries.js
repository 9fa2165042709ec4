// The queries of the Cue, the inbox, Tonight and Liner Notes. firestore.indexes.json must cover each.

import { getBoothPath } from '#shared/documents/paths.js'

const MAX_THREAD_COUNT = 100
const MAX_MESSAGE_COUNT = 200
// More than the ten shown, since a record may have been deleted after it was cued.
const MAX_RECORD_STATS_COUNT = 20

export function getSessionCuesQuery ({ boothId, sessionId }) {
  return { path: getBoothPath(boothId, 'cues'), filters: [['sessionId', '==', sessionId]] }
}

export function getSessionsQuery (boothId) {
  return { path: getBoothPath(boothId, 'sessions'), order: [['startedAt', 'desc']] }
}

export function getThreadsQuery (boothId) {
  return {
    path: getBoothPath(boothId, 'guests'),
    filters: [['lastMessageAt', '!=', null]],
    order: [['lastMessageAt', 'desc']],
    maxCount: MAX_THREAD_COUNT
  }
}

export function getMessagesQuery ({ boothId, guestId }) {
  return {
    path: getBoothPath(boothId, 'messages'),
    filters: [['guestId', '==', guestId]],
    order: [['createdAt', 'desc']],
    maxCount: MAX_MESSAGE_COUNT
  }
}

export function getMostCuedQuery (boothId) {
  return {
    path: getBoothPath(boothId, 'recordStats'),
    filters: [['cueCount', '>', 0]],
    order: [['cueCount', 'desc']],
    maxCount: MAX_RECORD_STATS_COUNT
  }
}

export function getTopGuestsQuery (boothId) {
  return { path: getBoothPath(boothId, 'guests'), filters: [['cueCount', '>', 0]], order: [['cueCount', 'desc']] }
}

export function getMutedGuestsQuery (boothId) {
  return { path: getBoothPath(boothId, 'guests'), filters: [['isMuted', '==', true]] }
}
