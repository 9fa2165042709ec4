// Smooths successive estimates into a reading that does not flicker.

export const ESTIMATE_HISTORY_LENGTH = 5

const SAME_TEMPO_RATIO = 0.04
const MIN_CHANGE_BPM = 0.75

/** Returns the next whole-number reading: the tempo that most recentBpms agree on, or null when none has a majority. */
export function getStableBpm ({ recentBpms, displayedBpm }) {
  const bpms = recentBpms.filter((bpm) => bpm !== null)
  const agreeingBpms = bpms
    .map((bpm) => bpms.filter((otherBpm) => Math.abs(otherBpm - bpm) <= bpm * SAME_TEMPO_RATIO))
    .find((group) => group.length > recentBpms.length / 2)
  if (!agreeingBpms) return null

  const meanBpm = agreeingBpms.reduce((sum, bpm) => sum + bpm) / agreeingBpms.length
  return displayedBpm !== null && Math.abs(meanBpm - displayedBpm) < MIN_CHANGE_BPM ? displayedBpm : Math.round(meanBpm)
}
