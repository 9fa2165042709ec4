// Turns the all-time aggregate's sparse counts into chart series.

import { DateTime } from 'luxon'

const HOURS_PER_DAY = 24
// A night's hours read in order when the day starts in the morning, not at midnight.
const FIRST_HOUR = 8
const MAX_MONTH_COUNT = 12

function trimEmptyEnds (series) {
  const hasCounts = series.map((entry) => entry.count > 0)
  return series.slice(hasCounts.indexOf(true), hasCounts.lastIndexOf(true) + 1)
}

/** Returns `[{ hour, count }]` from the first hour with a cue to the last. */
export function getHourSeries (cueCountsByHour) {
  return trimEmptyEnds(Array.from({ length: HOURS_PER_DAY }, (_, index) => {
    const hour = (FIRST_HOUR + index) % HOURS_PER_DAY
    return { hour, count: cueCountsByHour[hour] ?? 0 }
  }))
}

/** Returns `[{ month: 'yyyy-MM', count }]` for up to a year that ends at the latest month with a cue. */
export function getMonthSeries (cueCountsByMonth) {
  const lastMonth = Object.keys(cueCountsByMonth).sort().at(-1)
  if (!lastMonth) return []
  return trimEmptyEnds(Array.from({ length: MAX_MONTH_COUNT }, (_, index) => {
    const month = DateTime.fromISO(lastMonth, { zone: 'utc' }).minus({ months: MAX_MONTH_COUNT - 1 - index }).toISODate().slice(0, 7)
    return { month, count: cueCountsByMonth[month] ?? 0 }
  }))
}
