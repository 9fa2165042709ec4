// Estimates of how long the queue takes to play.

import { getQueuePosition, sortQueueEntries } from './queue-order.js'

// Assumed for a cue with no track, or whose track has no duration.
const DEFAULT_DURATION_SEC = 300

function getDurationSec (entry) {
  return entry.durationSec ?? DEFAULT_DURATION_SEC
}

function getTotalDurationSec (queueEntries) {
  return queueEntries.reduce((totalSec, entry) => totalSec + getDurationSec(entry), 0)
}

function getRemainingSec ({ nowPlaying, nowMs }) {
  if (!nowPlaying) return 0
  const elapsedSec = Math.max(0, (nowMs - nowPlaying.startedAtMs) / 1000)
  return Math.max(0, getDurationSec(nowPlaying) - elapsedSec)
}

export function getQueueDurationMinutes (queueEntries) {
  return Math.ceil(getTotalDurationSec(queueEntries) / 60)
}

/** Returns the whole minutes until cueId starts, or null when it is not in queueEntries. */
export function getEstimatedWaitMinutes ({ queueEntries, cueId, nowPlaying, nowMs }) {
  const position = getQueuePosition({ queueEntries, cueId })
  if (position === null) return null
  const precedingEntries = sortQueueEntries(queueEntries).slice(0, position - 1)
  return Math.ceil((getRemainingSec({ nowPlaying, nowMs }) + getTotalDurationSec(precedingEntries)) / 60)
}
