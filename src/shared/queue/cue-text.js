// How a cue is named. A cue is one track of a record, or the whole record when its trackTitle is null.

import { formatDetails } from '#shared/text/format.js'

export function getCueTitle (cue) {
  return cue.trackTitle ?? cue.title
}

/** Formats "A2 Dreams", or "Rumours" for the whole record. */
export function formatCueHeading (cue) {
  return cue.trackTitle ? `${cue.trackPosition} ${cue.trackTitle}` : cue.title
}

/** Formats "Fleetwood Mac · Rumours", or only the artist for the whole record. */
export function formatCueSubtitle (cue) {
  return formatDetails([cue.artist, cue.trackTitle && cue.title])
}
