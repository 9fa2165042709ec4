// Rules over one guest's own cues.

const STATUS_ORDER = { playing: 0, waiting: 1, played: 2, passed: 2 }
// Long enough for a guest to learn, on the way home, that the night ended before their turn.
const ENDED_CUE_LIFETIME_MS = 6 * 60 * 60 * 1000

function compareCues (first, second) {
  const statusDifference = STATUS_ORDER[first.status] - STATUS_ORDER[second.status]
  if (statusDifference !== 0) return statusDifference
  return first.status === 'waiting' ? first.order - second.order : second.endedAt - first.endedAt
}

/** Returns tonight's cues: the playing one, the waiting ones in queue order, then the ended ones, latest first. */
export function getTonightCues ({ cues, activeSessionId, nowMs }) {
  const isFromTonight = (cue) => cue.sessionId === activeSessionId || nowMs - (cue.endedAt ?? nowMs) < ENDED_CUE_LIFETIME_MS
  return cues.filter((cue) => cue.status !== 'withdrawn' && isFromTonight(cue)).sort(compareCues)
}

/**
 * Returns the cues whose fieldName differs from previousCues. previousCues is null before the first snapshot, in which
 * nothing counts as changed: a reload must not chime.
 */
export function getChangedCues ({ previousCues, cues, fieldName }) {
  if (!previousCues) return []
  const previousValues = new Map(previousCues.map((cue) => [cue.id, cue[fieldName]]))
  return cues.filter((cue) => cue[fieldName] !== previousValues.get(cue.id))
}
