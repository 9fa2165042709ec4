// Whether a booth takes cues at a given time. A schedule is `{ start: 'HH:mm', end: 'HH:mm', tz }` and repeats daily.

import { DateTime } from 'luxon'

// Yesterday's interval may run past midnight, and the next edge may be tomorrow's start.
const DAY_OFFSETS = [-1, 0, 1]

/** Returns the first instant on date at which the clock in tz reads time or later. */
function getEdgeMs ({ date, time, tz }) {
  const [hour, minute] = time.split(':').map(Number)
  const edge = DateTime.fromObject({ year: date.year, month: date.month, day: date.day, hour, minute }, { zone: tz })

  // Luxon resolves a time that DST skips to an hour later: 02:30 becomes 03:30, although the clock passed it at 03:00.
  const isSkippedTime = edge.hour !== hour || edge.minute !== minute
  if (isSkippedTime) return edge.startOf('hour').toMillis()
  return Math.min(...edge.getPossibleOffsets().map((occurrence) => occurrence.toMillis()))
}

function getOpenIntervals ({ schedule, nowMs }) {
  const { start, end, tz } = schedule
  const { year, month, day } = DateTime.fromMillis(nowMs, { zone: tz })
  return DAY_OFFSETS.map((days) => {
    const startDate = DateTime.utc(year, month, day).plus({ days })
    const endDate = end > start ? startDate : startDate.plus({ days: 1 })
    return { startMs: getEdgeMs({ date: startDate, time: start, tz }), endMs: getEdgeMs({ date: endDate, time: end, tz }) }
  })
}

/** Returns 'open' from schedule.start up to but excluding schedule.end, and 'closed' otherwise. */
export function getScheduledWindowState ({ schedule, nowMs }) {
  const isOpen = getOpenIntervals({ schedule, nowMs }).some(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs)
  return isOpen ? 'open' : 'closed'
}

/** Returns the first start or end of schedule after nowMs. */
export function getNextScheduleEdgeMs ({ schedule, nowMs }) {
  return getOpenIntervals({ schedule, nowMs })
    .flatMap(({ startMs, endMs }) => [startMs, endMs])
    .find((edgeMs) => edgeMs > nowMs)
}

/** Returns the state in effect. With a schedule, the stored `booth.windowState` lags until the scheduled job runs. */
export function getWindowState ({ booth, nowMs }) {
  const { schedule, windowOverride } = booth
  if (!schedule) return booth.windowState
  if (windowOverride && nowMs < windowOverride.untilMs) return windowOverride.windowState
  return getScheduledWindowState({ schedule, nowMs })
}
