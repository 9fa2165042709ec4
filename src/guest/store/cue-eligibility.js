// Predicts createCue's answer, so that the record page can explain a refusal before the guest writes a note.

import { ERROR_CODES } from '#shared/error-codes.js'

import { selectBooth } from './booth.js'
import { selectProfile } from './guest.js'
import { selectHasRecordPlayed, selectIsRecordPlaying, selectRecordQueuePosition } from './queue.js'

/** Returns null when the booth has no cap. */
export function selectRemainingCueCount (state) {
  const { capPerGuest, activeSessionId } = selectBooth(state)
  if (capPerGuest === null) return null
  const profile = selectProfile(state)
  const usedCueCount = profile?.sessionId === activeSessionId ? profile.cueCountSession : 0
  return Math.max(0, capPerGuest - usedCueCount)
}

/** Returns the code with which createCue is expected to refuse recordId, or null. */
export function selectExpectedRefusalCode (state, recordId) {
  const booth = selectBooth(state)
  const hasStarted = selectIsRecordPlaying(state, recordId) || selectHasRecordPlayed(state, recordId)
  if (selectProfile(state)?.isMuted) return ERROR_CODES.GUEST_MUTED
  if (booth.windowState === 'closed') return ERROR_CODES.WINDOW_CLOSED
  if (selectRecordQueuePosition(state, recordId) > 0) return ERROR_CODES.DUPLICATE_CUE
  if (selectRemainingCueCount(state) === 0) return ERROR_CODES.CAP_REACHED
  if (booth.isNoRepeatsEnabled && hasStarted) return ERROR_CODES.ALREADY_PLAYED
  return null
}
