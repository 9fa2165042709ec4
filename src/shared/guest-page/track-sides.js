const SIDE_PATTERN = /^[A-Z]{1,2}(?![a-z])/i

/** Groups consecutive tracks as `[{ side, tracks }]`. side is "A" for the position "A1", and null for "7". */
export function groupTracksBySide (tracks) {
  const groups = []
  for (const track of tracks) {
    const side = track.position.match(SIDE_PATTERN)?.[0].toUpperCase() ?? null
    if (groups.at(-1)?.side === side) groups.at(-1).tracks.push(track)
    else groups.push({ side, tracks: [track] })
  }
  return groups
}
