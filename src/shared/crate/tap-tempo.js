// Measures a tempo from the times at which the owner taps along.

const MS_PER_MINUTE = 60_000
const MIN_TAP_COUNT = 3
const MAX_TAP_COUNT = 16
const RESET_TIMEOUT_MS = 2000

/** Returns the recent taps with one more at nowMs. A pause starts a new measurement. */
export function appendTap ({ tapTimesMs, nowMs }) {
  const isContinued = nowMs - tapTimesMs.at(-1) <= RESET_TIMEOUT_MS
  return isContinued ? [...tapTimesMs, nowMs].slice(-MAX_TAP_COUNT) : [nowMs]
}

/** Returns the mean tempo as a whole number, or null while there are too few taps. */
export function getTappedBpm (tapTimesMs) {
  if (tapTimesMs.length < MIN_TAP_COUNT) return null
  return Math.round(MS_PER_MINUTE * (tapTimesMs.length - 1) / (tapTimesMs.at(-1) - tapTimesMs[0]))
}
