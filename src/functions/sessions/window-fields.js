// The booth fields that store the cue window. They always change together.

import { getNextScheduleEdgeMs, getScheduledWindowState } from '#shared/schedule/window-state.js'

/** Returns the fields that put windowState in effect. If schedule disagrees, it is overridden until its next edge. */
export function getWindowFields ({ schedule, windowState, nowMs }) {
  if (!schedule) return { windowState, windowOverride: null, nextScheduleEdgeAt: null }

  const nextEdgeMs = getNextScheduleEdgeMs({ schedule, nowMs })
  const isOverride = windowState !== getScheduledWindowState({ schedule, nowMs })
  return {
    windowState,
    windowOverride: isOverride ? { windowState, untilMs: nextEdgeMs } : null,
    nextScheduleEdgeAt: new Date(nextEdgeMs)
  }
}
