// The documents that a session uses, and the transaction that changes them.

import { getAllTimeAggregatePath, getBoothPath, getPlaybackPath, getQueueEntriesPath } from '#shared/documents/paths.js'

// Ten simultaneous cues from one guest can use all 5 attempts of the SDK's default.
const TRANSACTION_OPTIONS = { maxAttempts: 8 }

export function getBoothRefs ({ context, boothId }) {
  const { firestore } = context
  const booth = firestore.doc(getBoothPath(boothId))
  const sessions = booth.collection('sessions')
  return {
    booth,
    sessions,
    cues: booth.collection('cues'),
    guests: booth.collection('guests'),
    messages: booth.collection('messages'),
    records: booth.collection('records'),
    recordStats: booth.collection('recordStats'),
    sets: booth.collection('sets'),
    playback: firestore.doc(getPlaybackPath(boothId)),
    allTimeAggregate: firestore.doc(getAllTimeAggregatePath(boothId)),
    heartCountThrottle: booth.collection('rateLimits').doc('heartCount'),
    getHearts: (cueId) => firestore.collection(getBoothPath(boothId, 'cues', cueId, 'hearts')),
    getQueueEntry: ({ sessionId, recordId }) => firestore.collection(getQueueEntriesPath({ boothId, sessionId })).doc(recordId),
    getPlayedRecord: ({ sessionId, recordId }) => sessions.doc(sessionId).collection('playedRecords').doc(recordId)
  }
}

/** Runs updateBooth in a transaction. Its argument, `{ transaction, refs, nowMs }`, is the `scope` of other functions. */
export function runBoothTransaction ({ context, boothId }, updateBooth) {
  const refs = getBoothRefs({ context, boothId })
  return context.firestore.runTransaction((transaction) => updateBooth({ transaction, refs, nowMs: context.getNowMs() }), TRANSACTION_OPTIONS)
}
