// The operator's own "Play now" and "Add to cue". The rules for guests (window, open set, no repeats, cap) do not
// apply, and the cue is not counted as a request.

import { fetchDocuments } from '#functions/common/documents.js'
import { runSessionTransaction, SESSION_REQUIRED } from '#functions/sessions/start-session.js'

import { assertRecordExists, assertSameCueRequest } from './cue-assertions.js'
import { createCueDocument, getCuedTrack } from './cue-document.js'
import { advancePlayback, getPlayingFields } from './playback.js'
import { fetchQueueSize, reserveQueueSlot } from './queue-limit.js'
import { assertRecordNotWaiting, writeQueueEntry } from './queue.js'

async function createPlayingCue ({ scope, cueRef, cue }) {
  const finishedCue = await advancePlayback({ scope, sessionId: cue.sessionId, nextCue: { ...cue, id: cueRef.id } })
  scope.transaction.create(cueRef, { ...cue, ...getPlayingFields({ finishedCue, nowMs: scope.nowMs }) })
}

async function createWaitingCue ({ scope, cueRef, cue }) {
  await assertRecordNotWaiting({ scope, sessionId: cue.sessionId, recordId: cue.recordId })
  reserveQueueSlot(await fetchQueueSize(scope.refs))
  scope.transaction.create(cueRef, cue)
  writeQueueEntry({ scope, cue: { ...cue, id: cueRef.id } })
}

export function createOperatorCue ({ context, caller, input }) {
  const { cueId, recordId, trackPosition, shouldPlayNow } = input

  return runSessionTransaction({ context, boothId: caller.boothId }, async (scope) => {
    const { transaction, refs, nowMs } = scope
    const cueRef = refs.cues.doc(cueId)
    const [booth, storedCue, record] = await fetchDocuments(transaction, [refs.booth, cueRef, refs.records.doc(recordId)])
    if (storedCue) return assertSameCueRequest({ storedCue, guestId: null, recordId })

    assertRecordExists({ record, recordId })
    const track = getCuedTrack({ record, trackPosition })
    if (!booth.activeSessionId) return SESSION_REQUIRED

    const cue = createCueDocument({ booth, record, track, nowMs })
    if (shouldPlayNow) await createPlayingCue({ scope, cueRef, cue })
    else await createWaitingCue({ scope, cueRef, cue })
    transaction.set(refs.recordStats.doc(recordId), { lastCuedSessionId: cue.sessionId }, { merge: true })
  })
}
