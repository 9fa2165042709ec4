// What the guest page knows of a booth. The server inlines it in the HTML, and the booth listener keeps it current.

import { getActiveBranding } from '#shared/plans/plans.js'
import { getNextScheduleEdgeMs, getWindowState } from '#shared/schedule/window-state.js'

// A window that was closed by hand inside its scheduled hours stays closed at the next edge and opens at the second.
function getOpeningTimeMs ({ booth, nowMs }) {
  const { schedule } = booth
  if (!schedule) return null
  const firstEdgeMs = getNextScheduleEdgeMs({ schedule, nowMs })
  const secondEdgeMs = getNextScheduleEdgeMs({ schedule, nowMs: firstEdgeMs })
  return [firstEdgeMs, secondEdgeMs].find((edgeMs) => getWindowState({ booth, nowMs: edgeMs }) === 'open') ?? null
}

export function getPublicBooth ({ booth, nowMs }) {
  const { id, qrSlug, name, timeZone, capPerGuest, isQuietRoom, isNoRepeatsEnabled, activeSetId, activeSessionId } = booth
  const { accentColor, tipUrl } = getActiveBranding(booth)
  const windowState = getWindowState({ booth, nowMs })
  return {
    id,
    qrSlug,
    name,
    timeZone,
    capPerGuest,
    isQuietRoom,
    isNoRepeatsEnabled,
    activeSetId,
    activeSessionId,
    accentColor,
    tipUrl: tipUrl?.startsWith('https://') ? tipUrl : null,
    windowState,
    openingTimeMs: windowState === 'closed' ? getOpeningTimeMs({ booth, nowMs }) : null
  }
}
