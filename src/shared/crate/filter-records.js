// The filters that Liner Notes opens the crate with.

export const BIN_WIDTH = 10

/** Returns the decade of a year, or the first BPM of a tempo's bin. */
export function getBinStart (value) {
  return Math.floor(value / BIN_WIDTH) * BIN_WIDTH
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
