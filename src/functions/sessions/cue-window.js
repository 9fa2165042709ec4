// Opens and closes the cue window: by the toggle, by a new schedule, and at a schedule's edges.

import { isDeepStrictEqual } from 'node:util'

import { fetchDocument } from '#functions/common/documents.js'
import { getScheduledWindowState, getWindowState } from '#shared/schedule/window-state.js'

import { runBoothTransaction } from './booth-transaction.js'
import { processDueDocuments } from './due-documents.js'
import { writeNewSession } from './start-session.js'
import { getWindowFields } from './window-fields.js'

/** Stores the booth fields that getChanges returns, which include `windowState`. An open window starts a session. */
function updateWindow ({ context, boothId }, getChanges) {
  return runBoothTransaction({ context, boothId }, async ({ transaction, refs, nowMs }) => {
    const booth = await fetchDocument(transaction, refs.booth)
    if (!booth) return

    const changes = getChanges({ booth, nowMs })
    const { schedule, windowState } = { ...booth, ...changes }
    const shouldStartSession = windowState === 'open' && !booth.activeSessionId
    const activeSessionId = shouldStartSession ? writeNewSession({ writer: transaction, refs, nowMs }) : booth.activeSessionId
    transaction.update(refs.booth, { ...changes, ...getWindowFields({ schedule, windowState, nowMs }), activeSessionId })
  })
}

export function setWindowState ({ context, caller, input }) {
  return updateWindow({ context, boothId: caller.boothId }, () => ({ windowState: input.windowState }))
}

/** A new schedule takes effect at once. Removing the schedule, or saving it unchanged, keeps the current state. */
export function setSchedule ({ context, caller, input }) {
  const { schedule } = input
  return updateWindow({ context, boothId: caller.boothId }, ({ booth, nowMs }) => {
    if (!schedule || isDeepStrictEqual(schedule, booth.schedule)) return { schedule, windowState: getWindowState({ booth, nowMs }) }
    return { schedule, timeZone: schedule.tz, windowState: getScheduledWindowState({ schedule, nowMs }) }
  })
}

/** Scheduled job: stores the state in effect for each booth whose schedule has passed an edge. */
export function applyScheduleEdges ({ context }) {
  const query = context.firestore.collection('booths')
  return processDueDocuments({ context, query, fieldName: 'nextScheduleEdgeAt' }, (boothRef) => (
    updateWindow({ context, boothId: boothRef.id }, ({ booth, nowMs }) => ({ windowState: getWindowState({ booth, nowMs }) }))
  ))
}
