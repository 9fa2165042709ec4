// The booth's all-time totals, which let Liner Notes open without reading past cues.

import { DateTime } from 'luxon'

import { getSessionSummary, isGuestRequest } from '#shared/queue/session-summary.js'

// Keeps the document under Firestore's 1 MiB limit, past which no session could end.
const MAX_CUED_RECORD_COUNT = 20_000

const EMPTY_AGGREGATE = {
  sessionCount: 0,
  cueCount: 0,
  playedCount: 0,
  heartCount: 0,
  cueCountsByHour: {},
  cueCountsByMonth: {},
  cuedRecordIds: []
}

function incrementCounts ({ counts, keys }) {
  const nextCounts = { ...counts }
  for (const key of keys) nextCounts[key] = (nextCounts[key] ?? 0) + 1
  return nextCounts
}

/** Returns storedAggregate, which may be null, with the cues of one ended session added. */
export function addSessionToAggregate ({ storedAggregate, cues, timeZone }) {
  const aggregate = storedAggregate ?? EMPTY_AGGREGATE
  const summary = getSessionSummary(cues)
  const guestRequests = cues.filter(isGuestRequest)
  const requestTimes = guestRequests.map((cue) => DateTime.fromMillis(cue.createdAt, { zone: timeZone }))
  const cuedRecordIds = new Set([...guestRequests.map((cue) => cue.recordId), ...aggregate.cuedRecordIds])
  return {
    sessionCount: aggregate.sessionCount + 1,
    cueCount: aggregate.cueCount + summary.cueCount,
    playedCount: aggregate.playedCount + summary.playedCount,
    heartCount: aggregate.heartCount + summary.heartCount,
    cueCountsByHour: incrementCounts({ counts: aggregate.cueCountsByHour, keys: requestTimes.map((time) => time.hour) }),
    cueCountsByMonth: incrementCounts({ counts: aggregate.cueCountsByMonth, keys: requestTimes.map((time) => time.toFormat('yyyy-MM')) }),
    cuedRecordIds: [...cuedRecordIds].slice(0, MAX_CUED_RECORD_COUNT)
  }
}
