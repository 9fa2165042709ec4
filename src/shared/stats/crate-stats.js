// The distributions behind Liner Notes. A record that lacks a value is left out of that value's chart.

import { isGuestRequest } from '#shared/queue/session-summary.js'

const MAX_GENRE_COUNT = 7
export const BIN_SIZE = 10

function countByKey (keys) {
  const countsByKey = new Map()
  for (const key of keys) countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1)
  return countsByKey
}

/** Returns `[{ genres, count }]`, largest first. Past MAX_GENRE_COUNT entries, the last holds all remaining genres. */
export function getGenreCounts (records) {
  const entries = [...countByKey(records.map((record) => record.genre).filter(Boolean))]
    .map(([genre, count]) => ({ genres: [genre], count }))
    .sort((first, second) => second.count - first.count)
  if (entries.length <= MAX_GENRE_COUNT) return entries

  const remainder = entries.splice(MAX_GENRE_COUNT - 1)
  return [...entries, { genres: remainder.flatMap((entry) => entry.genres), count: remainder.reduce((sum, entry) => sum + entry.count, 0) }]
}

/** Returns `[{ start, count }]` in bins of BIN_SIZE, from the lowest value's bin to the highest's, empty bins included. */
export function getBinCounts (values) {
  const countsByStart = countByKey(values.filter(Boolean).map((value) => Math.floor(value / BIN_SIZE) * BIN_SIZE))
  const lastStart = Math.max(...countsByStart.keys())
  const bins = []
  for (let start = Math.min(...countsByStart.keys()); start <= lastStart; start += BIN_SIZE) {
    bins.push({ start, count: countsByStart.get(start) ?? 0 })
  }
  return bins
}

/** The aggregate covers ended sessions, or is null before the first; activeCues adds tonight's. */
export function getNeverCuedRecords ({ records, aggregate, activeCues }) {
  const guestCues = activeCues.filter(isGuestRequest)
  const cuedRecordIds = new Set([...aggregate?.cuedRecordIds ?? [], ...guestCues.map((cue) => cue.recordId)])
  return records.filter((record) => !cuedRecordIds.has(record.id))
}
