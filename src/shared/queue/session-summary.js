// The totals of one session.

/** The operator's own cues and withdrawn cues are left out of every request statistic. */
export function isGuestRequest (cue) {
  return cue.guestId !== null && cue.status !== 'withdrawn'
}

/** The playing cue counts as played, so the summary is the same just before and just after the session ends. */
export function getSessionSummary (cues) {
  const playedCues = cues.filter((cue) => cue.status === 'played' || cue.status === 'playing')
  const guestRequests = cues.filter(isGuestRequest)
  return {
    playedCount: playedCues.length,
    cueCount: guestRequests.length,
    guestCount: new Set(guestRequests.map((cue) => cue.guestId)).size,
    heartCount: playedCues.reduce((heartCount, cue) => heartCount + cue.hearts, 0)
  }
}
