// The badges that a guest earns when one of their cues has been played.

const DEEP_CUT_CUE_LIMIT = 2
const CROWD_PLEASER_MIN_HEARTS = 10

const BADGE_RULES = {
  firstSpin: () => true,
  deepCut: (cue) => cue.priorCueCount < DEEP_CUT_CUE_LIMIT,
  crowdPleaser: (cue) => cue.hearts >= CROWD_PLEASER_MIN_HEARTS
}

export const BADGE_NAMES = Object.keys(BADGE_RULES)

/** Returns the badges that playedCue earns and that are not in ownedBadges. */
export function getNewBadges ({ playedCue, ownedBadges }) {
  return BADGE_NAMES.filter((badgeName) => !ownedBadges.includes(badgeName) && BADGE_RULES[badgeName](playedCue))
}
