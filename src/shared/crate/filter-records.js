// The filters that Liner Notes opens the crate with.

import { BIN_SIZE } from '#shared/stats/crate-stats.js'

/** Returns the decade of a year, or the first BPM of a tempo's bin. */
export function getBinStart (value) {
  return Math.floor(value / BIN_SIZE) * BIN_SIZE
}

function isInBin (value, binStart) {
  return binStart === null || (value !== null && getBinStart(value) === binStart)
}

/** An empty genres, or a null decade or bpm, matches every record. */
export function filterRecords ({ records, genres, decade, bpm }) {
  if (genres.length === 0 && decade === null && bpm === null) return records
  return records.filter((record) => (
    (genres.length === 0 || genres.includes(record.genre)) && isInBin(record.year, decade) && isInBin(record.bpm, bpm)
  ))
}
