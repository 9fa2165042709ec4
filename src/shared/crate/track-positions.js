// Track positions such as "A1" and "B2". A tracklist from a streaming catalog has plain numbers and no sides.

/** Returns the letter of the side that position is on, or null. */
export function getSide (position) {
  return /^([A-Z])(?![A-Z])/i.exec(position)?.[1].toUpperCase() ?? null
}

/** Returns the position that follows the last of tracks on the same side. */
export function getNextPosition (tracks) {
  if (tracks.length === 0) return 'A1'
  const [, prefix, digits] = /^(.*?)(\d*)$/.exec(tracks.at(-1).position)
  return `${prefix}${Number(digits || 1) + 1}`
}

/** Returns the first position of the side after the last of tracks, or null when there is no such side. */
export function getNextSidePosition (tracks) {
  const side = getSide(tracks.at(-1)?.position ?? '')
  return side && side !== 'Z' ? `${String.fromCharCode(side.charCodeAt(0) + 1)}1` : null
}
