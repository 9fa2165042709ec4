// A guest's cue. The transaction reads documents by id only and writes nothing that all guests share, so guests who
// cue different records at once never wait for each other.

import { fetchDocument, fetchDocuments } from '#functions/common/documents.js'
import { isLiveDocument } from '#functions/crate/record-document.js'
import { getRequestingGuest, getSessionCueCount } from '#functions/guests/guest-document.js'
import { runSessionTransaction, SESSION_REQUIRED } from '#functions/sessions/start-session.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { getWindowState } from '#shared/schedule/window-state.js'

import { assertBelowCap, assertRecordExists, assertSameCueRequest } from './cue-assertions.js'
import { createCueDocument, getCuedTrack } from './cue-document.js'
import { fetchQueueSize, reserveQueueSlot } from './queue-limit.js'
import { assertRecordNotWaiting, writeQueueEntry } from './queue.js'

export const CUE_RATE_LIMIT = { name: 'cues', maxCount: 20, windowMs: 60_000 }

function assertWindowOpen ({ booth, nowMs }) {
  if (getWindowState({ booth, nowMs }) === 'open') return
  throw createCodedError({ code: ERROR_CODES.WINDOW_CLOSED, message: `window of boothId=${booth.id} is closed at nowMs=${nowMs}` })
}

async function assertRecordOpen ({ scope, booth, record }) {
  const { activeSetId } = booth
  const activeSet = activeSetId && await fetchDocument(scope.transaction, scope.refs.sets.doc(activeSetId))
  const isWholeCrateOpen = !isLiveDocument(activeSet)
  if (record.isAvailable && (isWholeCrateOpen || activeSet.recordIds.includes(record.id))) return
  throw createCodedError({
    code: ERROR_CODES.RECORD_NOT_OPEN,
    message: `recordId=${record.id} with isAvailable=${record.isAvailable} is not open under activeSetId=${activeSetId}`
  })
}

async function assertRecordNotPlayed ({ scope, sessionId, recordId }) {
  const playedRecord = await fetchDocument(scope.transaction, scope.refs.getPlayedRecord({ sessionId, recordId }))
  if (!playedRecord?.playCount) return
  throw createCodedError({ code: ERROR_CODES.ALREADY_PLAYED, message: `recordId=${recordId} has played in sessionId=${sessionId}` })
}

export function createCue ({ context, caller, input }) {
  const { boothId, cueId, recordId, trackPosition, nickname, note } = input
  const guestId = caller.uid

  return runSessionTransaction({ context, boothId }, async (scope) => {
    const { transaction, refs, nowMs } = scope
    const cueRef = refs.cues.doc(cueId)
    const guestRef = refs.guests.doc(guestId)
    const recordStatsRef = refs.recordStats.doc(recordId)
    const [[booth, storedCue, storedGuest, record, recordStats], queueSize] = await Promise.all([
      fetchDocuments(transaction, [refs.booth, cueRef, guestRef, refs.records.doc(recordId), recordStatsRef]),
      fetchQueueSize(refs)
    ])
    if (storedCue) return assertSameCueRequest({ storedCue, guestId, recordId })

    const guest = getRequestingGuest({ booth, storedGuest, input, rateLimit: CUE_RATE_LIMIT, nowMs })
    const sessionId = booth.activeSessionId
    const cueCountSession = getSessionCueCount({ guest, sessionId })
    assertWindowOpen({ booth, nowMs })
    assertRecordExists({ record, recordId })
    await assertRecordOpen({ scope, booth, record })
    const track = getCuedTrack({ record, trackPosition })
    if (!sessionId) return SESSION_REQUIRED

    assertBelowCap({ booth, cueCountSession })
    // A record with no cue in this session is neither waiting nor played. That saves most cues a round trip.
    if (recordStats?.lastCuedSessionId === sessionId) {
      await assertRecordNotWaiting({ scope, sessionId, recordId })
      if (booth.isNoRepeatsEnabled) await assertRecordNotPlayed({ scope, sessionId, recordId })
    }
    reserveQueueSlot(queueSize)

    const priorCueCount = recordStats?.cueCount ?? 0
    const cue = createCueDocument({ booth, record, track, guestRequest: { guestId, nickname, note, priorCueCount }, nowMs })
    transaction.create(cueRef, cue)
    writeQueueEntry({ scope, cue: { ...cue, id: cueId } })
    transaction.set(guestRef, { ...guest, sessionId, cueCountSession: cueCountSession + 1, cueCount: guest.cueCount + 1 })
    transaction.set(recordStatsRef, { cueCount: priorCueCount + 1, lastCuedSessionId: sessionId })
  })
}
