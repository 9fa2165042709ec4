// What the operator does to a cue of the active session. An action whose result is already stored changes nothing, so
// a retry, or the same tap on a second device, succeeds.

import { fetchDocument } from '#functions/common/documents.js'
import { runBoothTransaction } from '#functions/sessions/booth-transaction.js'

import { assertCueExists, assertCueStatus, assertSessionActive } from './cue-assertions.js'
import { advancePlayback, getPlayingFields } from './playback.js'
import { cancelWaitingCue } from './queue.js'

/** Runs updateCue({ scope, cue, cueRef }) in a transaction that has read the cue at `request.input.cueId`. */
export function runCueAction ({ context, caller, input }, updateCue) {
  return runBoothTransaction({ context, boothId: caller.boothId }, async (scope) => {
    const cueRef = scope.refs.cues.doc(input.cueId)
    const cue = await fetchDocument(scope.transaction, cueRef)
    assertCueExists({ cue, cueId: input.cueId })
    assertSessionActive({ booth: caller.booth, cue })
    await updateCue({ scope, cue, cueRef })
  })
}

export function playCue (request) {
  return runCueAction(request, async ({ scope, cue, cueRef }) => {
    if (cue.status === 'playing') return
    assertCueStatus({ cue, expectedStatuses: ['waiting'] })

    const finishedCue = await advancePlayback({ scope, sessionId: cue.sessionId, nextCue: cue })
    scope.transaction.update(cueRef, getPlayingFields({ finishedCue, nowMs: scope.nowMs }))
    scope.transaction.delete(scope.refs.getQueueEntry(cue))
  })
}

export function finishCue (request) {
  return runCueAction(request, async ({ scope, cue }) => {
    if (cue.status === 'played') return
    assertCueStatus({ cue, expectedStatuses: ['playing'] })

    await advancePlayback({ scope, sessionId: cue.sessionId, nextCue: null })
  })
}

/** A cue that another device has passed already still takes the reply. */
export function passCue (request) {
  return runCueAction(request, ({ scope, cue, cueRef }) => {
    assertCueStatus({ cue, expectedStatuses: ['waiting', 'passed'] })

    const reply = request.input.reply ?? cue.reply
    if (cue.status === 'waiting') cancelWaitingCue({ scope, cue, cueChanges: { status: 'passed', passReason: 'operator', reply } })
    else scope.transaction.update(cueRef, { reply })
  })
}

export function replyToCue (request) {
  return runCueAction(request, ({ scope, cueRef }) => {
    scope.transaction.update(cueRef, { reply: request.input.reply })
  })
}

export function moveCue (request) {
  const { order } = request.input
  return runCueAction(request, ({ scope, cue, cueRef }) => {
    assertCueStatus({ cue, expectedStatuses: ['waiting'] })

    scope.transaction.update(cueRef, { order })
    scope.transaction.update(scope.refs.getQueueEntry(cue), { order })
  })
}
