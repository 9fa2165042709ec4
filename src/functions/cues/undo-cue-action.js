// Undo after Pass or Play. The cue kept its `order`, so it returns to its position.

import { fetchDocument, fetchDocuments } from '#functions/common/documents.js'

import { runCueAction } from './cue-actions.js'
import { assertBelowCap, assertCueStatus, assertRecordExists, assertSessionActive } from './cue-assertions.js'
import { revertPlayback } from './playback.js'
import { assertRecordNotWaiting, writeQueueEntry } from './queue.js'

const WAITING_FIELDS = { status: 'waiting', passReason: null, previousCueId: null, playedAt: null, endedAt: null }

// The pass freed one cue of the guest's cap, which they may have used since.
async function restoreSessionCueCount ({ scope, booth, guestId }) {
  const guestRef = scope.refs.guests.doc(guestId)
  const { cueCountSession } = await fetchDocument(scope.transaction, guestRef)
  assertBelowCap({ booth, cueCountSession })
  scope.transaction.update(guestRef, { cueCountSession: cueCountSession + 1 })
}

export function undoCueAction (request) {
  return runCueAction(request, async ({ scope, cue, cueRef }) => {
    if (cue.status === 'waiting') return
    assertCueStatus({ cue, expectedStatuses: ['playing', 'passed'] })

    // The booth is read again under a lock: a concurrent "End night" must not leave this cue waiting.
    const { transaction, refs } = scope
    const { sessionId, recordId, guestId } = cue
    const [booth, record] = await fetchDocuments(transaction, [refs.booth, refs.records.doc(recordId)])
    assertSessionActive({ booth, cue })
    assertRecordExists({ record, recordId })
    await assertRecordNotWaiting({ scope, sessionId, recordId })

    if (cue.status === 'playing') await revertPlayback({ scope, playingCue: cue })
    else if (guestId) await restoreSessionCueCount({ scope, booth, guestId })

    // The reply of a passed cue explains a pass that no longer stands.
    transaction.update(cueRef, { ...WAITING_FIELDS, reply: cue.status === 'passed' ? null : cue.reply })
    writeQueueEntry({ scope, cue })
  })
}
