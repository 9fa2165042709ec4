// A reference model of the rules of a session. It stores only cues and derives every count from them.
// Each command changes the model and returns the result code expected of the callable of the same name.

export function createSessionModel ({ capPerGuest }) {
  return { capPerGuest, windowState: 'open', cues: [], mutedGuestIds: new Set(), deletedRecordIds: new Set() }
}

function filterActiveCues (model, fields) {
  return model.cues.filter((cue) => !cue.isSessionEnded && Object.entries(fields).every(([name, value]) => cue[name] === value))
}

function setStatus (cues, status) {
  for (const cue of cues) cue.status = status
  return 'OK'
}

function isCapReached (model, guestId) {
  const countedCues = filterActiveCues(model, { guestId }).filter(({ status }) => !['passed', 'withdrawn'].includes(status))
  return guestId !== null && countedCues.length >= model.capPerGuest
}

function isRecordWaiting (model, recordId) {
  return filterActiveCues(model, { recordId, status: 'waiting' }).length > 0
}

function startPlaying (model, cue) {
  cue.finishedCues = filterActiveCues(model, { status: 'playing' })
  setStatus(cue.finishedCues, 'played')
  return setStatus([cue], 'playing')
}

function undoCue (model, cue) {
  if (model.deletedRecordIds.has(cue.recordId)) return 'RECORD_NOT_FOUND'
  if (isRecordWaiting(model, cue.recordId)) return 'DUPLICATE_CUE'
  if (cue.status === 'passed' && isCapReached(model, cue.guestId)) return 'CAP_REACHED'
  if (cue.status === 'playing') setStatus(cue.finishedCues, 'playing')
  return setStatus([cue], 'waiting')
}

function createTransition ({ fromStatuses, toStatus, applyTransition = (_, cue) => setStatus([cue], toStatus) }) {
  return (model, { cue }) => {
    if (cue.status === toStatus) return 'OK'
    return fromStatuses.includes(cue.status) ? applyTransition(model, cue) : 'CUE_STATUS_CHANGED'
  }
}

function requireActiveSession (runCommand) {
  return (model, input) => input.cue.isSessionEnded ? 'SESSION_ENDED' : runCommand(model, input)
}

export const MODEL_COMMANDS = {
  createCue (model, { cueId, guestId, recordId }) {
    if (model.mutedGuestIds.has(guestId)) return 'GUEST_MUTED'
    if (model.windowState === 'closed') return 'WINDOW_CLOSED'
    if (model.deletedRecordIds.has(recordId)) return 'RECORD_NOT_FOUND'
    if (isCapReached(model, guestId)) return 'CAP_REACHED'
    if (isRecordWaiting(model, recordId)) return 'DUPLICATE_CUE'
    model.cues.push({ cueId, guestId, recordId, status: 'waiting' })
    return 'OK'
  },

  createOperatorCue (model, { cueId, recordId, shouldPlayNow }) {
    if (model.deletedRecordIds.has(recordId)) return 'RECORD_NOT_FOUND'
    if (!shouldPlayNow && isRecordWaiting(model, recordId)) return 'DUPLICATE_CUE'
    model.cues.push({ cueId, guestId: null, recordId, status: 'waiting' })
    return shouldPlayNow ? startPlaying(model, model.cues.at(-1)) : 'OK'
  },

  withdrawCue: createTransition({ fromStatuses: ['waiting'], toStatus: 'withdrawn' }),
  playCue: requireActiveSession(createTransition({ fromStatuses: ['waiting'], toStatus: 'playing', applyTransition: startPlaying })),
  finishCue: requireActiveSession(createTransition({ fromStatuses: ['playing'], toStatus: 'played' })),
  passCue: requireActiveSession(createTransition({ fromStatuses: ['waiting'], toStatus: 'passed' })),
  undoCueAction: requireActiveSession(createTransition({ fromStatuses: ['playing', 'passed'], toStatus: 'waiting', applyTransition: undoCue })),
  moveCue: requireActiveSession((_, { cue }) => cue.status === 'waiting' ? 'OK' : 'CUE_STATUS_CHANGED'),
  heartCue: (_, { cue }) => cue.status === 'playing' ? 'OK' : 'CUE_STATUS_CHANGED',

  deleteRecords (model, { recordId }) {
    model.deletedRecordIds.add(recordId)
    return setStatus(filterActiveCues(model, { recordId, status: 'waiting' }), 'passed')
  },

  setGuestMuted (model, { guestId, isMuted }) {
    if (!model.cues.some((cue) => cue.guestId === guestId)) return 'GUEST_NOT_FOUND'
    if (isMuted) model.mutedGuestIds.add(guestId)
    else model.mutedGuestIds.delete(guestId)
    return isMuted ? setStatus(filterActiveCues(model, { guestId, status: 'waiting' }), 'passed') : 'OK'
  },

  setWindowState (model, { windowState }) {
    model.windowState = windowState
    return 'OK'
  },

  endSession (model) {
    setStatus(filterActiveCues(model, { status: 'playing' }), 'played')
    setStatus(filterActiveCues(model, { status: 'waiting' }), 'passed')
    for (const cue of model.cues) cue.isSessionEnded = true
    model.windowState = 'closed'
    return 'OK'
  }
}
