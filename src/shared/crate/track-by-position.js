/**
 * Returns the track at position, or undefined. A lookup can replace track numbers with side positions while a guest's
 * page still shows the numbers, so a track also matches its `previousPosition`.
 */
export function getTrackByPosition ({ tracks, position }) {
  if (!position) return undefined
  return tracks.find((track) => track.position === position) ?? tracks.find((track) => track.previousPosition === position)
}
