// Ends a session, on "End night" or after the idle timeout. Its cues, its summary, the all-time aggregate and the
// window change in one transaction, so a crash can neither lose a session's totals nor add them twice.

import { fetchDocument, fetchDocuments, fetchQueryDocuments } from '#functions/common/documents.js'
import { advancePlayback } from '#functions/cues/playback.js'
import { cancelWaitingCue } from '#functions/cues/queue.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'
import { getSessionSummary } from '#shared/queue/session-summary.js'
import { getScheduledWindowState, getWindowState } from '#shared/schedule/window-state.js'

import { addSessionToAggregate } from './all-time-aggregate.js'
import { runBoothTransaction } from './booth-transaction.js'
import { processDueDocuments } from './due-documents.js'
import { SESSION_IDLE_TIMEOUT_MS } from './start-session.js'
import { getWindowFields } from './window-fields.js'

/** Call it first in a transaction, which then holds no other lock while it waits for this wide one. */
function fetchSessionCues ({ scope, sessionId }) {
  return fetchQueryDocuments(scope.refs.cues.where('sessionId', '==', sessionId), scope.transaction)
}

/** Ends booth's active session, whose cues are sessionCues, and returns its summary. */
async function writeSessionEnd ({ scope, booth, sessionCues, windowState }) {
  const { transaction, refs, nowMs } = scope
  const sessionId = booth.activeSessionId
  const storedAggregate = await fetchDocument(transaction, refs.allTimeAggregate)
  const finishedCue = await advancePlayback({ scope, sessionId, nextCue: null })

  const cues = sessionCues.map((cue) => cue.id === finishedCue?.id ? finishedCue : cue)
  for (const cue of cues.filter(({ status }) => status === 'waiting')) {
    cancelWaitingCue({ scope, cue, cueChanges: { status: 'passed', passReason: 'sessionEnded' } })
  }

  // A schedule also starts sessions on days when the venue is shut. Those are not counted.
  if (cues.length > 0) transaction.set(refs.allTimeAggregate, addSessionToAggregate({ storedAggregate, cues, timeZone: booth.timeZone }))

  const summary = getSessionSummary(cues)
  transaction.update(refs.sessions.doc(sessionId), { endedAt: new Date(nowMs), idleCheckAt: null, summary })
  transaction.update(refs.booth, {
    ...getWindowFields({ schedule: booth.schedule, windowState, nowMs }),
    activeSessionId: null,
    lastPlayedSessionId: summary.playedCount > 0 ? sessionId : booth.lastPlayedSessionId
  })
  return summary
}

// A guest's cue locks the booth and then the cues, while writeSessionEnd commits to the booth with the cues locked, so
// the two would deadlock. Once this commit has closed the window, no guest's cue gets as far as its write.
async function closeSessionWindow ({ scope, sessionId }) {
  const { transaction, refs, nowMs } = scope
  const { activeSessionId, schedule } = await fetchDocument(transaction, refs.booth)
  if (activeSessionId === sessionId) transaction.update(refs.booth, getWindowFields({ schedule, windowState: 'closed', nowMs }))
}

/** Returns the session's summary. A retry returns it again, and leaves a newer session running. */
export async function endSession ({ context, caller: { boothId }, input: { sessionId } }) {
  await runBoothTransaction({ context, boothId }, (scope) => closeSessionWindow({ scope, sessionId }))
  return runBoothTransaction({ context, boothId }, async (scope) => {
    const sessionCues = await fetchSessionCues({ scope, sessionId })
    const [booth, session] = await fetchDocuments(scope.transaction, [scope.refs.booth, scope.refs.sessions.doc(sessionId)])
    if (!session) throw createCodedError({ code: ERROR_CODES.SESSION_ENDED, message: `sessionId=${sessionId} does not exist` })
    if (booth.activeSessionId !== sessionId) return session.summary

    return writeSessionEnd({ scope, booth, sessionCues, windowState: 'closed' })
  })
}

function getIdleWindowState ({ booth, nowMs }) {
  const { schedule } = booth
  const isScheduledOpen = schedule !== null && getScheduledWindowState({ schedule, nowMs }) === 'open'
  return isScheduledOpen ? getWindowState({ booth, nowMs }) : 'closed'
}

// A cue never writes the session document, so `idleCheckAt` is only the earliest time at which it can be idle.
async function endSessionIfIdle ({ scope, sessionRef }) {
  const { transaction, refs, nowMs } = scope
  const sessionCues = await fetchSessionCues({ scope, sessionId: sessionRef.id })
  const [booth, session] = await fetchDocuments(transaction, [refs.booth, sessionRef])
  if (!session || booth?.activeSessionId !== session.id) return

  const lastActivityMs = Math.max(session.startedAt, ...sessionCues.map((cue) => cue.playedAt ?? cue.createdAt))
  const idleDeadlineMs = lastActivityMs + SESSION_IDLE_TIMEOUT_MS
  if (nowMs < idleDeadlineMs) transaction.update(sessionRef, { idleCheckAt: new Date(idleDeadlineMs) })
  else await writeSessionEnd({ scope, booth, sessionCues, windowState: getIdleWindowState({ booth, nowMs }) })
}

/** Scheduled job: ends each session that has had no cue or play for SESSION_IDLE_TIMEOUT_MS. */
export function endIdleSessions ({ context }) {
  const query = context.firestore.collectionGroup('sessions')
  return processDueDocuments({ context, query, fieldName: 'idleCheckAt' }, (sessionRef) => (
    runBoothTransaction({ context, boothId: sessionRef.parent.parent.id }, (scope) => endSessionIfIdle({ scope, sessionRef }))
  ))
}
