// The refusals that more than one cue callable shares.

import { isLiveDocument } from '#functions/crate/record-document.js'
import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

export function assertRecordExists ({ record, recordId }) {
  if (isLiveDocument(record)) return
  throw createCodedError({ code: ERROR_CODES.RECORD_NOT_FOUND, message: `recordId=${recordId} does not exist` })
}

export function assertCueExists ({ cue, cueId }) {
  if (!cue) throw createCodedError({ code: ERROR_CODES.CUE_NOT_FOUND, message: `cueId=${cueId} does not exist` })
}

export function assertCueStatus ({ cue, expectedStatuses }) {
  if (expectedStatuses.includes(cue.status)) return
  throw createCodedError({
    code: ERROR_CODES.CUE_STATUS_CHANGED,
    message: `cueId=${cue.id} has status=${cue.status}, expected ${expectedStatuses.join(' or ')}`
  })
}

export function assertSessionActive ({ booth, cue }) {
  if (cue.sessionId === booth.activeSessionId) return
  throw createCodedError({ code: ERROR_CODES.SESSION_ENDED, message: `sessionId=${cue.sessionId} of cueId=${cue.id} has ended` })
}

/** A cue id that is already stored must come from a retry of the request that stored it. */
export function assertSameCueRequest ({ storedCue, guestId, recordId }) {
  if (storedCue.guestId === guestId && storedCue.recordId === recordId) return
  throw createCodedError({ code: ERROR_CODES.ID_CONFLICT, message: `cueId=${storedCue.id} belongs to another request` })
}

export function assertBelowCap ({ booth, cueCountSession }) {
  const { capPerGuest } = booth
  if (capPerGuest === null || cueCountSession < capPerGuest) return
  throw createCodedError({ code: ERROR_CODES.CAP_REACHED, message: `cueCountSession=${cueCountSession} has reached capPerGuest=${capPerGuest}` })
}
